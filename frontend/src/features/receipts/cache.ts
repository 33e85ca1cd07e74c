import { DELETED_RECEIPT_DAYS } from '@fairpenny/core/receipts';
import { dropFiles, type Device } from './files';

const CACHE_BYTES = 200 * 2 ** 20;
const DAY_MS = 86_400_000;

/**
 * Removes the files of lost groups, and then those seen longest ago until the rest fit. A file that only this
 * device has is neither counted nor removed.
 */
export async function trimCache(device: Device, limit = CACHE_BYTES): Promise<void> {
  const { db } = device.store;
  const cached = await db
    .selectFrom('receiptFiles')
    .leftJoin('photos', (join) => join.onRef('scopeId', '=', 'groupId').onRef('id', '=', 'photoId'))
    .select(['fileName', 'byteCount', 'id'])
    .where('photoId', 'is not', null)
    .where('fileName', 'not in', db.selectFrom('receiptUploads').select('fileName'))
    .orderBy('usedAt', 'desc')
    .execute();
  let total = 0;
  const surplus = cached.filter(({ id, byteCount }) => !id || (total += byteCount) > limit);
  await dropFiles(
    device,
    surplus.map(({ fileName }) => fileName),
  );
}

/** At launch: lets go of files that were picked and never saved, and of unsent ones deleted long ago. */
export async function forgetAbandoned(device: Device): Promise<void> {
  const { store } = device;
  const longDeleted = store.db
    .selectFrom('receiptUploads')
    .innerJoin('photos', (join) => join.onRef('scopeId', '=', 'groupId').onRef('id', '=', 'photoId'))
    .select('fileName')
    .where('deleted', '=', true)
    .where('updatedAt', '<', store.now() - DELETED_RECEIPT_DAYS * DAY_MS);
  await store.transact(({ db }) =>
    db.deleteFrom('receiptUploads').where('fileName', 'in', longDeleted).execute(),
  );

  const unsaved = await store.db
    .selectFrom('receiptFiles')
    .select('fileName')
    .where('photoId', 'is', null)
    .where('usedAt', '<', Date.now() - DAY_MS)
    .execute();
  await dropFiles(
    device,
    unsaved.map(({ fileName }) => fileName),
  );
}
