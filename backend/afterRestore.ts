// Run once after restoring the database from a backup, before the server starts again. It tells every device
// to offer back what it holds, where it would otherwise trust the older state.
import { connectDatabase } from './src/database/connect';
import { beginEpoch } from './src/sync/epoch';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) {
  console.error('DATABASE_URL is not set');
  process.exit(1);
}

const db = connectDatabase(DATABASE_URL, console.error);
await beginEpoch(db).finally(() => db.destroy());
console.log('Done. Devices will bring back what they hold when they next sync.');
