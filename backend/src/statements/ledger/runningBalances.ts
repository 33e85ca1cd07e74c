import { count, neighbours } from '../tally';
import { isPosting, settle, valueOf, type LedgerItem, type Posting } from './postings';

const stepBetween = (earlier: Posting, later: Posting): bigint | undefined =>
  earlier.balance === undefined || later.balance === undefined ? undefined : later.balance - earlier.balance;

function follows(earlier: Posting, later: Posting): boolean {
  const step = stepBetween(earlier, later);
  return step === later.magnitude || step === -later.magnitude;
}

export function isNewestFirst(postings: readonly Posting[]): boolean {
  const pairs = neighbours(postings.filter((posting) => posting.included));
  const byBalance = count(pairs, ([a, b]) => follows(b, a)) - count(pairs, ([a, b]) => follows(a, b));
  const byDate = count(pairs, ([a, b]) => a.date > b.date) - count(pairs, ([a, b]) => a.date < b.date);
  return (byBalance || byDate) > 0;
}

/** Whether the balances move against the printed directions, and so were read from the wrong side. */
export function runsBackwards(oldestFirst: readonly Posting[]): boolean {
  const pairs = neighbours(oldestFirst.filter(({ included }) => included)).filter(
    ([, b]) => b.basis === 'printed',
  );
  return (
    count(pairs, ([a, b]) => stepBetween(a, b) === -valueOf(b)) >
    count(pairs, ([a, b]) => stepBetween(a, b) === valueOf(b))
  );
}

/** Settles the rows between each running balance and the next, and counts the rows that this confirms. */
export function settleRunningBalances(oldestFirst: readonly LedgerItem[]): number {
  let confirmed = 0;
  let starts: bigint[] = [];
  let span: Posting[] = [];
  for (const item of oldestFirst) {
    if (!isPosting(item)) {
      if (span.some((posting) => posting.included)) starts = [];
      span = [];
      if (item.kind !== 'closing') starts = [item.balance, ...starts.slice(0, 2)];
      continue;
    }
    span.push(item);
    const { balance } = item;
    if (balance === undefined) continue;
    if (starts.some((start) => settle(span, balance - start))) {
      for (const posting of span) Object.assign(posting, { basis: 'printed', doubt: undefined });
      confirmed += count(span, (posting) => posting.included);
    }
    [starts, span] = [[balance], []];
  }
  return confirmed;
}
