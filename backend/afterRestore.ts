// Run once after restoring the database from a backup, before the server starts again. It tells every device
// to offer back what it holds, and erases again the accounts whose ids it is given.
import { releaseAdapters } from './adapters';
import { eraseAccount } from './src/accounts/erasure/eraseAccount';
import { startServer } from './src/server';
import { readSettings } from './src/settings';
import { beginEpoch } from './src/sync/epoch';

// On a port that no device knows, so that none syncs before this is done.
const settings = readSettings({
  ...process.env,
  HOST: '127.0.0.1',
  PORT: '0',
  RATES_SOURCES: '',
  LOG_LEVEL: 'error',
});
const { services, close } = await startServer(settings, await releaseAdapters(settings));

try {
  await beginEpoch(services.db);
  for (const id of process.argv.slice(2)) {
    const user = await services.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
    if (user) await eraseAccount(services, user);
    console.log(`${id}: ${user ? 'erased' : 'not in this backup'}`);
  }
  console.log('Done. Devices will bring back what they hold when they next sync.');
} finally {
  await close();
}
