import { compareText, groupBy } from '../collections';
import type { Day } from '../dates';

/** On `date`, one unit of `base` bought `rate` units of `quote`. */
export interface Publication {
  date: Day;
  base: string;
  quote: string;
  rate: string;
}

/** Publications arranged for look-up. Build it once, and ask it for any number of days. */
export interface RateIndex {
  /** The day of the newest publication. */
  latestDate: Day | null;
  /** Each pair's publications, oldest first. */
  byPair: ReadonlyMap<string, readonly Publication[]>;
}

const pairKey = (base: string, quote: string): string => `${base}/${quote}`;

export function indexRates(publications: Iterable<Publication>): RateIndex {
  const oldestFirst = [...publications].sort((a, b) => compareText(a.date, b.date));
  return {
    latestDate: oldestFirst[oldestFirst.length - 1]?.date ?? null,
    byPair: groupBy(oldestFirst, ({ base, quote }) => pairKey(base, quote)),
  };
}

/** A pair's last publication on or before the day. */
export function lastPublication(
  index: RateIndex,
  base: string,
  quote: string,
  day: Day,
): Publication | undefined {
  const series = index.byPair.get(pairKey(base, quote)) ?? [];
  let low = 0;
  let high = series.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((series[middle]?.date ?? day) <= day) low = middle + 1;
    else high = middle;
  }
  return series[low - 1];
}
