import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import proxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';
import { freePort } from './freePort';

export interface Bundler {
  /** Puts the bundler behind the server's own address, hot reloading included. */
  webApp: FastifyPluginAsync;
  /** Resolves once the web app has been bundled for the first time. */
  ready(): Promise<void>;
}

export async function startBundler(publicUrl: string): Promise<Bundler> {
  const port = await freePort();
  const upstream = `http://localhost:${port}`;
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(port)], {
    cwd: fileURLToPath(new URL('app', import.meta.url)),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      PUBLIC_URL: publicUrl,
      EXPO_PACKAGER_PROXY_URL: publicUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  process.once('exit', () => expo.kill());

  const bundled = new Set<string>();

  /** Metro builds a part that the app loads later only when asked, which would stall the first tap on it. */
  async function bundle(path: string): Promise<void> {
    bundled.add(path);
    const code = await (await fetch(new URL(path, upstream))).text();
    for (const [, part = ''] of code.matchAll(/"(\/[^"\s]+\.bundle\?platform=web[^"\s]*)"/g))
      if (!bundled.has(part)) await bundle(part);
  }

  async function ready(): Promise<void> {
    while (expo.exitCode === null) {
      const page = await fetch(upstream, { headers: { accept: 'text/html' } }).then(
        (response) => response.text(),
        () => '',
      );
      const script = /<script src="([^"]+)"/.exec(page)?.[1];
      if (script) return bundle(script);
      await sleep(300);
    }
    throw new Error('The bundler has stopped.');
  }

  return { ready, webApp: async (app) => void (await app.register(proxy, { upstream, websocket: true })) };
}
