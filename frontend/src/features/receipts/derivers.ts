import { changesTo } from '@fairpenny/core/sync';
import type { Deriver } from '../../shared/store/store';
import { queueUpload } from './writes';

const endUploads: Deriver = async (transaction, changes) => {
  if (!changes.some(({ table, before }) => before && (table === 'photos' || table === 'groups'))) return;
  const { db } = transaction;
  const uploads = await db.selectFrom('receiptUploads').selectAll().execute();
  await transaction.preload(
    uploads.map(({ groupId, photoId }) => ({ table: 'photos', scopeId: groupId, rowId: photoId })),
  );
  for (const { groupId, photoId, fileName, uploadState } of uploads) {
    const row = await transaction.get('photos', groupId, photoId);
    const ended = row ? row.storageKey !== null : uploadState === 'uploaded';
    if (ended) await db.deleteFrom('receiptUploads').where('fileName', '=', fileName).execute();
  }
};

/**
 * A receipt loses its key when the server is restored from a backup made before the upload. Whoever has the file
 * sends it, since its author may no longer.
 */
const resendLostFiles: Deriver = async (transaction, changes) => {
  for (const { before, after } of changesTo('photos', changes)) {
    if (!before?.storageKey || !after || after.storageKey) continue;
    const held = await transaction.db
      .selectFrom('receiptFiles')
      .select('fileName')
      .where((where) => where.and({ groupId: after.scopeId, photoId: after.id, variant: 'full' }))
      .executeTakeFirst();
    if (held) await queueUpload(transaction, after, held.fileName);
  }
};

export const receiptDerivers: readonly Deriver[] = [endUploads, resendLostFiles];
