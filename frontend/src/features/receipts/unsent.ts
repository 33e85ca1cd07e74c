import type { Db } from '../../shared/database/open';
import type { PhotoTables } from '../../shared/database/schema/photos';

export type Upload = PhotoTables['receiptUploads'];

/** `expenseId` is null once the receipt's row is gone: the server refused it, or the user lost the group. */
export type Unsent = Upload & { expenseId: string | null };

/** Whether it will stay on this device unless the user does something. */
export const isRefused = ({ expenseId, uploadState }: Unsent): boolean =>
  !expenseId || uploadState === 'refused';

/** Leaves out the receipts that someone has deleted. */
export function readUnsent(db: Db): Promise<Unsent[]> {
  return db
    .selectFrom('receiptUploads')
    .leftJoin('photos', (join) => join.onRef('scopeId', '=', 'groupId').onRef('id', '=', 'photoId'))
    .selectAll('receiptUploads')
    .select('expenseId')
    .where('uploadState', '!=', 'uploaded')
    .where('deleted', 'is not', true)
    .orderBy('receiptUploads.createdAt')
    .execute();
}

/** The uploads whose rows have reached the server, oldest first. */
export function readSendable(db: Db): Promise<Upload[]> {
  return db
    .selectFrom('receiptUploads')
    .selectAll()
    .where('uploadState', '!=', 'refused')
    .where('groupId', 'in', db.selectFrom('cursors').select('scopeId').where('stranded', '=', false))
    .where(({ and, not, exists, selectFrom }) => {
      const row = selectFrom('photos')
        .select('id')
        .whereRef('scopeId', '=', 'groupId')
        .whereRef('id', '=', 'photoId');
      const change = selectFrom('outbox')
        .select('id')
        .whereRef('scopeId', '=', 'groupId')
        .whereRef('rowId', '=', 'photoId');
      return and([
        exists(row.where('deleted', '=', false)),
        not(exists(change.where('table', '=', 'photos'))),
      ]);
    })
    .orderBy('createdAt')
    .execute();
}
