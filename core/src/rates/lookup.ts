import { daysBetween, type Day } from '../dates';
import { Decimal, type DecimalValue } from '../money';
import { divideToRate } from './arithmetic';
import { lastPublication, type RateIndex } from './publications';

/** How many days back a publication still counts as a day's rate. */
export const RATE_LOOKBACK_DAYS = 7;

export const CROSS_CURRENCY = 'EUR';
const ONE = Decimal(1);

export interface RateQuery {
  from: string;
  to: string;
  day: Day;
  /** Up to which day the caller knows that no publication bearing on `day` is missing or still to come. */
  completeThrough: Day | null;
}

export interface FoundRate {
  rate: string;
  /** When it was published. For a cross, the day of its older half. */
  date: Day;
  estimated: boolean;
}

/** A rate before its division, so that a cross is rounded only once. */
interface Ratio {
  date: Day;
  dividend: DecimalValue;
  divisor: DecimalValue;
}

function newer(preferred: Ratio | undefined, other: Ratio | undefined): Ratio | undefined {
  return !preferred || (other && other.date > preferred.date) ? other : preferred;
}

function publishedRatio(index: RateIndex, from: string, to: string, day: Day): Ratio | undefined {
  const direct = lastPublication(index, from, to, day);
  const inverse = lastPublication(index, to, from, day);
  return newer(
    direct && { date: direct.date, dividend: Decimal(direct.rate), divisor: ONE },
    inverse && { date: inverse.date, dividend: ONE, divisor: Decimal(inverse.rate) },
  );
}

function crossedRatio(index: RateIndex, from: string, to: string, day: Day): Ratio | undefined {
  const first = publishedRatio(index, from, CROSS_CURRENCY, day);
  const second = publishedRatio(index, CROSS_CURRENCY, to, day);
  if (!first || !second) return undefined;
  return {
    date: first.date < second.date ? first.date : second.date,
    dividend: first.dividend.times(second.dividend),
    divisor: first.divisor.times(second.divisor),
  };
}

function lastRatio(index: RateIndex, from: string, to: string, day: Day): Ratio | undefined {
  return newer(publishedRatio(index, from, to, day), crossedRatio(index, from, to, day));
}

/** The day of a pair's newest rate. */
export function newestDayOf(index: RateIndex, from: string, to: string): Day | null {
  return (index.latestDate && lastRatio(index, from, to, index.latestDate)?.date) ?? null;
}

function toFoundRate({ date, dividend, divisor }: Ratio, estimated: boolean): FoundRate | null {
  const rate = divideToRate(dividend, divisor);
  return rate === null ? null : { rate, date, estimated };
}

/**
 * A day's rate: the last one published on or before it, at most 7 days back. Failing that, the latest known, as
 * an estimate. Null when the pair has no rate at all.
 */
export function lookUpRate(
  index: RateIndex,
  { from, to, day, completeThrough }: RateQuery,
): FoundRate | null {
  if (from === to) return { rate: '1', date: day, estimated: false };

  const ofDay = lastRatio(index, from, to, day);
  if (ofDay?.date === day) return toFoundRate(ofDay, false);
  if (ofDay && daysBetween(ofDay.date, day) <= RATE_LOOKBACK_DAYS) {
    return toFoundRate(ofDay, completeThrough === null || completeThrough < day);
  }
  const latest = lastRatio(index, from, to, index.latestDate ?? day);
  return latest ? toFoundRate(latest, true) : null;
}
