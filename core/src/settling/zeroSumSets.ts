import { groupBy } from '../collections';
import type { Balance } from './types';

/** The search doubles in cost with each balance. */
const MAX_SEARCHED = 16;

/** The sum of every subset, indexed by its bit mask. */
function subsetSums(balances: readonly Balance[]): bigint[] {
  return balances.reduce(
    (sums, { amountMinor }) => sums.concat(sums.map((sum) => sum + BigInt(amountMinor))),
    [0n],
  );
}

/** The masks of the non-empty subsets that sum to zero, found by matching the sums of two halves. */
function zeroSumMasks(balances: readonly Balance[]): number[] {
  const half = balances.length >> 1;
  const lowsBySum = groupBy(subsetSums(balances.slice(0, half)).entries(), ([, sum]) => String(sum));
  return subsetSums(balances.slice(half))
    .flatMap((sum, high) => (lowsBySum.get(String(-sum)) ?? []).map(([low]) => (high << half) | low))
    .filter((mask) => mask !== 0);
}

/** Of the subsets that lack one member of `mask`, the one with the highest count. */
function bestSubset(counts: Uint8Array, mask: number): number {
  let best = 0;
  let bestCount = -1;
  for (let untried = mask; untried !== 0; untried &= untried - 1) {
    const subset = mask ^ (untried & -untried);
    const count = counts[subset] ?? 0;
    if (count > bestCount) {
      best = subset;
      bestCount = count;
    }
  }
  return best;
}

function searchForMostSets(balances: Balance[]): Balance[][] {
  // Whatever the other sets leave over sums to zero too, so one balance can stay out of the search.
  const searched = balances.slice(0, -1);
  const zeroSums = zeroSumMasks(searched);
  if (zeroSums.length === 0) return [balances];

  // For each subset, how many disjoint zero-sum sets fit inside it.
  const counts = new Uint8Array(1 << searched.length);
  for (const mask of zeroSums) counts[mask] = 1;
  for (let mask = 1; mask < counts.length; mask++) {
    counts[mask] = (counts[mask] ?? 0) + (counts[bestSubset(counts, mask)] ?? 0);
  }

  // Dropping members along the best path passes through nested zero-sum subsets. Their differences are the sets.
  const sets: Balance[][] = [];
  let unplaced = (1 << balances.length) - 1;
  for (let mask = counts.length - 1; unplaced !== 0; mask = bestSubset(counts, mask)) {
    if (mask !== 0 && !zeroSums.includes(mask)) continue;
    const members = unplaced ^ mask;
    sets.push(balances.filter((_, index) => members & (1 << index)));
    unplaced = mask;
  }
  return sets;
}

/**
 * Splits non-zero balances into sets that can each settle among themselves. Every set saves one transfer. Equal
 * and opposite pairs go first, which never costs a set.
 */
export function zeroSumSets(balances: readonly Balance[]): Balance[][] {
  const pairs: Balance[][] = [];
  const rest: Balance[] = [];
  for (const balance of balances) {
    const opposite = rest.findIndex((other) => other.amountMinor === -balance.amountMinor);
    if (opposite < 0) rest.push(balance);
    else pairs.push([...rest.splice(opposite, 1), balance]);
  }
  return [...pairs, ...(rest.length > MAX_SEARCHED ? [rest] : searchForMostSets(rest))];
}
