import { plusDays } from '@fairpenny/core/dates';
import type { GroupMove, Habit, Period, StoredRow } from '@fairpenny/core/preview';
import { sql } from 'kysely';
import type { Db } from '../../shared/database/open';
import type { Budget } from '../budget/budgets';
import { readGroupMoves } from './groupMoves';

/** What the rows of an import are held against. */
export interface Comparisons {
  stored: StoredRow[];
  moves: GroupMove[];
  habits: Habit[];
}

/**
 * Every co-owner's rows in the budget, and the user's own imports and shares in any other, so that none counts twice.
 * What a rule posted by itself is left out, since an imported charge takes its place.
 */
function readStored(db: Db, userId: string, budgetId: string, { from, to }: Period): Promise<StoredRow[]> {
  const deletedHouseholds = db.selectFrom('households').select('id').where('deleted', '=', true);
  return db
    .selectFrom('transactions')
    .select(['scopeId', 'date', 'description', 'amountMinor', 'currency', 'sourceRef as fingerprint'])
    .where('deleted', '=', false)
    .where('source', '!=', 'recurring')
    .where('scopeId', 'not in', deletedHouseholds)
    .where((where) =>
      where('scopeId', '=', budgetId).or(where('createdBy', '=', userId).and('source', '!=', 'manual')),
    )
    .where((where) =>
      // A fingerprint begins with the day that the row had before any edit.
      where.between('date', from, to).or(where.between('sourceRef', from, plusDays(to, 1))),
    )
    .execute();
}

function readHabits(db: Db, scopeId: string): Promise<Habit[]> {
  // SQLite takes the other columns from the row that has the maximum.
  return db
    .selectFrom('transactions')
    .select(({ fn }) => ['description', 'amountMinor', 'categoryId', 'isTransfer', fn.max('date').as('date')])
    .where((where) => where.and({ scopeId, deleted: false }))
    .where('source', '!=', 'group')
    .where((where) => where('categoryId', 'is not', null).or('isTransfer', '=', true))
    .groupBy(['description', sql`amountMinor > 0`])
    .execute();
}

/** `holderIds` are the users whose account the rows are from. */
export async function readComparisons(
  db: Db,
  userId: string,
  budget: Pick<Budget, 'id' | 'currency'>,
  period: Period,
  holderIds: readonly string[] = [userId],
): Promise<Comparisons> {
  const [stored, moves, habits] = await Promise.all([
    readStored(db, userId, budget.id, period),
    readGroupMoves(db, holderIds, period, budget.currency),
    readHabits(db, budget.id),
  ]);
  return { stored, moves, habits };
}
