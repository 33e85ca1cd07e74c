import { groupBy } from '@fairpenny/core/collections';
import { AppError } from '@fairpenny/core/errors';
import { isWithinLimit, minorDigits, toMinor } from '@fairpenny/core/money';
import { findEntries, isRow, type Entry } from './layout/rows';
import { labelledTables, unlabelledTables, type Table } from './layout/tables';
import { buildLedger, type Ledger } from './ledger/ledger';
import { valueOf } from './ledger/postings';
import type { ReadOptions, Statement } from './statement';
import { maxBy } from './tally';
import { SCALE } from './text/amounts';
import { findCurrency } from './text/currency';
import { linesOf, type TextRun } from './text/lines';
import { tokenize } from './text/tokens';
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

/** A statement has one currency. A row printed in another would be imported as the wrong sum. */
function isForeign(entry: Entry, currency: string | undefined): boolean {
  const unit = isRow(entry) ? entry.movement.amount.unit : entry.amount.unit;
  return unit !== undefined && currency !== undefined && !currenciesOf(unit).includes(currency);
}

function toStatement({ postings, bounds }: Ledger, likelyCurrency: string | undefined): Statement {
  // Rather than round cents away, admit that this cannot be the currency.
  const step = 10n ** BigInt(Math.max(0, SCALE - minorDigits(likelyCurrency ?? HUNDREDTHS)));
  const currency = postings.every(({ magnitude }) => magnitude % step === 0n)
    ? (likelyCurrency ?? null)
    : null;
  const minor = (value: bigint): number => toMinor(`${value}e-${SCALE}`, currency ?? HUNDREDTHS);
  const rows = postings
    .map((posting) => ({
      date: posting.date,
      description: posting.description,
      amountMinor: minor(valueOf(posting)),
    }))
    .filter((row) => row.amountMinor !== 0 && isWithinLimit(row.amountMinor));
  if (!bounds) return { rows, currency, balanceCheck: null };

  const [openingMinor, closingMinor] = [minor(bounds.opening), minor(bounds.closing)];
  const reached = rows.reduce((sum, row) => sum + BigInt(row.amountMinor), BigInt(openingMinor));
  const isExact = Number.isSafeInteger(openingMinor) && Number.isSafeInteger(closingMinor);
  const addsUp = reached === BigInt(closingMinor);
  return { rows, currency, balanceCheck: isExact ? { openingMinor, closingMinor, addsUp } : null };
}

const addsUp = ({ rows, balanceCheck }: Statement): boolean =>
  rows.length > 0 && balanceCheck?.addsUp === true;

/** Reads a statement from each page's positioned text, by layout rules that hold across banks. */
export function parseStatement(
  pages: readonly TextRun[][],
  { currency: assumed }: ReadOptions = {},
): Statement {
  const words = joinWrappedDates(pages.flatMap(linesOf));
  const named = findCurrency(words, assumed);
  const lines = tokenize(words, minorDigits(named ?? assumed ?? HUNDREDTHS));

  function read(tables: Table[]): Statement {
    const entries = findEntries(tables);
    const unit = commonUnit(entries);
    const currency = unit ? findCurrency(words, assumed, unit) : named;
    const domestic = entries.filter((entry) => !isForeign(entry, currency));
    return toStatement(buildLedger(domestic, lines, currency ?? assumed), currency ?? assumed);
  }

  const labelled = read(labelledTables(lines, named));
  if (addsUp(labelled)) return labelled;
  // Labels are the better guide, unless those found belong to some small table beside the real one.
  const unlabelled = read(unlabelledTables(lines));
  const best =
    addsUp(unlabelled) || unlabelled.rows.length > 3 * labelled.rows.length ? unlabelled : labelled;
  if (best.rows.length === 0) throw new AppError('unsupported_statement');
  return best;
}
