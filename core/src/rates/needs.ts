import { unique } from '../collections';
import { plusDays, type Day } from '../dates';
import { CROSS_CURRENCY, lookUpRate, newestDayOf, RATE_LOOKBACK_DAYS, type FoundRate } from './lookup';
import { indexRates, type Publication } from './publications';

export interface RateNeed {
  from: string;
  to: string;
  day: Day;
}

/** Stands for the publications of these days in which one of the currencies takes part. */
export interface RateWindow {
  /** Without the euro, which takes part in nearly all. */
  currencies: string[];
  since: Day;
  until: Day;
}

/** Null when no need is between two currencies. */
export function windowOf(needs: readonly RateNeed[]): RateWindow | null {
  const foreign = needs.filter(({ from, to }) => from !== to);
  const [first, ...later] = unique(foreign.map((need) => need.day)).sort();
  if (!first) return null;
  return {
    currencies: unique(foreign.flatMap(({ from, to }) => [from, to])).filter(
      (code) => code !== CROSS_CURRENCY,
    ),
    since: plusDays(first, -RATE_LOOKBACK_DAYS),
    until: later.at(-1) ?? first,
  };
}

/**
 * Answers any number of needs from one read, which gives the window's publications and each pair's newest, out of
 * a store with no holes. A day counts as complete pair by pair, so that a source which publishes in the morning
 * does not make yesterday's rate final for one that publishes in the afternoon.
 */
export async function lookUpRates(
  needs: readonly RateNeed[],
  read: (window: RateWindow) => Promise<Publication[]>,
): Promise<(FoundRate | null)[]> {
  const window = windowOf(needs);
  const index = indexRates(window ? await read(window) : []);
  const answers = new Map<string, FoundRate | null>();
  return needs.map(({ from, to, day }) => {
    const key = from + to + day;
    if (!answers.has(key))
      answers.set(key, lookUpRate(index, { from, to, day, completeThrough: newestDayOf(index, from, to) }));
    return answers.get(key) ?? null;
  });
}
