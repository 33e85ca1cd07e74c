import type { Day } from '../../dates';
import { AppError } from '../../errors';
import { Decimal } from '../../money';
import * as field from '../../tables/fields';
import { cellAt, cellError, checkWidths, PREAMBLE_LINES, type Line } from '../sheet/lines';
import { readLines } from '../sheet/readLines';
import { currencyNamed, readCurrency } from '../values/currencies';
import { readDateColumn } from '../values/dates';
import { isDate } from '../values/dateText';
import { isFigure } from '../values/figures';
import { NumberColumns } from '../values/numbers';
import { keyOf } from '../values/text';

/** On `date`, one unit of `base` bought `rate` units of `quote`. */
export interface FileRate {
  date: Day;
  base: string;
  quote: string;
  /** Decimal text without padding zeros, so that the daily file and the history agree. */
  rate: string;
}

const PLAIN_COLUMNS = ['date', 'base', 'quote', 'rate'];
const ECB_BASE = 'EUR';
// As plain rows, the ECB's history alone is over twice the limit on a user's import.
const MAX_LINES = 2_000_000;
const NO_RATE = /^(n\/a|-|)$/i;
const TIDY_RATE = /^([1-9]\d{0,11}|0(?=\.))(\.\d{0,11}[1-9])?$/;

const hasNames = (cells: string[], names: string[]): boolean =>
  names.every((name) => cells.some((cell) => keyOf(cell) === name));
const isPlainHeader = (cells: string[]): boolean => hasNames(cells, PLAIN_COLUMNS);
// A column for the euro would mean that the table has some other base.
const isEcbHeader = (cells: string[]): boolean =>
  hasNames(cells, ['date']) && cells.some(currencyNamed) && !cells.map(currencyNamed).includes(ECB_BASE);
const isHeader = (cells: string[]): boolean => isPlainHeader(cells) || isEcbHeader(cells);

function rateReader(lines: Line[], columns: number[]): (line: Line, column: number) => string {
  const hasCommas = lines.some((line) => columns.some((column) => cellAt(line, column).includes(',')));
  const numbers = new NumberColumns(lines, columns, hasCommas ? undefined : '.');
  return (line, column) => {
    const text = cellAt(line, column);
    if (!hasCommas && TIDY_RATE.test(text)) return text;
    const rate = numbers.figure(line, column) && Decimal(numbers.decimal(line, column)).toString();
    if (!rate || !field.rate.safeParse(rate).success) throw cellError('import_bad_rate', line, column);
    return rate;
  };
}

function readEcbTable(names: string[], lines: Line[]): FileRate[] {
  // The history keeps columns for currencies such as CYP, in which no amount can be entered.
  const quotes = names.flatMap((name, column) => {
    const quote = currencyNamed(name);
    return quote ? [{ quote, column }] : [];
  });
  const dates = readDateColumn(lines, names.indexOf('date'), {});
  const rateAt = rateReader(
    lines,
    quotes.map(({ column }) => column),
  );
  return lines.flatMap((line) => {
    const date = dates.dayOn(line);
    return quotes
      .filter(({ column }) => !NO_RATE.test(cellAt(line, column)))
      .map(({ quote, column }) => ({ date, base: ECB_BASE, quote, rate: rateAt(line, column) }));
  });
}

function readPlainTable(names: string[], lines: Line[]): FileRate[] {
  const dates = readDateColumn(lines, names.indexOf('date'), {});
  const rateAt = rateReader(lines, [names.indexOf('rate')]);
  return lines.map((line) => ({
    date: dates.dayOn(line),
    base: readCurrency(line, names.indexOf('base')),
    quote: readCurrency(line, names.indexOf('quote')),
    rate: rateAt(line, names.indexOf('rate')),
  }));
}

/** Reads the ECB's history (zip or CSV), its daily CSV, or date,base,quote,rate rows with or without a header. */
export async function readRatesFile(bytes: Uint8Array): Promise<FileRate[]> {
  const lines = await readLines(bytes, isHeader, MAX_LINES);
  const top = lines.slice(0, PREAMBLE_LINES);
  const header = top.find((line) => isHeader(line.cells));
  const start = header
    ? top.indexOf(header) + 1
    : top.findIndex((line) => isDate(cellAt(line, 0)) || isFigure(cellAt(line, 3)));
  if (start < 0) throw new AppError('import_not_rates');

  const names = header?.cells.map(keyOf) ?? PLAIN_COLUMNS;
  const rows = lines.slice(start);
  checkWidths(rows, names.length);

  const rates = isPlainHeader(names) ? readPlainTable(names, rows) : readEcbTable(names, rows);
  if (rates.length === 0) throw new AppError('import_empty');
  return rates;
}
