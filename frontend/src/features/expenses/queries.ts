import type { Row } from '@fairpenny/core/tables';
import type { QueryKey } from '@tanstack/react-query';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { LiveReads } from '../../shared/store/liveReads';
import { readGroups, type Group } from '../groups/queries';

export type Expense = Row<'expenses'>;

export interface ExpenseInGroup {
  group: Group;
  expense: Expense;
}

const keyOf = (groupId: string, expenseId: string): QueryKey => ['expense', groupId, expenseId];

/** Lets the next screen draw an expense that has just been saved in its first frame, and read it afterwards. */
export function handOverExpense(reads: LiveReads, subject: ExpenseInGroup): void {
  reads.handOver(keyOf(subject.group.id, subject.expense.id), subject);
}

/** Also gives a deleted expense, so that it can be looked at and restored. */
export function useExpense(groupId: string, expenseId: string): Loading<ExpenseInGroup | null> {
  return useRead(keyOf(groupId, expenseId), async (db, userId) => {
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
