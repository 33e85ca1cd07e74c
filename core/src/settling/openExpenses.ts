import { compareText } from '../collections';
import type { Day } from '../dates';
import { byCreation } from './order';
import { sidesOf, sidesOfExpense } from './sides';
import { balancesOf, totalsOf } from './totals';
import type { Recorded, SharedCost, Transfer } from './types';

/**
 * The expenses that are not yet repaid. Payments and offsetting expenses cover a debtor's shares oldest first, so
 * whatever a member still owes rests on their newest shares.
 */
export function openExpenseIds(
  expenses: readonly (SharedCost & Recorded & { date: Day })[],
  payments: readonly Transfer[],
): Set<string> {
  const { debtors } = sidesOf(balancesOf(totalsOf(expenses, payments)));
  const uncovered = new Map(debtors.map((debtor) => [debtor.memberId, debtor.amountMinor]));
  const newestFirst = [...expenses].sort((a, b) => compareText(b.date, a.date) || byCreation(b, a));

  const open = new Set<string>();
  for (const expense of newestFirst) {
    if (uncovered.size === 0) break;
    for (const { memberId, amountMinor } of sidesOfExpense(expense).debtors) {
      const owedMinor = uncovered.get(memberId);
      if (owedMinor === undefined) continue;
      open.add(expense.id);
      if (owedMinor > amountMinor) uncovered.set(memberId, owedMinor - amountMinor);
      else uncovered.delete(memberId);
    }
  }
  return open;
}
