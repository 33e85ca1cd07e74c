import { maxBy } from '../tally';
import { markOf, type Mark } from '../text/amounts';
import { parseDateCell } from '../text/dates';
import { cellsOf, joinWords, overlap, startsCell, textOf } from '../text/lines';
import {
  isDate,
  isNumber,
  type AmountToken,
  type DateToken,
  type Token,
  type TokenLine,
} from '../text/tokens';
import { currenciesOf } from '../vocabulary/currencies';
import { holdsMoney, isMovement, type Column } from './headers';

export interface Movement extends AmountToken {
  /** The direction that its column gives it. */
  side?: 'in' | 'out';
  /** Whether it stands squarely under that column's label. */
  underLabel: boolean;
  /** Whether the line also has an amount in the opposite direction, as a line of totals does. */
  hasOpposite?: boolean;
}

/** What one line contributes to a row. */
export interface Fields {
  line: TokenLine;
  date?: DateToken;
  movement?: Movement;
  balance?: AmountToken;
  text: Token[];
  /** Whether it is the first line under a row of column labels. */
  opensTable?: boolean;
}

// How far a figure may stand to the right or to the left of its label, in font sizes.
const REACH_RIGHT = 9;
const REACH_LEFT = 3;

function columnOf(line: TokenLine, token: AmountToken, columns: readonly Column[]): Column | undefined {
  const at = line.words.indexOf(token);
  const [previous, next] = [line.words[at - 1], line.words[at + 1]];
  const opens = startsCell(token) || Boolean(previous?.date ?? previous?.amount);
  const closes = startsCell(next) || !/^\p{L}/u.test(next?.text ?? '');
  if (token.amount.bare ? !startsCell(token) || !startsCell(next) : !opens && !closes) return undefined;

  const nearest = maxBy(columns, (column) => overlap(column, token));
  if (nearest && overlap(nearest, token) > 0) return nearest;
  // Figures are set flush right far more often than their labels are.
  const before = columns.findLast((column) => column.right <= token.left);
  const after = columns.find((column) => column.left >= token.right);
  const isWithin = (column: Column, reach: number): boolean => -overlap(column, token) < reach * line.size;
  if (before && (holdsMoney(before) || before.role === 'aside') && isWithin(before, REACH_RIGHT))
    return before;
  return after && opens && !token.amount.bare && isWithin(after, REACH_LEFT) ? after : undefined;
}

/** A $ under a label that says CAD is Canadian. */
const unitUnder = (printed: string | undefined, labelled: string | undefined): string | undefined =>
  !printed || (labelled && currenciesOf(printed).includes(labelled)) ? labelled : printed;

/** Rereads whatever stands in a date column as a date. */
function withColumnDates(tokens: readonly Token[], columns: readonly Column[]): Token[] {
  return cellsOf(tokens).flatMap((cell): Token[] => {
    if (cell.some(isDate)) return cell;
    const word = joinWords(cell);
    const column = maxBy(columns, (other) => overlap(other, word));
    const date = column?.role === 'date' && overlap(column, word) > 0 && parseDateCell(word.text);
    return date ? [{ ...word, date }] : cell;
  });
}

/** The dates that belong to the row, as opposed to those inside its description. */
function rowDates({ words, size }: TokenLine, columns: readonly Column[]): DateToken[] {
  const dateColumns = columns.filter((column) => column.role === 'date');
  const dates: DateToken[] = [];
  words.forEach((token, index) => {
    if (!isDate(token)) return;
    const previous = words[index - 1];
    // A weekday or a row number may come first.
    const leads =
      index === 0 || (index === 1 && /^\S{1,4}$|,$|(day|tag|dag|di)$/i.test(previous?.text ?? ''));
    const isPlaced =
      dateColumns.length === 0 ||
      dateColumns.some((column) => overlap(column, token) > -size / 2) ||
      (leads && (words[0]?.left ?? 0) < (columns[0]?.right ?? 0));
    if ((isPlaced && (leads || startsCell(token))) || (previous && previous === dates.at(-1)))
      dates.push(token);
  });
  return dates;
}

/** A sign that stands apart from its figure: Dr or Cr, Af or Bij, or a lone minus. */
export function detachedMark(
  line: TokenLine,
  figure: AmountToken,
  columns: readonly Column[],
): { token: Token; mark: Mark } | undefined {
  const at = line.words.indexOf(figure);
  const marks = line.words.flatMap((token, index) => {
    const mark = markOf(token.text);
    const leadsFigure = index === at - 1 && !startsCell(figure) && /^[CD]R$/.test(token.text);
    const fillsCell = startsCell(token) && startsCell(line.words[index + 1]);
    if (!mark || !(fillsCell || leadsFigure)) return [];
    if (token.text.length === 1 && Math.abs(index - at) > 1) return [];
    // After the balance, it is the balance's sign.
    if (index > at + 1 && line.words[index - 1]?.amount) return [];
    const isFiller =
      !/\w/.test(token.text) &&
      (-overlap(token, figure) > 6 * line.size ||
        columns.some((column) => !isMovement(column) && column.label && overlap(column, token) > 0));
    return isFiller ? [] : [{ token, mark }];
  });
  return figure.amount.mark ? undefined : maxBy(marks, ({ token }) => overlap(token, figure));
}

/** Drops what only fills a cell: a dash, a time of day, a lone currency, a Dr or Cr. */
export const withoutFiller = (tokens: readonly Token[]): Token[] =>
  cellsOf(tokens)
    .filter((cell) => {
      const text = textOf(cell).replace(/^\d\d?(:\d\d){1,2}$/, '');
      return /[\p{L}\d]/u.test(text) && currenciesOf(text).length === 0 && !(text.length < 4 && markOf(text));
    })
    .flat();

/** Reads a line by the labels above it. */
export function fieldsUnder(printed: TokenLine, columns: readonly Column[], currency?: string): Fields {
  const line = { ...printed, words: withColumnDates(printed.words, columns) };
  const figures = line.words.filter(isNumber).flatMap((token) => {
    const column = columnOf(line, token, columns);
    const unit = unitUnder(token.amount.unit, column?.unit);
    return column && (holdsMoney(column) || column.role === 'aside') ? [{ token, column, unit }] : [];
  });
  // Of a foreign amount and a billed one, the billed one is in the statement's currency, or comes last.
  const moved = figures.filter(({ token, column }) => isMovement(column) && token.amount.magnitude > 0n);
  const billed =
    moved.findLast(({ unit }) => currency && currenciesOf(unit ?? '').includes(currency)) ?? moved.at(-1);
  const sign = billed?.column.role === 'amount' ? detachedMark(line, billed.token, columns) : undefined;

  const dates = rowDates(line, columns);
  const used = new Set<Token | undefined>([...dates, ...figures.map(({ token }) => token), sign?.token]);
  const last = columns.at(-1);
  const edge = last && holdsMoney(last) ? last.right : Infinity;
  return {
    line,
    date: dates[0],
    movement: billed && {
      ...billed.token,
      amount: { ...billed.token.amount, unit: billed.unit, mark: billed.token.amount.mark ?? sign?.mark },
      side: billed.column.role === 'in' || billed.column.role === 'out' ? billed.column.role : undefined,
      underLabel: overlap(billed.column, billed.token) > 0,
      hasOpposite: moved.some(({ column }) => column.role !== billed.column.role),
    },
    balance: figures.find(({ column }) => column.role === 'balance')?.token,
    text: withoutFiller(line.words.filter((token) => !used.has(token) && token.right < edge)),
  };
}
