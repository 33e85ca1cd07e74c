import { groupBy } from '@fairpenny/core/collections';
import type { Doubt } from '../layout/rows';
import type { Amount } from '../text/amounts';
import type { BalanceKind } from '../vocabulary/summaries';
import type { Direction } from './signs';

/** A row with its date and direction worked out. Checking against the balances may still correct it. */
export interface Posting extends Direction {
  date: string;
  description: string;
  magnitude: bigint;
  /** The running balance printed beside it. */
  balance?: bigint;
  doubt?: Doubt;
  included: boolean;
}

export interface Checkpoint {
  kind: BalanceKind;
  balance: bigint;
}

export type LedgerItem = Posting | Checkpoint;

export const isPosting = (item: LedgerItem): item is Posting => 'magnitude' in item;

export const valueOf = ({ included, isOut, magnitude }: Posting): bigint =>
  included ? (isOut ? -magnitude : magnitude) : 0n;

export const totalOf = (postings: readonly Posting[]): bigint =>
  postings.reduce((total, posting) => total + valueOf(posting), 0n);

/** A printed balance from its owner's side, so that a debt is negative. */
export function balanceOf({ magnitude, mark }: Amount, asDebt: boolean): bigint {
  const isDebt = mark === 'debit' || (mark !== 'credit' && (mark === 'minus') !== asDebt);
  return isDebt ? -magnitude : magnitude;
}

interface Correction {
  postings: Posting[];
  field: 'isOut' | 'included';
  effect: bigint;
}

/** With more tries than this, a combination could add up by chance. */
const MAX_TRIES = 2000;

function correction(postings: Posting[], field: Correction['field']): Correction {
  const changed = postings.map((posting) => ({ ...posting, [field]: !posting[field] }));
  return { postings, field, effect: totalOf(changed) - totalOf(postings) };
}

function possibleCorrections(postings: readonly Posting[]): Correction[] {
  const doubted = postings.filter((posting) => posting.doubt);
  const unsigned = postings.filter((posting) => posting.included && posting.basis !== 'printed');
  const guessed = unsigned.filter((posting) => posting.basis === 'guess');
  const inferred = unsigned.filter((posting) => posting.basis !== 'guess');
  const alike = groupBy(doubted, ({ doubt, included }) => `${doubt} ${included}`);
  return [
    ...[...alike.values()].filter((group) => group.length > 1).map((group) => correction(group, 'included')),
    ...[...groupBy(inferred, ({ basis }) => basis).values()].map((group) => correction(group, 'isOut')),
    ...guessed.map((posting) => correction([posting], 'isOut')),
    ...doubted.map((posting) => correction([posting], 'included')),
  ];
}

/**
 * Makes the postings total `target` with the fewest corrections to what was uncertain: a direction that
 * was not printed, or a line that may not be a row. Changes nothing when no such corrections exist.
 */
export function settle(postings: readonly Posting[], target: bigint): boolean {
  const shortfall = target - totalOf(postings);
  if (shortfall === 0n) return true;
  const options = possibleCorrections(postings);
  const queue = [{ chosen: [] as Correction[], next: 0, effect: 0n }];
  for (const { chosen, next, effect } of queue) {
    for (const [offset, option] of options.slice(next).entries()) {
      if (queue.length > MAX_TRIES) return false;
      const attempt = {
        chosen: [...chosen, option],
        next: next + offset + 1,
        effect: effect + option.effect,
      };
      queue.push(attempt);
      if (attempt.effect !== shortfall) continue;
      const touched = attempt.chosen.flatMap((each) => each.postings);
      if (new Set(touched).size < touched.length) continue;
      for (const { postings: group, field } of attempt.chosen) {
        for (const posting of group) posting[field] = !posting[field];
      }
      return true;
    }
  }
  return false;
}
