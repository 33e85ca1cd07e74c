import { compareText } from '../collections';
import type { Day } from '../dates';
import { Decimal, isWithinLimit, toDecimalText, toMinor } from '../money';
import { invertRate } from '../rates';
import type { Content } from '../tables';

export interface Amount {
  amountMinor: number;
  currency: string;
}

export type Conversion = Pick<
  Content<'transactions'>,
  'convertedMinor' | 'convertedCurrency' | 'rate' | 'rateKind'
>;

/** Gives the rate for each need, in order, from the device's cache or from the server's table. */
export type RateFinder = (
  needs: { from: string; to: string; day: Day }[],
) => Promise<({ rate: string; estimated: boolean } | null)[]>;

/** A budget's currency, and its own rates into it by the currency that they lead from. */
export interface Valuation {
  currency: string;
  rates: Record<string, string>;
}

export const UNSETTLED_RATES = ['estimated', 'missing'] as const;

export const awaitsRate = ({ rateKind }: Conversion): boolean =>
  UNSETTLED_RATES.some((kind) => kind === rateKind);

/** Null past the limit. Refusing instead would let one member's huge expense stop another member's sync. */
function atRate({ amountMinor, currency }: Amount, to: string, rate: string | undefined): number | null {
  if (!rate) return null;
  const converted = toMinor(Decimal(toDecimalText(amountMinor, currency)).times(rate), to);
  return isWithinLimit(converted) ? converted : null;
}

export function conversionOf(
  amount: Amount,
  to: string,
  known?: { rate: string; rateKind: Conversion['rateKind'] },
): Conversion {
  const convertedMinor = amount.currency === to ? null : atRate(amount, to, known?.rate);
  if (known && convertedMinor !== null) return { convertedMinor, convertedCurrency: to, ...known };
  return {
    convertedMinor: amount.amountMinor,
    convertedCurrency: amount.currency,
    rate: null,
    rateKind: amount.currency === to ? 'same' : 'missing',
  };
}

/** Converts each entry at its day's rate, looking each currency and day up once. */
export async function convertAll<Entry extends Amount & { date: Day }>(
  entries: readonly Entry[],
  to: string,
  findRates: RateFinder,
): Promise<(Entry & Conversion)[]> {
  const foreign = entries.filter(({ currency }) => currency !== to);
  const needs = new Map(
    foreign.map(({ currency, date }) => [currency + date, { from: currency, to, day: date }]),
  );
  const found = needs.size > 0 ? await findRates([...needs.values()]) : [];
  const rates = new Map([...needs.keys()].map((key, index) => [key, found[index]]));
  return entries.map((entry) => {
    const known = rates.get(entry.currency + entry.date) ?? undefined;
    return {
      ...entry,
      ...conversionOf(
        entry,
        to,
        known && { rate: known.rate, rateKind: known.estimated ? 'estimated' : 'published' },
      ),
    };
  });
}

/** Follows a budget's own rates, forwards or else backwards, through however many currencies it has had. */
export function valuationOf(currency: string, ownRates: readonly Content<'budgetRates'>[]): Valuation {
  const forwards = [...ownRates].sort((a, b) =>
    compareText(a.fromCurrency + a.toCurrency, b.fromCurrency + b.toCurrency),
  );
  const backwards = forwards.map((own) => ({
    fromCurrency: own.toCurrency,
    toCurrency: own.fromCurrency,
    rate: invertRate(own.rate),
  }));
  const reached = new Map([[currency, '1']]);
  for (const [via, onward] of reached) {
    for (const { fromCurrency, toCurrency, rate } of [...forwards, ...backwards]) {
      if (rate && toCurrency === via && !reached.has(fromCurrency))
        reached.set(fromCurrency, Decimal(rate).times(onward).toFixed());
    }
  }
  return { currency, rates: Object.fromEntries(reached) };
}

/** An amount in the budget's currency. Null when it needs a rate: it is never counted one to one. */
export function valueOf(amount: Amount & Partial<Conversion>, { currency, rates }: Valuation): number | null {
  if (amount.currency === currency) return amount.amountMinor;
  const { convertedMinor = amount.amountMinor, convertedCurrency = amount.currency } = amount;
  if (convertedCurrency === currency) return convertedMinor;
  return atRate(
    { amountMinor: convertedMinor, currency: convertedCurrency },
    currency,
    rates[convertedCurrency],
  );
}
