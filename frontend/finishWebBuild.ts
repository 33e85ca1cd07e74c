// Runs after `expo export`: writes the service worker, and compresses each file once instead of per request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const DIRECTORY = 'dist';

await generateSW({
  globDirectory: DIRECTORY,
  globPatterns: ['**/*.{html,js,wasm,ttf,png,ico,webmanifest}'],
  // Workbox would leave out the fonts and SQLite, which Expo files under `assets/…/node_modules`.
  globIgnores: [],
  swDest: join(DIRECTORY, 'service-worker.js'),
  dontCacheBustURLsMatching: /[\da-f]{32}/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: 'index.html',
  navigateFallbackDenylist: [/^\/(health|openapi\.json|bank\/|\.well-known\/)/],
  importScripts: ['notification-taps.js'],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
  mode: 'production',
});

const files = (await readdir(DIRECTORY, { recursive: true })).filter((name) =>
  /\.(html|js|wasm|ttf)$/.test(name),
);
await Promise.all(
  files.map(async (name) => {
    const path = join(DIRECTORY, name);
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path), { level: 9 }));
  }),
);
