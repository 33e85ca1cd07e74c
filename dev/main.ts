import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { releaseAdapters } from '../backend/adapters';
import { builtWebApp } from '../backend/src/http/webApp';
import { startServer } from '../backend/src/server';
import { readSettings } from '../backend/src/settings';
import { createDatabaseIfMissing, DATABASE_URL } from './database';
import { madeUpRatesFile } from './madeUpRates';
import { startBundler } from './metro';
import { printedMail } from './printedMail';
import { addSampleDataOnce } from './sample';
import { LOGINS, PASSWORD } from './sample/logins';
import { startSandboxBank } from './sandboxBank';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const DATA = join(ROOT, '.data');

async function main(): Promise<void> {
  const { built } = parseArgs({ options: { built: { type: 'boolean' } } }).values;
  await createDatabaseIfMissing();
  await mkdir(DATA, { recursive: true });
  const bank = await startSandboxBank(DATA);
  const settings = readSettings({
    DATABASE_URL,
    HOST: process.env.HOST,
    PORT: process.env.PORT,
    PUBLIC_URL: process.env.PUBLIC_URL || `http://localhost:${process.env.PORT || 8080}`,
    APP_SECRET: 'for development only: this is no secret',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'fairpenny@example.com',
    PHOTO_DIR: join(DATA, 'photos'),
    RATES_SOURCES: 'made-up rates',
    BANKS_FILE: bank.banksFile,
    LOG_LEVEL: 'warn',
  });

  const standIns = { messenger: printedMail, readRatesSource: async () => Buffer.from(madeUpRatesFile()) };
  const bundler = built ? undefined : await startBundler(settings.publicUrl);
  if (bundler) console.log('Bundling the app. The first time takes a minute or two.');
  await bundler?.ready();
  const webApp = bundler?.webApp ?? builtWebApp(join(ROOT, 'frontend/dist'));
  const server = await startServer(settings, { ...(await releaseAdapters(settings)), ...standIns }, webApp);
  await addSampleDataOnce(server);

  console.log(`
Fairpenny is running at ${settings.publicUrl}

  Sign in as ${LOGINS.map((login) => login.email).join(', ')}
  with the password ${PASSWORD}, or create an account.

  Mail is printed here, the exchange rates are made up, and the only bank is a sandbox.
  For a phone, start with HOST=0.0.0.0 PUBLIC_URL=http://<this computer>:${settings.port}
  and open exp://<this computer>:${settings.port} in Expo Go.
`);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
