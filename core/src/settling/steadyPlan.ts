import { computedId } from '../ids';
import { negate, sumMinor } from '../money';
import { byCreation, byMember, byParties } from './order';
import { planTransfers } from './plan';
import { balanceOf, type MemberTotals } from './totals';
import type { Recorded, Transfer } from './types';

/**
 * A fingerprint of the balances that the expenses alone give. Each payment stores it, which tells without any
 * clock which payments were made since the expenses last changed.
 */
export function planBasis(totals: readonly MemberTotals[]): string {
  const parts = totals
    .filter((member) => member.paidMinor !== member.shareMinor)
    .sort(byMember)
    .map((member) => `${member.memberId}:${member.paidMinor - member.shareMinor}`);
  return computedId('basis', ...parts);
}

/** The plan after a payment, or null if the payment fits no line. */
function strikeOff(plan: readonly Transfer[], payment: Transfer): Transfer[] | null {
  const paid = plan.find((line) => byParties(line, payment) === 0);
  if (!paid || payment.amountMinor > paid.amountMinor) return null;
  return plan
    .map((line) => (line === paid ? { ...line, amountMinor: line.amountMinor - payment.amountMinor } : line))
    .filter((line) => line.amountMinor > 0);
}

/**
 * A plan in which paying one line changes no other. `totals` count every payment; `paymentsOnThisBasis` are
 * those among them whose `basis` is `planBasis(totals)`.
 */
export function steadyPlan(
  totals: readonly MemberTotals[],
  paymentsOnThisBasis: readonly (Transfer & Recorded)[],
): Transfer[] {
  const balances = new Map(totals.map((member) => [member.memberId, balanceOf(member)]));

  function pay({ fromMemberId, toMemberId, amountMinor }: Transfer): void {
    balances.set(fromMemberId, sumMinor([balances.get(fromMemberId) ?? 0, amountMinor]));
    balances.set(toMemberId, sumMinor([balances.get(toMemberId) ?? 0, negate(amountMinor)]));
  }
  const takeBack = (payment: Transfer): void => pay({ ...payment, amountMinor: negate(payment.amountMinor) });
  const planAfresh = (): Transfer[] =>
    planTransfers([...balances].map(([memberId, amountMinor]) => ({ memberId, amountMinor })));

  paymentsOnThisBasis.forEach(takeBack);
  let plan = planAfresh();
  for (const payment of [...paymentsOnThisBasis].sort(byCreation)) {
    pay(payment);
    plan = strikeOff(plan, payment) ?? planAfresh();
  }
  return plan;
}
