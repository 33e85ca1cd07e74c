import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planTransfers } from '.';

const SEEDED = { seed: 1, numRuns: 400 };
const named = (amounts) =>
  amounts.map((amountMinor, index) => ({ memberId: String.fromCharCode(65 + index), amountMinor }));
const lines = (plan) => plan.map((line) => `${line.fromMemberId}>${line.toMemberId} ${line.amountMinor}`);
const zeroSum = (maxLength, max) =>
  fc
    .array(fc.integer({ min: -max, max }), { maxLength, size: 'max' })
    .map((amounts) => [...amounts, amounts.reduce((rest, amount) => rest - amount, 0)]);

function fewestByBruteForce([first, ...rest]) {
  if (first === undefined) return 0;
  if (first === 0) return fewestByBruteForce(rest);
  return Math.min(
    ...rest.map((other, index) =>
      other * first < 0 ? 1 + fewestByBruteForce(rest.with(index, other + first)) : Infinity,
    ),
  );
}

function greedyLines(amounts) {
  const [to, from] = [Math.max(...amounts), Math.min(...amounts)].map((amount) => amounts.indexOf(amount));
  const paid = Math.min(amounts[to], -amounts[from]);
  if (paid === 0) return [];
  const members = named(amounts);
  const after = amounts.with(to, amounts[to] - paid).with(from, amounts[from] + paid);
  return [`${members[from].memberId}>${members[to].memberId} ${paid}`, ...greedyLines(after)];
}

function expectSettles(balances, plan) {
  const left = Object.fromEntries(balances.map((balance) => [balance.memberId, balance.amountMinor]));
  for (const line of plan) {
    left[line.fromMemberId] += line.amountMinor;
    left[line.toMemberId] -= line.amountMinor;
  }
  expect(Object.values(left).filter(Boolean)).toEqual([]);
  expect(plan.every((line) => line.amountMinor > 0)).toBe(true);
}

describe('planTransfers', () => {
  it('has both debtors pay the one creditor', () => {
    expect(lines(planTransfers(named([30, -10, -20])))).toEqual(['B>A 10', 'C>A 20']);
  });

  it('takes three transfers where greedy takes four', () => {
    expect(lines(planTransfers(named([40, 30, -30, -20, -20])))).toEqual(['C>B 30', 'D>A 20', 'E>A 20']);
  });

  it('plans nothing for a settled group, and refuses balances that cannot be settled', () => {
    expect(planTransfers([])).toEqual([]);
    expect(planTransfers(named([0, 0]))).toEqual([]);
    expect(() => planTransfers(named([2, -1]))).toThrow(RangeError);
  });

  it('is exact for 16 balances beside any number of opposite pairs', () => {
    const sets = [90, -47, -43, 80, -41, -39, 70, -64, -6, 60, -55, -5, 100, -71, -17, -12];
    const balances = named([...sets, 33, -33, 58, -58, 7, -7]);
    const plan = planTransfers(balances);
    expectSettles(balances, plan);
    expect(plan).toHaveLength(14);
  });

  it('tells apart sums that a float would confuse', () => {
    const max = Number.MAX_SAFE_INTEGER;
    const balances = named([max, max - 3, 1 - max, 2 - max, max - 10, max - 15, 12 - max, 13 - max]);
    const plan = planTransfers(balances);
    expectSettles(balances, plan);
    expect(plan).toHaveLength(6);
  });

  it('needs as few transfers as brute force', () => {
    fc.assert(
      fc.property(zeroSum(9, 15), (amounts) => {
        expect(planTransfers(named(amounts))).toHaveLength(fewestByBruteForce(amounts));
      }),
      SEEDED,
    );
  });

  it('settles everyone by the greedy plan or a shorter one, in whatever order the balances come', () => {
    fc.assert(
      fc.property(fc.oneof(zeroSum(18, 40), zeroSum(99, 200), zeroSum(18, 1e12)), (amounts) => {
        const plan = planTransfers(named(amounts));
        const greedy = greedyLines(amounts).sort();
        expectSettles(named(amounts), plan);
        if (plan.length >= greedy.length) expect(lines(plan)).toEqual(greedy);
        expect(planTransfers(named(amounts).reverse())).toEqual(plan);
      }),
      SEEDED,
    );
  });
});
