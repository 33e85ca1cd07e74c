import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../dev/freePort';
import { createTestDatabase } from './database';

/** A database, a folder and the settings for one server to run on. */
export async function createEnvironment(overrides = {}) {
  const database = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'fairpenny-'));
  const port = await freePort();
  const env = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    APP_SECRET: 'a secret that only the tests use, ever',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Fairpenny <fairpenny@example.com>',
    PHOTO_DIR: join(directory, 'photos'),
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const remove = () => Promise.all([database.drop(), rm(directory, { recursive: true, force: true })]);
  return { env, database, directory, remove };
}
