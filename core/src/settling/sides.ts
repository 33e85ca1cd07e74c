import { negate } from '../money';
import type { Balance, SharedCost } from './types';

/** Who is owed and who owes, both as positive amounts. The entries are copies, free to be counted down. */
interface Sides {
  creditors: Balance[];
  debtors: Balance[];
}

export function sidesOf(balances: readonly Balance[]): Sides {
  const sides: Sides = { creditors: [], debtors: [] };
  for (const { memberId, amountMinor } of balances) {
    if (amountMinor > 0) sides.creditors.push({ memberId, amountMinor });
    if (amountMinor < 0) sides.debtors.push({ memberId, amountMinor: -amountMinor });
  }
  return sides;
}

/** In a refund the sides swap: whoever got the money back owes the others their parts. */
export function sidesOfExpense({ payers, shares }: SharedCost): Sides {
  const nets = shares.map(({ memberId, amountMinor }) => ({ memberId, amountMinor: negate(amountMinor) }));
  for (const { memberId, groupAmountMinor } of payers) {
    const own = nets.find((net) => net.memberId === memberId);
    if (own) own.amountMinor += groupAmountMinor;
    else nets.push({ memberId, amountMinor: groupAmountMinor });
  }
  return sidesOf(nets);
}
