import { isRow, type Entry } from '../layout/rows';
import type { TokenLine } from '../text/tokens';
import { settleAccounts, type Bounds } from './accounts';
import { resolveDates } from './calendar';
import { balanceOf, isPosting, type LedgerItem, type Posting } from './postings';
import { dropRecaps } from './recaps';
import { isNewestFirst, runsBackwards, settleRunningBalances } from './runningBalances';
import { directionReader, isPrintedAsDebt } from './signs';

export interface Ledger {
  /** In printed order. */
  postings: Posting[];
  bounds: Bounds | null;
  /** How many of the rows the running balances bear out. */
  confirmed: number;
}

/** Dates and signs the printed rows, then lets the balances correct whatever was uncertain. */
export function buildLedger(
  entries: readonly Entry[],
  lines: readonly TokenLine[],
  currency?: string,
): Ledger {
  const rows = entries.filter(isRow);
  const likely = rows.filter((row) => row.included);
  const asDebt = isPrintedAsDebt(lines, likely);
  const directionOf = directionReader(likely, asDebt);
  const printedDates = rows.map((row) => row.date.date);
  const dates = resolveDates(printedDates, lines, currency, Date.now()).values();

  const items = entries.flatMap((entry): LedgerItem[] => {
    if (!isRow(entry)) return [{ kind: entry.kind, balance: balanceOf(entry.amount, asDebt) }];
    const date = dates.next().value;
    if (!date) return [];
    const { description, doubt, included } = entry;
    const { magnitude } = entry.movement.amount;
    const balance = entry.balance && balanceOf(entry.balance, asDebt);
    return [{ date, description, magnitude, balance, doubt, included, ...directionOf(entry) }];
  });

  dropRecaps(items);
  const postings = items.filter(isPosting);
  const oldestFirst = isNewestFirst(postings) ? items.toReversed() : items;
  if (runsBackwards(oldestFirst.filter(isPosting))) {
    for (const item of items) if (item.balance) item.balance = -item.balance;
  }
  const confirmed = settleRunningBalances(oldestFirst);
  const bounds = settleAccounts(oldestFirst);
  return { postings: postings.filter((posting) => posting.included), bounds, confirmed };
}
