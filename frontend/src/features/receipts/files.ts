import { AppError } from '@fairpenny/core/errors';
import { formatOf, type Variant } from '@fairpenny/core/receipts';
import type { Row } from '@fairpenny/core/tables';
import { anyOf } from '../../shared/database/bulk';
import type { PhotoTables } from '../../shared/database/schema/photos';
import { fetchReceipt } from '../../shared/photos/transfer';
import type { Session } from '../../shared/session/session';

export type Device = Pick<Session, 'store' | 'api' | 'photoFiles'>;

/** A file that is ready and kept on the device, but belongs to no expense yet. */
export type StagedReceipt = Pick<Row<'photos'>, 'kind' | 'name'> & { fileName: string };

export interface HeldFile {
  fileName: string;
  uri: string;
}

export async function dropFiles({ store, photoFiles }: Device, fileNames: string[]): Promise<void> {
  if (fileNames.length === 0) return;
  await photoFiles.remove(fileNames);
  await store.transact(({ db }) =>
    db.deleteFrom('receiptFiles').where('fileName', 'in', anyOf(fileNames)).execute(),
  );
}

/** The entry comes first, so that a crash leaves no file that nothing would ever remove. */
export async function keepFile(
  device: Device,
  entry: Omit<PhotoTables['receiptFiles'], 'byteCount' | 'usedAt'>,
  content: Uint8Array,
): Promise<void> {
  await device.store.transact((transaction) =>
    transaction.upsert('receiptFiles', [{ ...entry, byteCount: content.length, usedAt: Date.now() }]),
  );
  await device.photoFiles.write(entry.fileName, content).catch(async (error: unknown) => {
    await dropFiles(device, [entry.fileName]);
    throw error;
  });
}

export async function openHeld({ photoFiles }: Device, fileName: string): Promise<HeldFile> {
  const uri = await photoFiles.uriOf(fileName);
  if (!uri) throw new AppError('not_found');
  return { fileName, uri };
}

/** The whole photo serves as its thumbnail where the device has only that. */
async function findHeld(
  { store, photoFiles }: Device,
  row: Row<'photos'>,
  variant: Variant,
): Promise<HeldFile | undefined> {
  const entries = await store.transact(({ db }) =>
    db
      .updateTable('receiptFiles')
      .set({ usedAt: Date.now() })
      .where((where) => where.and({ groupId: row.scopeId, photoId: row.id }))
      .returning(['fileName', 'variant'])
      .execute(),
  );
  const fitting = row.kind === 'image' ? [variant, 'full'] : [variant];
  for (const { fileName } of fitting.flatMap((wanted) =>
    entries.filter((entry) => entry.variant === wanted),
  )) {
    const uri = await photoFiles.uriOf(fileName);
    if (uri) return { fileName, uri };
  }
  return undefined;
}

/** A receipt's file from the device, or else from the server, after which the device has it too. */
export async function loadReceiptFile(
  device: Device,
  row: Row<'photos'>,
  variant: Variant,
): Promise<HeldFile> {
  const held = await findHeld(device, row, variant);
  if (held) return held;
  if (!row.storageKey) throw new AppError('not_found');

  const content = await fetchReceipt(device.api, row.storageKey, variant);
  const fileName = `${row.storageKey}-${variant}.${formatOf(row.kind, variant).extension}`;
  await keepFile(device, { fileName, groupId: row.scopeId, photoId: row.id, variant }, content);
  return openHeld(device, fileName);
}
