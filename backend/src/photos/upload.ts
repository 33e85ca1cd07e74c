import { randomUUID } from 'node:crypto';
import type { UploadTarget } from '@fairpenny/core/api/photos';
import { AppError } from '@fairpenny/core/errors';
import { VARIANTS } from '@fairpenny/core/receipts';
import type { ReceiptKind, Row } from '@fairpenny/core/tables';
import type { Services } from '../services';
import type { Work } from '../sync/work';
import { cleanReceipt } from './clean';
import { inDays, removeStored } from './expiry';
import { assertWithinQuota } from './quota';

/** How long a file stays that no receipt has ever referred to, such as one whose upload a crash cut short. */
const UNCLAIMED_DAYS = 1;

/** Cleans and keeps a file that the members of a scope may read. It expires unless a receipt takes its key. */
export async function storeFile(
  { transact, photoStore, settings }: Services,
  userId: string,
  scopeId: string,
  bytes: Uint8Array,
): Promise<{ storageKey: string; kind: ReceiptKind }> {
  const { kind, ...files } = await cleanReceipt(bytes);
  const byteCount = Object.values(files).reduce((sum, content) => sum + content.length, 0);
  const key = randomUUID();
  await transact(async (work) => {
    await work.enter(scopeId, userId);
    await assertWithinQuota(work.db, userId, byteCount, settings.photoQuotaMb);
    await work.db
      .insertInto('storedPhotos')
      .values({
        key,
        scopeId,
        uploaderId: userId,
        kind,
        byteCount,
        deleted: false,
        expiresAt: inDays(UNCLAIMED_DAYS),
      })
      .execute();
  });
  try {
    for (const variant of VARIANTS) if (files[variant]) await photoStore.write(key, variant, files[variant]);
  } catch (error) {
    // Otherwise each retry against a full disk would use up more of the user's quota.
    await transact((work) => removeStored(work.db, photoStore, [key]));
    throw error;
  }
  return { storageKey: key, kind };
}

/** Of a receipt that was handed back to a restored server, any member may hold the last copy. */
async function mayFill(
  work: Work,
  userId: string,
  { scopeId, id, createdBy }: Row<'photos'>,
): Promise<boolean> {
  if ((createdBy ?? userId) === userId) return true;
  const recoveries = await work.list('activities', scopeId, {
    kind: 'recovered',
    refTable: 'photos',
    refId: id,
    before: null,
  });
  return recoveries.length > 0;
}

async function receiptOf(
  work: Work,
  userId: string,
  { groupId, photoId }: UploadTarget,
): Promise<Row<'photos'>> {
  await work.enter(groupId, userId);
  const row = await work.get('photos', groupId, photoId);
  if (!row) throw new AppError('missing_reference');
  if (!row.storageKey && !(await mayFill(work, userId, row))) throw new AppError('author_only');
  return row;
}

/** Gives a receipt its file, and answers with the key. The first file to arrive stays, however often one is sent. */
export async function uploadReceipt(
  services: Services,
  userId: string,
  target: UploadTarget,
  readFile: () => Promise<Uint8Array>,
): Promise<string> {
  const { db, transact, photoStore } = services;
  const { storageKey: earlierKey } = await transact((work) => receiptOf(work, userId, target));
  if (earlierKey) return earlierKey;

  // The group is not locked while the file travels and is cleaned, so an upload holds up nobody's changes.
  const stored = await storeFile(services, userId, target.groupId, await readFile());
  const key = await transact(async (work) => {
    const row = await receiptOf(work, userId, target);
    if (!row.storageKey) await work.put('photos', { ...row, ...stored });
    return row.storageKey ?? stored.storageKey;
  });
  if (key !== stored.storageKey) await removeStored(db, photoStore, [stored.storageKey]);
  return key;
}
