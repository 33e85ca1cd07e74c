import { daysBetween, startOf, type Day } from '../../dates';
import { AmbiguousFileError, type DateOrder, type Spelling } from '../questions';
import { cellAt, cellError, type Line } from '../sheet/lines';
import { parseDate, type DateReadings } from './dateText';

interface DateColumn {
  dayOn(line: Line): Day;
  /** Set when the dates do not prove their order, and the user's locale settled it. */
  assumedOrder: DateOrder | null;
}

interface WrittenDate {
  line: Line;
  text: string;
  readings: DateReadings;
}

const ORDERS: readonly DateOrder[] = ['DMY', 'MDY', 'YMD'];

function orderOfLocale(locale: string | undefined): DateOrder | undefined {
  if (!locale) return undefined;
  try {
    const written = new Intl.DateTimeFormat(locale).format(startOf('2033-11-22'));
    if (written.startsWith('22')) return 'DMY';
    if (written.startsWith('11')) return 'MDY';
    return written.startsWith('2033') ? 'YMD' : undefined;
  } catch {
    // A malformed locale says nothing about dates.
    return undefined;
  }
}

/** Nobody writes the month first with dots, and a short year comes first only with dashes or by local habit. */
function isCustomary(order: DateOrder, { text, readings }: WrittenDate, localOrder?: DateOrder): boolean {
  if (readings[order] === readings.DMY) return true;
  if (order === 'MDY') return !/^\d+\./.test(text);
  return localOrder === 'YMD' || /^\d+-/.test(text);
}

function daysCovered(dates: readonly WrittenDate[], order: DateOrder): number {
  const days = dates.flatMap((date) => date.readings[order] ?? []).sort();
  return daysBetween(days[0] ?? '', days[days.length - 1] ?? '');
}

/**
 * One date such as 31/01 proves the order of a whole column. Without one, the locale's order is taken only if
 * the file bears it out, by covering a shorter time in that order than in any other. Otherwise it asks.
 */
export function readDateColumn(lines: readonly Line[], column: number, spelling: Spelling): DateColumn {
  const localOrder = orderOfLocale(spelling.locale);
  const byText = new Map<string, WrittenDate>();
  let orders = spelling.dateOrder ? [spelling.dateOrder] : ORDERS;

  for (const line of lines) {
    const text = cellAt(line, column);
    if (byText.has(text)) continue;
    const date = { line, text, readings: parseDate(text) };
    byText.set(text, date);
    orders = orders.filter(
      (order) => date.readings[order] && (spelling.dateOrder || isCustomary(order, date, localOrder)),
    );
    if (orders.length === 0) throw cellError(text ? 'import_bad_date' : 'import_no_date', line, column);
  }

  const dates = [...byText.values()];
  const inDoubt = dates.find(({ readings }) => new Set(orders.map((order) => readings[order])).size > 1);
  const isBorneOut = (order: DateOrder): boolean =>
    orders.every((other) => other === order || daysCovered(dates, order) < daysCovered(dates, other));
  const chosen = inDoubt ? orders.find((order) => order === localOrder && isBorneOut(order)) : orders[0];

  if (inDoubt && !chosen) {
    throw new AmbiguousFileError({
      kind: 'dateOrder',
      line: inDoubt.line.number,
      value: inDoubt.text,
      choices: orders.map((answer) => ({ answer, reading: inDoubt.readings[answer] ?? '' })),
    });
  }
  return {
    assumedOrder: (inDoubt && chosen) ?? null,
    dayOn(line) {
      const day = chosen && byText.get(cellAt(line, column))?.readings[chosen];
      if (!day) throw cellError('import_bad_date', line, column);
      return day;
    },
  };
}
