import type { Database } from '../database/tables';
import { inSeconds } from './tokens';

const UNFINISHED_SETUP_SECONDS = 60 * 60;

export async function forgetExpired(db: Database): Promise<void> {
  const now = new Date();
  for (const table of ['sessions', 'mailedCodes', 'challenges'] as const)
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  await db.deleteFrom('attempts').where('resetsAt', '<', now).execute();
  await db
    .deleteFrom('authenticators')
    .where('confirmed', '=', false)
    .where('createdAt', '<', inSeconds(-UNFINISHED_SETUP_SECONDS))
    .execute();
}
