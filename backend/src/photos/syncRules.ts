import { assertRoomForReceipt, DELETED_RECEIPT_DAYS } from '@fairpenny/core/receipts';
import { changesTo, live } from '@fairpenny/core/sync';
import type { Effect, Guard, SyncRules } from '../sync/rules';
import { inDays } from './expiry';

const photos: Guard<'photos'> = async ({ work, row, previous }) => {
  if (live(row) && !live(previous)) {
    const held = await work.list('photos', row.scopeId, { expenseId: row.expenseId, deleted: false });
    assertRoomForReceipt(held.length);
  }
  return row;
};

/** A file stays while its receipt does. Deleting an expense or a group leaves its receipts, for a restore. */
const keepFilesInUse: Effect = async (work, changes) => {
  for (const { after } of changesTo('photos', changes)) {
    if (!after?.storageKey) continue;
    const { deleted } = after;
    await work.db
      .updateTable('storedPhotos')
      .set({ deleted, expiresAt: deleted ? inDays(DELETED_RECEIPT_DAYS) : null })
      .where('key', '=', after.storageKey)
      .execute();
  }
};

export const photoRules: SyncRules = { guards: { photos }, effects: [keepFilesInUse] };
