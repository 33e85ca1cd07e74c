import type { Db } from '../../shared/database/open';

/** Whether the group has an expense or a payment, which fixes its currency. */
export async function hasEntries(db: Db, groupId: string): Promise<boolean> {
  const idsIn = (table: 'expenses' | 'payments') =>
    db.selectFrom(table).select('id').where('scopeId', '=', groupId).where('deleted', '=', false);
  return Boolean(await idsIn('expenses').unionAll(idsIn('payments')).limit(1).executeTakeFirst());
}
