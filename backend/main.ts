import { fileURLToPath } from 'node:url';
import { releaseAdapters } from './adapters';
import { builtWebApp } from './src/http/webApp';
import { startServer } from './src/server';
import { readSettings } from './src/settings';

/** Relative to this file's place in the build, `backend/dist`. */
const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

try {
  const settings = readSettings(process.env);
  const adapters = await releaseAdapters(settings);
  const server = await startServer(settings, adapters, builtWebApp(WEB_APP_DIRECTORY));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  console.error(
    `Fairpenny cannot start:\n${causes.map((cause) => (cause instanceof Error ? cause.message : cause)).join('\n')}`,
  );
  process.exit(1);
}
