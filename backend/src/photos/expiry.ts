import type { Database } from '../database/tables';
import type { Services } from '../services';
import type { PhotoStore } from './store';

const DAY_MS = 86_400_000;
const KEYS_PER_ROUND = 200;

export const inDays = (days: number): Date => new Date(Date.now() + days * DAY_MS);

export async function removeStored(db: Database, photoStore: PhotoStore, keys: string[]): Promise<void> {
  for (const key of keys) await photoStore.remove(key);
  if (keys.length > 0) await db.deleteFrom('storedPhotos').where('key', 'in', keys).execute();
}

/** Removes the files of erased groups, and those that no receipt has referred to for their grace period. */
export async function removeExpired({ db, photoStore }: Services): Promise<void> {
  let removed: number;
  do {
    removed = await db.transaction().execute(async (transaction) => {
      // The lock keeps out another process's sweep, and passes over a receipt that is just being restored.
      const expired = await transaction
        .selectFrom('storedPhotos')
        .select('key')
        .where((where) => where('scopeId', 'is', null).or('expiresAt', '<', new Date()))
        .limit(KEYS_PER_ROUND)
        .forUpdate()
        .skipLocked()
        .execute();
      await removeStored(
        transaction,
        photoStore,
        expired.map(({ key }) => key),
      );
      return expired.length;
    });
  } while (removed === KEYS_PER_ROUND);
}
