import { daysBetween, plusDays, today, type Day } from '@fairpenny/core/dates';

const DAYS = 750;

/** The currencies that the ECB quotes, at roughly their worth in units for one euro. */
// prettier-ignore
const LEVELS = {
  USD: 1.08, JPY: 163, CZK: 25, DKK: 7.46, GBP: 0.85, HUF: 395, PLN: 4.3, RON: 5, SEK: 11.3, CHF: 0.95,
  ISK: 148, NOK: 11.6, TRY: 42, AUD: 1.68, BRL: 6.1, CAD: 1.5, CNY: 7.8, HKD: 8.4, IDR: 17_500, ILS: 3.9,
  INR: 93, KRW: 1520, MXN: 21, MYR: 4.8, NZD: 1.84, PHP: 62, SGD: 1.45, THB: 37, ZAR: 20,
};

/** Two slow waves around the level. It depends on the day alone, so a restart rewrites no rate. */
function rateOn(day: Day, level: number): string {
  const time = daysBetween('2020-01-01', day) + level;
  return (level * (1 + 0.03 * Math.sin(time / 41) + 0.006 * Math.sin(time / 1.7))).toPrecision(6);
}

/** Rates as a date,base,quote,rate file: every day, weekends too, for about two years up to yesterday. */
export function madeUpRatesFile(): string {
  const days = Array.from({ length: DAYS }, (_, index) => plusDays(today(), index - DAYS));
  const rows = days.flatMap((day) =>
    Object.entries(LEVELS).map(([quote, level]) => `${day},EUR,${quote},${rateOn(day, level)}`),
  );
  return ['date,base,quote,rate', ...rows, ''].join('\n');
}
