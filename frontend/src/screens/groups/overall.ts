import { compareText, groupBy } from '@fairpenny/core/collections';
import { sumMinor } from '@fairpenny/core/money';

interface Standing {
  currency: string;
  me: { balanceMinor: number };
}

/** The user's net in each currency in which it is not zero. No rate is involved, so currencies stay apart. */
export function netsByCurrency(groups: readonly Standing[]): { currency: string; amountMinor: number }[] {
  return [...groupBy(groups, (group) => group.currency)]
    .map(([currency, same]) => ({ currency, amountMinor: sumMinor(same.map(({ me }) => me.balanceMinor)) }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((a, b) => compareText(a.currency, b.currency));
}
