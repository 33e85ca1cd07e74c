import type { Row } from '@fairpenny/core/tables';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { StagedReceipt } from './files';
import { readUnsent, type Unsent, type Upload } from './unsent';

/** A receipt as the screens show it, saved or only just picked. */
export interface Receipt extends Pick<Row<'photos'>, 'id' | 'kind' | 'name'> {
  /** Missing until the expense that it was picked for is saved. */
  row?: Row<'photos'>;
  /** Set while only this device has the file. */
  fileName?: string;
  upload?: Upload;
}

export const asReceipt = (staged: StagedReceipt): Receipt => ({ ...staged, id: staged.fileName });

/** Whether its file is still on somebody else's device, or another of the user's. */
export const isElsewhere = ({ fileName, row }: Receipt): boolean => !fileName && !row?.storageKey;

export function useReceipts(
  expense: Pick<Row<'expenses'>, 'scopeId' | 'id'> | undefined,
): Loading<Receipt[]> {
  return useRead(['receipts', expense?.scopeId, expense?.id], async (db) => {
    if (!expense) return [];
    const rows = await db
      .selectFrom('photos')
      .selectAll()
      .where((where) => where.and({ scopeId: expense.scopeId, expenseId: expense.id, deleted: false }))
      .orderBy('createdAt')
      .orderBy('id')
      .execute();
    const uploads = await db
      .selectFrom('receiptUploads')
      .selectAll()
      .where('groupId', '=', expense.scopeId)
      .execute();
    return rows.map((row): Receipt => {
      const upload = uploads.find(({ photoId }) => photoId === row.id);
      return { id: row.id, kind: row.kind, name: row.name, row, upload, fileName: upload?.fileName };
    });
  });
}

export const useUnsentReceipts = (): Loading<Unsent[]> => useRead(['unsentReceipts'], readUnsent);
