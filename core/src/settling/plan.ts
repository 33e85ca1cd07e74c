import { byMember, byParties } from './order';
import { sidesOf } from './sides';
import type { Balance, Transfer } from './types';
import { zeroSumSets } from './zeroSumSets';

function largest(side: readonly Balance[]): Balance | undefined {
  let found: Balance | undefined;
  for (const balance of side) if (balance.amountMinor > (found?.amountMinor ?? 0)) found = balance;
  return found;
}

/** The largest debtor pays the largest creditor, until nobody is left. */
function matchGreedily(balances: readonly Balance[]): Transfer[] {
  const { creditors, debtors } = sidesOf(balances);
  const transfers: Transfer[] = [];
  for (;;) {
    const creditor = largest(creditors);
    const debtor = largest(debtors);
    if (!creditor || !debtor) return transfers;

    const amountMinor = Math.min(creditor.amountMinor, debtor.amountMinor);
    transfers.push({ fromMemberId: debtor.memberId, toMemberId: creditor.memberId, amountMinor });
    creditor.amountMinor -= amountMinor;
    debtor.amountMinor -= amountMinor;
  }
}

/** The transfers that settle everyone: the greedy plan, unless one with strictly fewer is found. */
export function planTransfers(balances: readonly Balance[]): Transfer[] {
  const unsettled = balances.filter((balance) => balance.amountMinor !== 0).sort(byMember);
  if (unsettled.reduce((sum, balance) => sum + BigInt(balance.amountMinor), 0n) !== 0n) {
    throw new RangeError('Balances must sum to zero');
  }
  const greedy = matchGreedily(unsettled);
  const bySets = zeroSumSets(unsettled).flatMap(matchGreedily);
  return (bySets.length < greedy.length ? bySets : greedy).sort(byParties);
}
