import { isWithinLimit, negate } from '../../money';
import type { DecimalMark } from '../questions';
import { cellAt, cellError, type Line } from '../sheet/lines';
import { readCurrency } from '../values/currencies';
import type { Figure } from '../values/figures';
import { NumberColumns } from '../values/numbers';
import { remembering } from '../values/text';
import { directionOf } from './directions';
import { columnsFor } from './labels';
import { moneyColumns, type Layout } from './layout';
import type { Table } from './table';

export interface RowMoney {
  /** Negative for money out. */
  amountMinor: number;
  currency: string;
  /** What the bank charged on top of the amount, as Revolut does. It is not part of `amountMinor`. */
  feeMinor: number;
}

type AmountReader = (line: Line, currency: string) => number;

const SAMPLE_ROWS = 200;

const isBlank = (line: Line, column: number | undefined): boolean => /^[-–—]?$/.test(cellAt(line, column));

function mostlyNegative(figures: readonly (Figure | null)[]): boolean {
  const money = figures.filter((figure) => figure && /[1-9]/.test(figure.digits));
  return 2 * money.filter((figure) => figure?.negative).length > money.length;
}

/** Reads a column whose label gives its direction. Its usual sign says nothing, and the other is a reversal. */
function directedReader(column: number | undefined, numbers: NumberColumns): AmountReader {
  const printsMinus = column !== undefined && mostlyNegative(numbers.figures(column));
  return (line, currency) => {
    const amountMinor = isBlank(line, column) ? 0 : numbers.minor(line, column, currency);
    return printsMinus ? negate(amountMinor) : amountMinor;
  };
}

function twoColumnReader({ moneyOut, moneyIn }: Layout, numbers: NumberColumns): AmountReader {
  const [readOut, readIn] = [directedReader(moneyOut, numbers), directedReader(moneyIn, numbers)];

  return (line, currency) => {
    if (isBlank(line, moneyOut) && isBlank(line, moneyIn))
      throw cellError('import_no_amount', line, moneyOut);
    const amountMinor = readIn(line, currency) - readOut(line, currency);
    if (!isWithinLimit(amountMinor)) throw cellError('import_amount_too_large', line, moneyOut);
    return amountMinor;
  };
}

/** The column of words such as "debit", unless the amounts have signs of their own that say the same. */
function findSignColumn(
  { lines, labels, width }: Table,
  layout: Layout,
  numbers: NumberColumns,
): number | undefined {
  const isNegative = (line: Line): boolean => numbers.figure(line, layout.amount)?.negative ?? false;
  const direction = remembering(directionOf);
  const outRows = (column: number): Line[] =>
    lines.filter((line) => direction(cellAt(line, column)) === 'out');
  const sample = lines.slice(0, SAMPLE_ROWS);
  const holdsDirections = (column: number): boolean =>
    column !== layout.category &&
    column !== layout.descriptions[0] &&
    // A dash under some other label only means that the cell is empty.
    2 * sample.filter((line) => !isBlank(line, column) && direction(cellAt(line, column))).length >=
      sample.length;

  const labelled = layout.sign ?? columnsFor('sign', labels)[0];
  // Beside unsigned amounts, a type column that ever says debit or credit has to give every row's direction.
  const binding =
    labelled ??
    columnsFor('type', labels).find((column) =>
      sample.some((line) => /^(debit|credit)$/i.test(cellAt(line, column))),
    );
  if (binding !== undefined && !lines.some(isNegative)) return binding;
  const candidates = labelled === undefined ? [...Array(width).keys()].filter(holdsDirections) : [labelled];
  return candidates.find((column) => 2 * outRows(column).filter(isNegative).length < outRows(column).length);
}

function oneColumnReader(table: Table, layout: Layout, numbers: NumberColumns): AmountReader {
  const sign = findSignColumn(table, layout, numbers);
  const direction = remembering(directionOf);
  const figures = numbers.figures(layout.amount);
  const marksOnlyCredits =
    figures.some((figure) => figure.credit) && !figures.some((figure) => figure.negative);
  const credits = table.lines.filter((line) => direction(cellAt(line, sign)) === 'in');
  const creditsPrintMinus = mostlyNegative(credits.map((line) => numbers.figure(line, layout.amount)));

  function isPrintedReversed(line: Line): boolean {
    if (sign === undefined) return marksOnlyCredits && !numbers.figure(line, layout.amount)?.credit;
    if (!direction(cellAt(line, sign))) throw cellError('import_bad_sign', line, sign);
    return direction(cellAt(line, sign)) === 'out' || creditsPrintMinus;
  }

  return (line, currency) => {
    const amountMinor = numbers.minor(line, layout.amount, currency);
    return isPrintedReversed(line) ? negate(amountMinor) : amountMinor;
  };
}

/** `table` holds only rows that are transactions. */
export function moneyReader(
  table: Table,
  layout: Layout,
  options: { currency: string; decimalMark?: DecimalMark },
): (line: Line) => RowMoney {
  const columns = moneyColumns(layout);
  const numbers = new NumberColumns(table.lines, columns, options.decimalMark);
  const readAmount =
    layout.amount === undefined ? twoColumnReader(layout, numbers) : oneColumnReader(table, layout, numbers);
  const readFee = directedReader(layout.fee, numbers);

  // Beside "Amount (EUR)", a currency column is about the original, foreign amount.
  function currencyOf(line: Line): string {
    for (const column of columns) {
      const named = numbers.figure(line, column)?.currency ?? table.labels[column]?.currency;
      if (named) return named;
    }
    return cellAt(line, layout.currency) ? readCurrency(line, layout.currency) : options.currency;
  }

  return (line) => {
    const currency = currencyOf(line);
    return { amountMinor: readAmount(line, currency), currency, feeMinor: readFee(line, currency) };
  };
}
