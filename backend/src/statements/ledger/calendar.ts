import { unique } from '@fairpenny/core/collections';
import { count, maxBy, most, neighbours, sumBy } from '../tally';
import type { DateParts, PrintedDate } from '../text/dates';
import { cellsOf } from '../text/lines';
import { isDate, type TokenLine } from '../text/tokens';
import { monthNamed } from '../vocabulary/months';

type Order = 'dmy' | 'mdy' | 'ymd';
/** Days since 1970, first and last. */
type Period = readonly [number, number];

const DAY_MS = 86_400_000;
/** A purchase may be dated some days before the statement that bills it. */
const PERIOD_SLACK = 20;
/** A statement is issued within about this many days of its last row. */
const ISSUE_DELAY = 45;
// The first pages settle the year, so a long file need not be weighed whole.
const MAX_PERIODS = 12;
const MAX_ANCHORS = 500;

const dayNumber = ({ day, month }: DateParts, year: number): number =>
  Date.UTC(year, month - 1, day) / DAY_MS;
const yearOf = (day: number): number => new Date(day * DAY_MS).getUTCFullYear();
const distance = (day: number, [from, to]: Period): number => Math.max(from - day, day - to, 0);

const periodOf = (days: readonly number[]): Period =>
  days.reduce<Period>(([from, to], day) => [Math.min(from, day), Math.max(to, day)], [Infinity, -Infinity]);

/** A leap year stands in for a missing one, so that 29 February passes. */
const exists = (parts: DateParts, year = parts.year ?? 2000): boolean =>
  parts.month <= 12 && new Date(dayNumber(parts, year) * DAY_MS).getUTCDate() === parts.day;

function arrange([a = 0, b = 0, c]: number[], order: Order): DateParts {
  if (order === 'dmy') return { day: a, month: b, year: c };
  return order === 'ymd' && c !== undefined ? { year: a, month: b, day: c } : { month: a, day: b, year: c };
}

function partsOf(date: PrintedDate, order: Order): DateParts {
  const { year, ...rest } = 'figures' in date ? arrange(date.figures, order) : date;
  return { ...rest, year: year !== undefined && year < 100 ? year + (year < 70 ? 2000 : 1900) : year };
}

/** The order under which the dates exist; failing that, the one that keeps the rows close together. */
function findOrder(rows: readonly PrintedDate[], others: readonly PrintedDate[], currency?: string): Order {
  const usual: Order = currency === 'USD' || currency === 'JPY' ? 'mdy' : 'dmy';
  const habit = currency === 'EUR' || currency === 'GBP' ? 400 : 45;
  const withYears = others.filter((date) => 'figures' in date && date.figures.length === 3);
  const scoreOf = (order: Order): number => {
    const valid = rows.map((date) => partsOf(date, order)).filter((parts) => exists(parts));
    const steps = neighbours(valid).map(([a, b]) => {
      const step = Math.abs(dayNumber(a, a.year ?? b.year ?? 2000) - dayNumber(b, b.year ?? a.year ?? 2000));
      return a.year && b.year ? step : Math.min(step, 366 - step);
    });
    const spread = sumBy(steps, (step) => step) + (order === usual ? 0 : order === 'ymd' ? 500 : habit);
    return valid.length + count(withYears, (date) => exists(partsOf(date, order))) / 2 - spread / 1500;
  };
  return maxBy<Order>(['dmy', 'mdy', 'ymd'], scoreOf) ?? usual;
}

function nearestYear(parts: DateParts, period: Period): number {
  const year = yearOf(period[1]);
  return maxBy([year, year - 1, year + 1], (other) => -distance(dayNumber(parts, other), period)) ?? year;
}

/** Two dates with at most a word between them, as in "1 December to 5 January 2026". */
function printedPeriods(lines: readonly TokenLine[], order: Order): Period[] {
  return lines.flatMap(({ words }) =>
    words.flatMap((token, index): Period[] => {
      const next = token.date && words.slice(index + 1, index + 3).find(isDate);
      if (!token.date || !next) return [];
      const [from, to] = [partsOf(token.date, order), partsOf(next.date, order)];
      if (!to.year) return [];
      const period = [
        dayNumber(from, from.year ?? to.year - (from.month > to.month ? 1 : 0)),
        dayNumber(to, to.year),
      ] as const;
      return period[1] > period[0] && period[1] - period[0] <= 366 ? [period] : [];
    }),
  );
}

const isProse = ({ words }: TokenLine): boolean => cellsOf(words).some((cell) => cell.length > 14);

/** The days that the lines name with a year, and the years that they name alone. */
function anchorsOf(lines: readonly TokenLine[], order: Order): { days: number[]; years: number[] } {
  const days: number[] = [];
  const years: number[] = [];
  for (const { words } of lines) {
    words.forEach((token, index) => {
      const parts = token.date && partsOf(token.date, order);
      if (parts?.year && exists(parts)) days.push(dayNumber(parts, parts.year));
      const [, number, year] = /^(?:(0?[1-9]|1[0-2])[/.])?(20\d\d)(?:[.,)]?$|年)/.exec(token.text) ?? [];
      if (!year || parts) return;
      const month = Number(number) || monthNamed(words[index - 1]?.text ?? '');
      if (month) days.push(dayNumber({ day: 15, month }, Number(year)));
      else years.push(Number(year));
    });
  }
  return { days, years };
}

/** Years for rows that print none: from the statement's period, or else from the dates nearest to the rows. */
function inferYears(
  rows: readonly DateParts[],
  lines: readonly TokenLine[],
  order: Order,
  now: number,
): number[] {
  // Each row lies nearest to the one before it, which carries the year over in either direction.
  let previous: number | undefined;
  const unrolled = rows.map((parts) => {
    const year = previous === undefined ? 2000 : nearestYear(parts, [previous, previous]);
    previous = dayNumber(parts, year);
    return { year, day: previous };
  });
  const [from, to] = periodOf(unrolled.map(({ day }) => day));
  const outsideProse = anchorsOf(
    lines.filter((line) => !isProse(line)),
    order,
  );
  const { days, years } = outsideProse.days.length > 0 ? outsideProse : anchorsOf(lines, order);
  const support = ([first, last]: Period): number =>
    sumBy(
      days.slice(0, MAX_ANCHORS),
      (day) => 1 / (1 + (distance(day, [first, last + ISSUE_DELAY]) / 30) ** 2),
    );

  const periods = printedPeriods(lines, order)
    .slice(0, MAX_PERIODS)
    .filter((period) =>
      rows.every((row) => distance(dayNumber(row, nearestYear(row, period)), period) <= PERIOD_SLACK),
    );
  const period = maxBy(periods, support);

  const shifts = unique(days.flatMap((day) => [0, -1, 1].map((step) => yearOf(day) + step - yearOf(to))));
  const named = maxBy(unique(years), (year) => count(years, (other) => other === year));
  const supportAt = (shift: number): number => support([from + shift * 365.25, to + shift * 365.25]);
  const shift =
    maxBy(shifts, supportAt) ?? (named ? named - yearOf(to) : Math.floor((now / DAY_MS + 2 - to) / 365.25));
  // A period in the small print may fit the rows and yet belong to another year.
  if (period && support(period) >= 0.8 * supportAt(shift)) return rows.map((row) => nearestYear(row, period));
  return unrolled.map(({ year }) => year + shift);
}

/** Each row's date as YYYY-MM-DD, or null where no such day exists. */
export function resolveDates(
  dates: readonly PrintedDate[],
  lines: readonly TokenLine[],
  currency: string | undefined,
  now: number,
): (string | null)[] {
  const order = findOrder(
    dates,
    lines.flatMap(({ words }) => words.flatMap((token) => token.date ?? [])),
    currency,
  );
  const rows = dates.map((date) => partsOf(date, order));
  // Where few rows seem to have a year, it is a number that starts their description.
  const printsYears = most(rows, (parts) => parts.year);
  const inferred = rows.every((parts) => parts.year) ? [] : inferYears(rows, lines, order, now);
  return rows.map((parts, index) => {
    const year = (printsYears ? parts.year : undefined) ?? inferred[index];
    if (!year || year < 1970 || year > 2099 || !exists(parts, year)) return null;
    return new Date(dayNumber(parts, year) * DAY_MS).toISOString().slice(0, 10);
  });
}
