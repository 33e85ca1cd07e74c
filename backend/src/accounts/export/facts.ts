import type { Database } from '../../database/tables';
import type { User } from '../users';

/** What the server holds about a user beside their synced rows, without anything that would open a door. */
export async function accountFacts(db: Database, { id, email, language, createdAt }: User): Promise<object> {
  return {
    id,
    email,
    language,
    createdAt,
    sessions: await db.selectFrom('sessions').select('expiresAt').where('userId', '=', id).execute(),
  };
}
