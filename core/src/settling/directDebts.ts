import { negate, sumMinor } from '../money';
import { allocate } from '../splitting';
import { byParties } from './order';
import { sidesOfExpense } from './sides';
import type { SharedCost, Transfer } from './types';

/**
 * Each debtor owes the creditors in proportion to what they are still owed. Counting that down keeps the
 * rounding from giving any creditor a cent too many.
 */
function debtsOf(expense: SharedCost): Transfer[] {
  const { creditors, debtors } = sidesOfExpense(expense);
  const debts: Transfer[] = [];
  for (const debtor of debtors) {
    const parts = allocate(
      debtor.amountMinor,
      creditors.map((creditor) => BigInt(creditor.amountMinor)),
    );
    creditors.forEach((creditor, index) => {
      const amountMinor = parts[index] ?? 0;
      creditor.amountMinor -= amountMinor;
      debts.push({ fromMemberId: debtor.memberId, toMemberId: creditor.memberId, amountMinor });
    });
  }
  return debts;
}

/** Who owes whom before simplifying, as one net debt for each pair. A member's debts sum to their balance. */
export function directDebts(expenses: readonly SharedCost[], payments: readonly Transfer[]): Transfer[] {
  const owed = new Map<string, Map<string, number>>();

  function add(debtorId: string, creditorId: string, amountMinor: number): void {
    const byCreditor = owed.get(debtorId) ?? new Map<string, number>();
    byCreditor.set(creditorId, sumMinor([byCreditor.get(creditorId) ?? 0, amountMinor]));
    owed.set(debtorId, byCreditor);
  }
  function owe(debtorId: string, creditorId: string, amountMinor: number): void {
    add(debtorId, creditorId, amountMinor);
    add(creditorId, debtorId, negate(amountMinor));
  }

  for (const expense of expenses) {
    for (const debt of debtsOf(expense)) owe(debt.fromMemberId, debt.toMemberId, debt.amountMinor);
  }
  for (const payment of payments) owe(payment.toMemberId, payment.fromMemberId, payment.amountMinor);

  return [...owed]
    .flatMap(([fromMemberId, byCreditor]) =>
      [...byCreditor].map(([toMemberId, amountMinor]) => ({ fromMemberId, toMemberId, amountMinor })),
    )
    .filter((debt) => debt.amountMinor > 0)
    .sort(byParties);
}
