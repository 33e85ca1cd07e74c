import type { Row } from '@fairpenny/core/tables';
import { useRead, type Loading } from '../../shared/store/hooks';
import { readGroups, type Group } from '../groups/queries';

export type Expense = Row<'expenses'>;

export interface ExpenseInGroup {
  group: Group;
  expense: Expense;
}

/** Also gives a deleted expense, so that it can be looked at and restored. */
export function useExpense(groupId: string, expenseId: string): Loading<ExpenseInGroup | null> {
  return useRead(['expense', groupId, expenseId], async (db, userId) => {
    const [[group], expense] = await Promise.all([
      readGroups(db, userId, groupId),
      db
        .selectFrom('expenses')
        .selectAll()
        .where('scopeId', '=', groupId)
        .where('id', '=', expenseId)
        .executeTakeFirst(),
    ]);
    return group && expense ? { group, expense } : null;
  });
}
