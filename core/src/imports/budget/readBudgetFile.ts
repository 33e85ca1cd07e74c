import type { Day } from '../../dates';
import { AppError } from '../../errors';
import type { BudgetColumns, DateOrder, Spelling } from '../questions';
import { cellAt, checkRowCount, checkWidths, skippedLine, type Line, type SkippedLine } from '../sheet/lines';
import { readLines } from '../sheet/readLines';
import { readDateColumn } from '../values/dates';
import { remembering } from '../values/text';
import { moneyReader, type RowMoney } from './amounts';
import { fromHoldersSide } from './cards';
import { findLayout } from './layout';
import { categoryOf, descriptionOf, noteOf, skipReader, transferReader } from './meanings';
import { findTable, isKnownHeader } from './table';

export interface BudgetFileOptions extends Spelling {
  /** The currency of rows for which the file names none. A bare $ names none. */
  currency: string;
  columns?: BudgetColumns;
}

export interface BudgetFileRow extends RowMoney {
  date: Day;
  /** Empty where the file has no text for the row. */
  description: string;
  /** What the user wrote beside it in the other app, unless that is the description. */
  note: string;
  category: string | null;
  /** Between the user's own accounts, an opening balance or a correction: neither spending nor income. */
  transfer: boolean;
}

export interface BudgetFile {
  rows: BudgetFileRow[];
  skipped: SkippedLine[];
  /** Set when the locale settled the order of day and month. Say so, and let the user pass the other one. */
  assumedDateOrder: DateOrder | null;
}

/** Reads a budgeting app's export or a bank's CSV. Throws `AmbiguousFileError` where only the user can tell. */
export async function readBudgetFile(bytes: Uint8Array, options: BudgetFileOptions): Promise<BudgetFile> {
  const table = findTable(await readLines(bytes, isKnownHeader));
  if (table.lines.length === 0) throw new AppError('import_empty');
  checkWidths(table.lines, table.width);
  const layout = findLayout(table, options.currency, options.columns);

  const reasonToSkip = skipReader(table, layout);
  const lines: Line[] = [];
  const skipped: SkippedLine[] = [];
  for (const line of table.lines) {
    const reason = reasonToSkip(line);
    if (reason) skipped.push(skippedLine(line, reason));
    else lines.push(line);
  }
  checkRowCount(lines.length);

  const dates = readDateColumn(lines, layout.date, options);
  const moneyOf = moneyReader({ ...table, lines }, layout, options);
  const isTransfer = transferReader(table, layout);
  const categoryNamed = remembering(categoryOf);

  const rows = lines.map((line): BudgetFileRow => {
    const { amountMinor, currency, feeMinor } = moneyOf(line);
    const description = descriptionOf(line, layout, amountMinor);
    return {
      date: dates.dayOn(line),
      description,
      note: noteOf(cellAt(line, layout.note), description),
      amountMinor,
      currency,
      feeMinor,
      category: categoryNamed(cellAt(line, layout.category)),
      transfer: isTransfer(line, description),
    };
  });
  return {
    rows: layout.amount === undefined ? rows : fromHoldersSide(rows),
    skipped,
    assumedDateOrder: dates.assumedOrder,
  };
}
