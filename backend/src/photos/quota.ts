import { AppError } from '@fairpenny/core/errors';
import type { Database } from '../database/tables';

/** Deleting a receipt frees its room at once, though its file stays a while. This bounds the two together. */
const WITH_DELETED_FACTOR = 2;

/** Locks the user until the transaction ends, so that two uploads cannot both take the last room. */
export async function assertWithinQuota(
  db: Database,
  userId: string,
  byteCount: number,
  quotaMb: number,
): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const { inUse, onDisk } = await db
    .selectFrom('storedPhotos')
    .select(({ fn }) => [
      fn.sum('byteCount').filterWhere('deleted', '=', false).as('inUse'),
      fn.sum('byteCount').as('onDisk'),
    ])
    .where('uploaderId', '=', userId)
    .executeTakeFirstOrThrow();

  const quota = quotaMb * 2 ** 20;
  if (Number(inUse) + byteCount > quota || Number(onDisk) + byteCount > quota * WITH_DELETED_FACTOR)
    throw new AppError('storage_full', { limit: quotaMb });
}
