import type { BalanceKind } from '../vocabulary/summaries';
import { isPosting, settle, totalOf, type Checkpoint, type LedgerItem, type Posting } from './postings';

export interface Bounds {
  opening: bigint;
  closing: bigint;
}

/** Rows with no stated balance among them, and the balances on either side. */
interface Run {
  before: Checkpoint[];
  postings: Posting[];
  after: Checkpoint[];
}

function runsOf(items: readonly LedgerItem[]): Run[] {
  let run: Run = { before: [], postings: [], after: [] };
  const runs = [run];
  let hasRows = false;
  for (const item of items) {
    if (!isPosting(item)) {
      (hasRows ? run.after : run.before).push(item);
      continue;
    }
    if (item.included && run.after.length > 0) {
      run = { before: run.after, postings: [], after: [] };
      runs.push(run);
    }
    run.postings.push(item);
    hasRows ||= item.included;
  }
  return runs;
}

const balancesOf = (checkpoints: readonly Checkpoint[], ...kinds: BalanceKind[]): bigint[] =>
  kinds.flatMap((kind) => checkpoints.filter((point) => point.kind === kind).map((point) => point.balance));

/** Every pairing of a stated opening with a stated closing balance, the likeliest first. */
function possibleBounds(account: Run, announced: readonly bigint[], isLast: boolean): Bounds[] {
  const { before, postings, after } = account;
  const next = after.findIndex(({ kind }) => kind === 'opening');
  // With no balance above the rows, the summary below them is theirs and not the next account's.
  const own = isLast || next < 0 || before.length === 0 ? after : after.slice(0, next);
  const openings = [
    ...balancesOf(before, 'opening').reverse(),
    ...balancesOf(own, 'opening'),
    ...balancesOf(before, 'carried', 'plain'),
  ];
  // A lone "balance" above the rows is as often today's as the opening one, so it proves nothing.
  const isOpeningNamed = openings.length > balancesOf(before, 'plain').length;
  const running = isOpeningNamed ? postings.findLast((posting) => posting.included)?.balance : undefined;
  const stated = [...balancesOf(own, 'closing'), ...announced, ...balancesOf(own, 'plain')];
  // At the end, a carry-over or a running balance must not stand in for a closing balance that disagrees.
  const interim = [...balancesOf(own, 'carried'), ...(running === undefined ? [] : [running])];
  const closings = [
    ...stated,
    ...balancesOf(before, 'plain').slice(1),
    ...(isLast && stated.length > 0 ? [] : interim),
  ];
  return openings
    .slice(0, 6)
    .flatMap((opening) => closings.slice(0, 8).map((closing) => ({ opening, closing })));
}

/**
 * Settles each account's rows against its stated balances, and sums those balances over the accounts.
 * Null when an account states none.
 */
export function settleAccounts(oldestFirst: readonly LedgerItem[]): Bounds | null {
  const runs = runsOf(oldestFirst);
  const found: (Bounds | undefined)[] = [];
  let open: Run | undefined;
  /** Closing balances from a summary above the rows. */
  let announced: bigint[] = [];
  let openings: bigint[] = [];

  for (const run of runs) {
    const start = run.before.findIndex(({ kind }) => kind === 'opening');
    if (!open && (start >= 0 || run === runs[0])) {
      announced = balancesOf(run === runs[0] ? run.before : run.before.slice(start), 'closing').reverse();
      openings = balancesOf(run.before, 'opening');
    }
    const carried = found
      .slice(-1)
      .flatMap((last): Checkpoint[] => (last ? [{ kind: 'carried', balance: last.closing }] : []));
    open = {
      before: open?.before ?? [...run.before, ...carried],
      postings: (open?.postings ?? []).concat(run.postings),
      after: run.after,
    };
    const isLast = run === runs.at(-1);
    const candidates = possibleBounds(open, announced, isLast);
    const total = totalOf(open.postings);
    const exact = candidates.find(({ opening, closing }) => opening + total === closing);
    const startsAnother = balancesOf(run.after, 'opening').some((opening) => !openings.includes(opening));
    if (!exact && !isLast && !startsAnother) continue;

    const bounds = exact ?? candidates[0];
    // The totals of a summary add up as well, and are no rows for that.
    if (bounds && open.postings.some(({ included }) => included))
      settle(open.postings, bounds.closing - bounds.opening);
    found.push(bounds);
    open = undefined;
  }

  const sum: Bounds = { opening: 0n, closing: 0n };
  for (const [index, bounds] of found.entries()) {
    if (!bounds) return null;
    const carriedOver = bounds.opening === found[index - 1]?.closing ? bounds.opening : 0n;
    sum.opening += bounds.opening - carriedOver;
    sum.closing += bounds.closing - carriedOver;
  }
  return sum;
}
