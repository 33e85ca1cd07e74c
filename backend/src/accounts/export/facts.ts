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
    bankLinks: await db
      .selectFrom('bankConsents')
      .select(['bankId', 'stage', 'createdAt', 'validUntil'])
      .where('userId', '=', id)
      .execute(),
    invites: await db
      .selectFrom('invites')
      .select(['scopeId', 'memberId', 'expiresAt'])
      .where('createdBy', '=', id)
      .execute(),
    uploadedReceipts: await db
      .selectFrom('storedPhotos')
      .select(['key', 'scopeId', 'kind', 'byteCount', 'deleted'])
      .where('uploaderId', '=', id)
      .execute(),
    sentReminders: await db
      .selectFrom('sentNotices')
      .select(['recipientId', 'sentAt'])
      .where('senderId', '=', id)
      .execute(),
  };
}
