import { unique } from '../../collections';
import { Decimal, isCurrency, type DecimalValue } from '../../money';
import { cellAt } from '../sheet/lines';
import { isDate } from '../values/dateText';
import { decimalOf, isFigure, markOf, parseFigure } from '../values/figures';
import { directionOf } from './directions';
import type { Table } from './table';

const SAMPLE_ROWS = 200;
const WORD = /[^\d\s!-/:-@]{3}/;
// Account numbers and references mix letters and digits, without a space.
const REFERENCE = /^[A-Z\d-]*\d{6}[A-Z\d-]*$/;
const ACCOUNT_NUMBER = /^([A-Z]{2}\d\d[A-Z\d ]{11,}|[\d ./-]{8,})$/;

const mostly = (cells: string[], test: (cell: string) => unknown): boolean =>
  2 * cells.filter(test).length > cells.length;

const isText = (cell: string): boolean =>
  WORD.test(cell) && !REFERENCE.test(cell) && !isFigure(cell) && !isDate(cell);

function valueOf(cell: string): DecimalValue | null {
  const figure = parseFigure(cell);
  return figure && Decimal(decimalOf(figure, markOf(figure)));
}

/** Tells columns apart by what their first rows hold, for where the header does not. */
export class Contents {
  private readonly columns: string[][];

  constructor({ lines, width }: Table) {
    const sample = lines.slice(0, SAMPLE_ROWS);
    this.columns = Array.from({ length: width }, (_, column) => sample.map((line) => cellAt(line, column)));
  }

  isEmpty(column: number): boolean {
    return !this.columns[column]?.some(Boolean);
  }

  hasDigits(column: number): boolean {
    return mostly(this.columns[column]?.filter(Boolean) ?? [], (cell) => /\d/.test(cell));
  }

  accountNumbers(): number[] {
    return this.where((cells) => cells.every((cell) => ACCOUNT_NUMBER.test(cell)));
  }

  dates(): number[] {
    return this.where((cells) => mostly(cells, isDate));
  }

  currencies(): number[] {
    return this.columns.flatMap((cells, column) => (mostly(cells, isCurrency) ? [column] : []));
  }

  /**
   * Columns of short codes, such as transaction types, count only where there is no other text. One that says
   * the same on every row, such as the account's name, comes last.
   */
  texts(): number[] {
    const texts = this.where((cells) => mostly(cells, (cell) => isText(cell) && !directionOf(cell)));
    const codes = this.where((cells) => mostly(cells, (cell) => /^[A-Z]{1,3}$/.test(cell)));
    const prose = texts.filter((column) => !codes.includes(column));
    const found = prose.length > 0 ? prose : texts.filter((column) => !this.currencies().includes(column));
    return unique([...found.filter((column) => new Set(this.columns[column]).size > 1), ...found]);
  }

  /** Columns of money other than a running balance. Whole positive numbers alone are taken for references. */
  amounts(): number[] {
    const money = this.where(
      (cells) => mostly(cells, isFigure) && cells.some((cell) => isFigure(cell) && /\D/.test(cell)),
    );
    return money.filter(
      (column) => !money.some((other) => other !== column && this.isBalanceOf(column, other)),
    );
  }

  /** Whether anything in the table says that some of the column's amounts are money out. */
  showsDirection(column: number): boolean {
    const signed = this.columns[column]
      ?.map(parseFigure)
      .some((figure) => figure?.negative || figure?.credit);
    return signed || this.where((cells) => mostly(cells, directionOf)).length > 0;
  }

  /** Whether a column gives, with their signs, the amounts that two others give apart. */
  joins(column: number, moneyOut: number, moneyIn: number): boolean {
    if (this.isEmpty(moneyOut)) return false;
    return (this.columns[column] ?? []).every((cell, row) => {
      const [spent, received] = [this.columns[moneyOut]?.[row], this.columns[moneyIn]?.[row]];
      return spent ? cell === spent && parseFigure(cell)?.negative : !received || cell === received;
    });
  }

  /** The balance may be the one before or after its row, and the rows may run either way in time. */
  private isBalanceOf(balanceColumn: number, amountColumn: number): boolean {
    const balances = this.columns[balanceColumn]?.map(valueOf) ?? [];
    const amounts = this.columns[amountColumn]?.map((cell) => valueOf(cell)?.abs()) ?? [];
    const steps = balances.filter((balance, row) => {
      const step = balance && balances[row - 1]?.minus(balance).abs();
      return step && !step.eq(0) && (amounts[row]?.eq(step) || amounts[row - 1]?.eq(step));
    });
    return 2 * steps.length >= balances.length;
  }

  /** The columns whose filled cells pass a test. */
  private where(test: (cells: string[]) => boolean): number[] {
    return this.columns.flatMap((cells, column) =>
      cells.some(Boolean) && test(cells.filter(Boolean)) ? [column] : [],
    );
  }
}
