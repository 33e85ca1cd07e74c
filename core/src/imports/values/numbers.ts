import { unique } from '../../collections';
import { Decimal, isWithinLimit, minorDigits } from '../../money';
import { AmbiguousFileError, type DecimalMark } from '../questions';
import { cellAt, cellError, type Line } from '../sheet/lines';
import {
  DECIMAL_MARKS,
  decimalOf,
  isAmbiguous,
  markOf,
  parseBareFigure,
  parseFigure,
  type Figure,
} from './figures';
import { remembering } from './text';

// A spreadsheet can save 0.30 as 0.30000000000000004. Digits this far below a minor unit are not money.
const NOISE_PLACES = 5;

function movePoint(decimal: string, places: number): string {
  // Nearly every amount has exactly that many decimals, and needs no arithmetic.
  if (decimal[decimal.length - places - 1] === '.' && !/e/i.test(decimal)) return decimal.replace('.', '');
  return Decimal(decimal)
    .times(10 ** places)
    .round(NOISE_PLACES)
    .toFixed();
}

/** Reads the numbers in some columns of a table. Together they decide what a value such as 1.234 means. */
export class NumberColumns {
  private readonly parse = remembering(parseFigure);
  private shownMarks?: DecimalMark[];

  constructor(
    private readonly lines: readonly Line[],
    private readonly columns: readonly number[],
    private readonly answer?: DecimalMark,
  ) {}

  figure(line: Line, column: number | undefined): Figure | null {
    const text = cellAt(line, column);
    return parseBareFigure(text) ?? this.parse(text);
  }

  /** The readable figures of one column. */
  figures(column: number | undefined): Figure[] {
    return this.lines.map((line) => this.figure(line, column)).filter((figure) => figure !== null);
  }

  /** The cell as decimal text. In a currency without decimals, 250.000 needs no question. */
  decimal(line: Line, column: number | undefined, wholeUnits = false): string {
    const figure = this.figure(line, column);
    if (!figure)
      throw cellError(cellAt(line, column) ? 'import_bad_amount' : 'import_no_amount', line, column);
    if (!isAmbiguous(figure)) return decimalOf(figure, markOf(figure));

    const mark = this.answer ?? this.sharedMark();
    if (mark) return decimalOf(figure, mark);
    if (wholeUnits) return decimalOf(figure, figure.digits.includes('.') ? ',' : '.');
    throw new AmbiguousFileError({
      kind: 'decimalMark',
      line: line.number,
      value: cellAt(line, column),
      choices: DECIMAL_MARKS.map((answer) => ({ answer, reading: decimalOf(figure, answer) })),
    });
  }

  /** The cell as a whole number of its last decimal place. Refuses to round. */
  scaled(line: Line, column: number | undefined, places: number): number {
    const exact = movePoint(this.decimal(line, column, places === 0), places);
    if (exact.includes('.')) throw cellError('import_too_precise', line, column);
    const units = Number(exact) + 0;
    if (!isWithinLimit(units)) throw cellError('import_amount_too_large', line, column);
    return units;
  }

  minor(line: Line, column: number | undefined, currency: string): number {
    return this.scaled(line, column, minorDigits(currency));
  }

  private sharedMark(): DecimalMark | undefined {
    this.shownMarks ??= unique(
      this.columns
        .flatMap((column) => this.figures(column))
        .filter((figure) => /[.,]/.test(figure.digits) && !isAmbiguous(figure))
        .map(markOf),
    );
    return this.shownMarks.length === 1 ? this.shownMarks[0] : undefined;
  }
}
