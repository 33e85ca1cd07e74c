import { assertRoomForReceipt } from '@fairpenny/core/receipts';
import { live } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import type { Edit } from '../../shared/store/edit';
import type { Store } from '../../shared/store/store';
import type { Transaction } from '../../shared/store/transaction';
import type { StagedReceipt } from './files';
import type { Upload } from './unsent';

export async function queueUpload(
  transaction: Transaction,
  row: Row<'photos'>,
  fileName: string,
): Promise<void> {
  const { scopeId: groupId, id: photoId, kind, createdAt } = row;
  const groupName = (await transaction.get('groups', groupId, groupId))?.name ?? '';
  const description = (await transaction.get('expenses', groupId, row.expenseId))?.description ?? '';
  await transaction.upsert('receiptUploads', [
    {
      groupId,
      photoId,
      fileName,
      kind,
      groupName,
      description,
      createdAt,
      uploadState: 'pending',
      error: null,
    },
  ]);
}

export async function attachReceipt(
  edit: Edit,
  { scopeId, id: expenseId }: Row<'expenses'>,
  { fileName, kind, name }: StagedReceipt,
): Promise<void> {
  const held = await edit.db
    .selectFrom('photos')
    .select('id')
    .where((where) => where.and({ scopeId, expenseId, deleted: false }))
    .execute();
  assertRoomForReceipt(held.length);

  // If the server refuses this receipt, the expense that is saved with it must still count.
  edit.endBatch();
  const row = await edit.save('photos', { scopeId, expenseId, kind, name, storageKey: null });
  await edit.db
    .updateTable('receiptFiles')
    .set({ groupId: scopeId, photoId: row.id })
    .where('fileName', '=', fileName)
    .execute();
  await queueUpload(edit, row, fileName);
}

export async function setUploadState(
  store: Store,
  uploads: readonly Upload[],
  state: Pick<Upload, 'uploadState' | 'error'>,
): Promise<void> {
  const fileNames = uploads.map((upload) => upload.fileName);
  await store.transact(({ db }) =>
    db.updateTable('receiptUploads').set(state).where('fileName', 'in', fileNames).execute(),
  );
}

export const retryUploads = (store: Store, uploads: readonly Upload[]): Promise<void> =>
  setUploadState(store, uploads, { uploadState: 'pending', error: null });

/** Gives a receipt up. Its row goes too where it can, so that the others stop waiting for the file. */
export function discardUpload(store: Store, { groupId, photoId, fileName }: Upload): Promise<void> {
  return store.edit(async (edit) => {
    const row = await edit.get('photos', groupId, photoId);
    if (row && live(await edit.root(groupId))) await edit.remove('photos', [row]);
    await edit.db.deleteFrom('receiptUploads').where('fileName', '=', fileName).execute();
  });
}
