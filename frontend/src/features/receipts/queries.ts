import type { Db } from '../../shared/database/open';
import { useRead } from '../../shared/store/hooks';
import { isRefused, readUnsent } from './unsent';

const NO_COUNTS = {};
const NONE_UNSENT = { waiting: 0, refused: 0 };

/** By expense id. An expense without receipts has no entry. */
export function useReceiptCounts(groupId: string): Readonly<Record<string, number>> {
  const { data } = useRead(['receiptCounts', groupId], async (db) => {
    const counts = await db
      .selectFrom('photos')
      .select(['expenseId', db.fn.countAll<number>().as('count')])
      .where((where) => where.and({ scopeId: groupId, deleted: false }))
      .groupBy('expenseId')
      .execute();
    return Object.fromEntries(counts.map(({ expenseId, count }) => [expenseId, count]));
  });
  return data ?? NO_COUNTS;
}

async function countUnsent(db: Db): Promise<typeof NONE_UNSENT> {
  const unsent = await readUnsent(db);
  const refused = unsent.filter(isRefused).length;
  return { waiting: unsent.length - refused, refused };
}

/** Receipts that only this device has: those still to be uploaded, and those that no longer can be. */
export function useUnsentReceiptCounts(): { waiting: number; refused: number } {
  return useRead(['unsentReceiptCounts'], countUnsent).data ?? NONE_UNSENT;
}
