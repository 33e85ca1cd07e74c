import type { ErrorBody } from '@fairpenny/core/errors';
import type { Variant } from '@fairpenny/core/receipts';
import type { ReceiptKind } from '@fairpenny/core/tables';
import { syncedTable } from './syncedTable';

/**
 * - `failed` is tried again by itself, and `refused` only when the user asks.
 * - `uploaded` lasts until a pull brings the receipt's storage key.
 */
export type UploadState = 'pending' | 'failed' | 'refused' | 'uploaded';

/** Neither table has a `scopeId`, since both must outlive a group that the user loses. */
export interface PhotoTables {
  /** Every file that the device holds. One without a `photoId` was picked in an editor, and not saved yet. */
  receiptFiles: {
    fileName: string;
    groupId: string | null;
    photoId: string | null;
    variant: Variant;
    byteCount: number;
    usedAt: number;
  };
  /** The files that only this device has, with enough about each to list it once its group is gone. */
  receiptUploads: {
    fileName: string;
    groupId: string;
    photoId: string;
    kind: ReceiptKind;
    groupName: string;
    /** The expense's. */
    description: string;
    createdAt: number;
    uploadState: UploadState;
    error: ErrorBody | null;
  };
}

export const photos = [
  syncedTable('photos', 'expenseId text not null, kind text not null, name text not null, storageKey text'),
  `create index photosByExpense on photos (scopeId, deleted, expenseId);

   create table receiptFiles (
     fileName text primary key, groupId text, photoId text, variant text not null,
     byteCount integer not null, usedAt integer not null
   );
   create index receiptFilesByPhoto on receiptFiles (groupId, photoId);

   create table receiptUploads (
     groupId text not null, photoId text not null, fileName text not null, kind text not null,
     groupName text not null, description text not null, createdAt integer not null,
     uploadState text not null, error json, primary key (groupId, photoId)
   );`,
].join('\n');
