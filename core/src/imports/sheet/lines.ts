import { AppError, type ErrorCode } from '../../errors';
import { LIMITS } from '../../limits';
import { tidyText } from '../values/text';

/** A row of a file that holds anything. Its cells are trimmed. */
export interface Line {
  /** Counted from 1, as an editor shows it. */
  number: number;
  cells: string[];
}

/** A line below the header that gave no entry, so that a preview can list it. */
export interface SkippedLine {
  line: number;
  reason: 'note' | 'total' | 'cancelled' | 'pending' | 'splitParent' | 'noMoney';
  text: string;
}

/** Titles and account details take at most this many lines above a header. */
export const PREAMBLE_LINES = 50;

const QUOTED_VALUE_LENGTH = 60;

export const cellAt = (line: Line, column: number | undefined): string =>
  column === undefined ? '' : (line.cells[column] ?? '');

export const filledCells = (line: Line): string[] => line.cells.filter(Boolean);

export const cellError = (code: ErrorCode, line: Line, column: number | undefined): AppError =>
  new AppError(code, { line: line.number, value: tidyText(cellAt(line, column), QUOTED_VALUE_LENGTH) });

export const skippedLine = (line: Line, reason: SkippedLine['reason']): SkippedLine => ({
  line: line.number,
  reason,
  text: tidyText(filledCells(line).join(' '), LIMITS.descriptionLength),
});

export const tooManyRows = (limit: number): AppError => new AppError('import_too_long', { limit });

export function checkRowCount(count: number): void {
  if (count === 0) throw new AppError('import_empty');
  if (count > LIMITS.importRows) throw tooManyRows(LIMITS.importRows);
}

/**
 * Refuses a row that an unquoted separator has cut, where -12,50 would pass for -12. Some banks end every
 * row, but not the header, with a separator, which does no harm.
 */
export function checkWidths(lines: readonly Line[], width: number): void {
  const narrowest = lines.reduce((least, line) => Math.min(least, line.cells.length), Infinity);
  const cut = lines.find(
    ({ cells }) => cells.length > width && (cells.length > narrowest || cells.slice(width).some(Boolean)),
  );
  if (cut) throw new AppError('import_extra_cells', { line: cut.number });
}
