import { AppError } from '../../errors';
import { isWithinLimit, sumMinor } from '../../money';
import type { DateOrder, Spelling } from '../questions';
import { cellAt, checkRowCount, checkWidths, skippedLine, type Line, type SkippedLine } from '../sheet/lines';
import { readLines } from '../sheet/readLines';
import { readCurrency } from '../values/currencies';
import { readDateColumn } from '../values/dates';
import { NumberColumns } from '../values/numbers';
import { entriesOf, type SplitwiseEntry } from './entries';
import {
  COLUMN,
  findHeader,
  isEntry,
  isWords,
  peopleIn,
  personColumns,
  type SplitwisePerson,
} from './layout';
import { Ledger } from './ledger';
import { creditOf } from './splits';

export interface SplitwiseFile {
  /** Add them to the group in this order: it decides who gets the leftover cent of an equal split. */
  people: SplitwisePerson[];
  entries: SplitwiseEntry[];
  /** By currency, then by name. Positive for someone who is owed money. */
  balancesMinor: Record<string, Record<string, number>>;
  /** Whether the file has total rows. Where it has, the entries agree with them. */
  totalsChecked: boolean;
  skipped: SkippedLine[];
  assumedDateOrder: DateOrder | null;
}

// A total has a date like any row, and a translated label.
const isTotal = (line: Line): boolean => !cellAt(line, COLUMN.category) && !cellAt(line, COLUMN.cost);

function checkTotal(line: Line, totals: number[], ledger: Ledger, names: string[]): void {
  const index = ledger.balances.findIndex((balance, person) => balance.printed !== totals[person]);
  if (index < 0) return;
  throw new AppError('import_total_differs', {
    line: line.number,
    name: names[index] ?? '',
    currency: ledger.currency,
    value: ledger.decimalText(totals[index] ?? 0),
    sum: ledger.decimalText(ledger.balances[index]?.printed ?? 0),
  });
}

function checkNets(line: Line, nets: number[], ledger: Ledger): void {
  const sum = sumMinor(nets);
  if (sum !== 0)
    throw new AppError('import_row_unbalanced', { line: line.number, value: ledger.decimalText(sum) });
  if (!isWithinLimit(creditOf(nets))) throw new AppError('amount_too_large');
}

/** Reads a Splitwise export in any language. `spelling` matters only once a spreadsheet has saved it again. */
export async function readSplitwise(bytes: Uint8Array, spelling: Spelling = {}): Promise<SplitwiseFile> {
  const lines = await readLines(bytes, isEntry);
  const header = findHeader(lines);
  const body = lines.slice(lines.indexOf(header) + 1);
  const skipped = body.filter(isWords).map((line) => skippedLine(line, 'note'));
  const table = body.filter((line) => !isWords(line));
  const rows = table.filter((line) => !isTotal(line));
  checkRowCount(rows.length);
  checkWidths(table, header.cells.length);

  const netColumns = personColumns(header, rows);
  const people = peopleIn(header, netColumns);
  const names = people.map((person) => person.name);
  const numbers = new NumberColumns(table, [COLUMN.cost, ...netColumns], spelling.decimalMark);
  const dates = readDateColumn(rows, COLUMN.date, spelling);
  const ledgers = new Map<string, Ledger>();

  function readNets(line: Line): { ledger: Ledger; nets: number[] } {
    const currency = readCurrency(line, COLUMN.currency);
    const ledger = ledgers.get(currency) ?? new Ledger(currency, names.length);
    ledgers.set(currency, ledger);
    const nets = netColumns.map((column) =>
      cellAt(line, column) ? numbers.scaled(line, column, ledger.places) : 0,
    );
    return { ledger, nets };
  }

  const entries = rows.flatMap((line) => {
    const { ledger, nets } = readNets(line);
    checkNets(line, nets, ledger);
    const { costMinor, netsMinor, rounded } = ledger.book(
      numbers.scaled(line, COLUMN.cost, ledger.places),
      nets,
    );
    const found = entriesOf(line, {
      date: dates.dayOn(line),
      currency: ledger.currency,
      costMinor,
      nets: names.map((name, index) => ({ name, amountMinor: netsMinor[index] ?? 0 })),
      rounded,
    });
    if (found.length === 0) skipped.push(skippedLine(line, 'noMoney'));
    return found;
  });

  for (const line of table.filter(isTotal)) {
    const { ledger, nets } = readNets(line);
    checkTotal(line, nets, ledger, names);
  }

  const byName = ({ balances }: Ledger): Record<string, number> =>
    Object.fromEntries(names.map((name, index) => [name, balances[index]?.minor ?? 0]));
  return {
    people,
    entries,
    balancesMinor: Object.fromEntries([...ledgers].map(([currency, ledger]) => [currency, byName(ledger)])),
    totalsChecked: table.length > rows.length,
    skipped,
    assumedDateOrder: dates.assumedOrder,
  };
}
