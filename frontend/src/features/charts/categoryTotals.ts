import { changesTo, live } from '@fairpenny/core/sync';
import type { LedgerTables } from '../../shared/database/schema/ledger';
import type { Deriver } from '../../shared/store/store';

type CategoryTotal = LedgerTables['groupCategoryTotals'];

export const deriveCategoryTotals: Deriver = async ({ db }, changes) => {
  const steps = new Map<string, CategoryTotal>();
  for (const { scopeId, before, after } of changesTo('expenses', changes)) {
    for (const [expense, sign] of [
      [live(before), -1],
      [live(after), 1],
    ] as const) {
      if (!expense) continue;
      const { categoryId } = expense;
      const step = steps.get(scopeId + categoryId) ?? { scopeId, categoryId, spentMinor: 0, expenseCount: 0 };
      step.spentMinor += sign * expense.groupAmountMinor;
      step.expenseCount += sign;
      steps.set(scopeId + categoryId, step);
    }
  }
  if (steps.size === 0) return;
  await db
    .insertInto('groupCategoryTotals')
    .values([...steps.values()])
    .onConflict((conflict) =>
      conflict.doUpdateSet(({ eb, ref }) => ({
        spentMinor: eb('spentMinor', '+', ref('excluded.spentMinor')),
        expenseCount: eb('expenseCount', '+', ref('excluded.expenseCount')),
      })),
    )
    .execute();
};
