import { AppError } from '../../errors';
import { filledCells, PREAMBLE_LINES, type Line } from '../sheet/lines';
import { isDate } from '../values/dateText';
import { isFigure } from '../values/figures';
import { columnsFor, parseLabel, type Label, type Role } from './labels';

/** A file's lines from its first row on, and what its header calls the columns. */
export interface Table {
  header: Line | null;
  labels: Label[];
  width: number;
  lines: Line[];
}

export function isKnownHeader(cells: string[]): boolean {
  const labels = cells.map(parseLabel);
  const has = (role: Role): boolean => columnsFor(role, labels).length > 0;
  return has('date') && (has('amount') || has('moneyOut') || has('moneyIn')) && !cells.some(isDate);
}

const isValue = (cell: string): boolean => isDate(cell) || isFigure(cell);
const isWide = (line: Line): boolean => filledCells(line).length > 2;
const isRow = ({ cells }: Line): boolean => cells.some(isDate) && cells.filter(isValue).length > 1;

// A first row with a damaged date or amount must not pass for a title.
const mayBeRow = (line: Line): boolean => isRow(line) || (isWide(line) && line.cells.some(isValue));

/** Words above a row, with no row of the same kind further up. */
function isUnknownHeader(top: Line[], index: number): boolean {
  const [line, next] = top.slice(index);
  if (!line || !next || !isWide(line) || line.cells.some(isValue) || !mayBeRow(next)) return false;
  const width = Math.min(filledCells(line).length, filledCells(next).length);
  return !top.slice(0, index).some((above) => isRow(above) && filledCells(above).length >= width);
}

function tableOf(header: Line | undefined, lines: Line[]): Table {
  return {
    header: header ?? null,
    labels: header?.cells.map(parseLabel) ?? [],
    width: (header ?? lines[0])?.cells.length ?? 0,
    lines,
  };
}

/** Finds where the rows start, below any title and account details. */
export function findTable(lines: Line[]): Table {
  const top = lines.slice(0, PREAMBLE_LINES);
  const known = top.findIndex((line) => isKnownHeader(line.cells));
  if (known >= 0) return tableOf(top[known], lines.slice(known + 1));

  if (!top.some(isRow)) throw new AppError('import_not_csv');
  const header = top.findIndex((_, index) => isUnknownHeader(top, index));
  if (header >= 0) return tableOf(top[header], lines.slice(header + 1));
  return tableOf(undefined, lines.slice(top.findIndex(mayBeRow)));
}
