import type { BalanceCheck, ReadOptions, Statement, StatementRow } from '@fairpenny/core/api/statements';
import { groupBy } from '@fairpenny/core/collections';
import { AppError } from '@fairpenny/core/errors';
import { isWithinLimit, minorDigits, toMinor } from '@fairpenny/core/money';
import { findEntries, isRow, type Entry } from './layout/rows';
import { labelledTables, unlabelledTables, type Table } from './layout/tables';
import { buildLedger, type Ledger } from './ledger/ledger';
import { valueOf } from './ledger/postings';
import { maxBy, sumBy } from './tally';
import { SCALE } from './text/amounts';
import { findCurrency } from './text/currency';
import { linesOf, type TextRun } from './text/lines';
import { withoutPageNumber } from './text/pageNumbers';
import { tokenize, type TokenLine } from './text/tokens';
import { joinWrappedDates } from './text/wrappedDates';
import { currenciesOf } from './vocabulary/currencies';

/** Any currency with two decimals serves to count in hundredths. */
const HUNDREDTHS = 'EUR';

/** The code or symbol on most rows, unless most have none. */
function commonUnit(entries: readonly Entry[]): string | undefined {
  const rows = entries.filter(isRow).filter((row) => row.included);
  const units = groupBy(rows, (row) => row.movement.amount.unit);
  return maxBy(units, ([, group]) => group.length)?.[0];
}

/** The currency of an entry that is printed in another than the statement's. */
function foreignCurrency(entry: Entry, main: string | undefined): string | undefined {
  const { unit } = isRow(entry) ? entry.movement.amount : entry.amount;
  const candidates = currenciesOf(unit ?? '');
  return main && !candidates.includes(main) ? candidates[0] : undefined;
}

const inMinor = (value: bigint, currency: string | undefined): number =>
  toMinor(`${value}e-${SCALE}`, currency ?? HUNDREDTHS);

/** Whether the currency has enough decimals for every amount. */
function fits({ postings }: Ledger, currency: string | undefined): boolean {
  const step = 10n ** BigInt(Math.max(0, SCALE - minorDigits(currency ?? HUNDREDTHS)));
  return postings.every(({ magnitude }) => magnitude % step === 0n);
}

const rowsOf = ({ postings }: Ledger, currency: string | undefined): StatementRow[] =>
  postings
    .map((posting) => ({
      date: posting.date,
      description: posting.description,
      amountMinor: inMinor(valueOf(posting), currency),
    }))
    .filter((row) => row.amountMinor !== 0 && isWithinLimit(row.amountMinor));

function checkBalances(
  { bounds }: Ledger,
  rows: readonly StatementRow[],
  currency: string | undefined,
): BalanceCheck | null {
  if (!bounds || rows.length === 0) return null;
  const [openingMinor, closingMinor] = [inMinor(bounds.opening, currency), inMinor(bounds.closing, currency)];
  if (!Number.isSafeInteger(openingMinor) || !Number.isSafeInteger(closingMinor)) return null;
  const reached = rows.reduce((sum, row) => sum + BigInt(row.amountMinor), BigInt(openingMinor));
  return { openingMinor, closingMinor, addsUp: reached === BigInt(closingMinor) };
}

interface Reading extends Statement {
  confirmed: number;
}

function read(entries: readonly Entry[], lines: readonly TokenLine[], main: string | undefined): Reading {
  const byCurrency = groupBy(entries, (entry) => foreignCurrency(entry, main));
  const ledger = buildLedger(byCurrency.get(undefined) ?? [], lines, main);
  // Rather than round cents away, admit that this cannot be the currency.
  const currency = fits(ledger, main) ? main : undefined;
  const rows = rowsOf(ledger, currency);
  const foreign = [...byCurrency].flatMap(([code, own]) =>
    code ? { code, ...buildLedger(own, lines, main) } : [],
  );
  const foreignRows = foreign.flatMap((other) =>
    rowsOf(other, other.code).map((row) => ({ ...row, currency: other.code })),
  );
  return {
    rows: [...rows, ...foreignRows],
    currency: currency ?? null,
    balanceCheck: foreignRows.length > 0 ? null : checkBalances(ledger, rows, currency),
    confirmed: sumBy([ledger, ...foreign], ({ confirmed }) => confirmed),
  };
}

/** Labels are the better guide, unless those found do not match the rows or belong to some small table. */
function beatsLabelled(unlabelled: Reading, labelled: Reading): boolean {
  if (unlabelled.balanceCheck?.addsUp) return true;
  if (unlabelled.confirmed > 2 * labelled.confirmed) return true;
  // One date beside one figure is found in any letter.
  return unlabelled.rows.length > Math.max(1, 3 * labelled.rows.length);
}

/** Reads a statement from each page's positioned text, by layout rules that hold across banks. */
export function parseStatement(
  pages: readonly TextRun[][],
  { currency: assumed }: ReadOptions = {},
): Statement {
  const words = joinWrappedDates(pages.map(linesOf).flatMap(withoutPageNumber));
  const likely = findCurrency(words, assumed) ?? assumed;
  const lines = tokenize(words, minorDigits(likely ?? HUNDREDTHS));

  function readTables(tables: Table[]): Reading {
    const entries = findEntries(tables);
    const unit = commonUnit(entries);
    return read(entries, lines, unit ? findCurrency(words, assumed, unit) : likely);
  }

  let best = readTables(labelledTables(lines, likely));
  if (!best.balanceCheck?.addsUp) {
    const unlabelled = readTables(unlabelledTables(lines));
    if (beatsLabelled(unlabelled, best)) best = unlabelled;
  }
  const { rows, currency, balanceCheck } = best;
  if (rows.length === 0) throw new AppError('unsupported_statement');
  return { rows, currency, balanceCheck };
}
