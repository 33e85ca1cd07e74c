import type { Day } from '../dates';
import type { FoundRate, RateNeed } from '../rates';
import { divideExpense } from '../splitting';
import type { ExpenseTemplate } from '../tables/expenses';
import type { SplitTerms } from './splitAmong';

export type DatedExpense = ExpenseTemplate & { date: Day };

/** An expense's rate, and where it came from. */
export type Pricing = Pick<ExpenseTemplate, 'rate' | 'rateKind' | 'rateDate'>;

export const pricingOf = ({ rate, date, estimated }: FoundRate): Pricing => ({
  rate,
  rateKind: estimated ? 'estimated' : 'published',
  rateDate: date,
});

export const isLookedUp = ({ rateKind }: Pricing): boolean =>
  rateKind === 'estimated' || rateKind === 'published' || rateKind === 'pinned';

type Conversion = Pick<DatedExpense, 'currency' | 'groupCurrency' | 'date'>;

export const rateNeedOf = ({ currency, groupCurrency, date }: Conversion): RateNeed => ({
  from: currency,
  to: groupCurrency,
  day: date,
});

/** Only a new date or currency looks up a new rate. */
export const needsSameRate = (a: Conversion, b: Conversion): boolean =>
  a.date === b.date && a.currency === b.currency && a.groupCurrency === b.groupCurrency;

/** The expense converted at that rate, and divided anew. */
export function repriced<Expense extends ExpenseTemplate>(
  expense: Expense,
  { rate, rateKind, rateDate }: Pricing,
  split?: SplitTerms,
): Expense {
  const terms = { ...expense, ...split, rate, rateKind, rateDate };
  return { ...terms, ...divideExpense(terms) };
}

/** An edit that was made before the rate became final or was pinned must not bring the earlier rate back. */
export function keepSettledRate<Expense extends DatedExpense>(edit: Expense, current: Expense): Expense {
  const settled = isLookedUp(current) && current.rateKind !== 'estimated';
  return settled && isLookedUp(edit) && needsSameRate(edit, current) ? repriced(edit, current) : edit;
}
