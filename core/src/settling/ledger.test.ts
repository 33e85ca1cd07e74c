import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumMinor } from '../money';
import { allocate } from '../splitting';
import {
  balanceOf,
  directDebts,
  likelyDuplicates,
  OpenExpenses,
  balancesOf,
  planBasis,
  steadyPlan,
  totalsOf,
} from '.';

const SEEDED = { seed: 1, numRuns: 300 };

let clock = 0;
const row = (more) => ({ id: `row${++clock}`, createdAt: clock, date: '2026-03-05', ...more });
const expense = (paid, shares, more = {}) => ({
  payers: Object.entries(paid).map(([memberId, groupAmountMinor]) => ({ memberId, groupAmountMinor })),
  shares: Object.entries(shares).map(([memberId, amountMinor]) => ({ memberId, amountMinor })),
  ...row(more),
});
const payment = (fromMemberId, toMemberId, amountMinor, more = {}) => ({
  fromMemberId,
  toMemberId,
  amountMinor,
  ...row(more),
});
const lines = (plan) => plan.map((line) => `${line.fromMemberId}>${line.toMemberId} ${line.amountMinor}`);
const planOf = (expenses, payments) => steadyPlan(totalsOf(expenses, payments), payments);
const isSettled = (expenses, payments) =>
  totalsOf(expenses, payments).every((member) => Object.is(balanceOf(member), 0));

const member = fc.constantFrom(...'ABCDEFG');
const weights = fc.dictionary(member, fc.bigInt({ min: 1n, max: 4n }), { minKeys: 1, maxKeys: 5 });
const spread = (total, by) => {
  const parts = allocate(total, Object.values(by));
  return Object.fromEntries(Object.keys(by).map((memberId, index) => [memberId, parts[index]]));
};
const anyExpenses = fc.array(
  fc
    .tuple(fc.integer({ min: -100, max: 300 }), weights, weights)
    .map(([total, payers, shares]) => expense(spread(total, payers), spread(total, shares))),
);
const anyPayments = fc.array(
  fc
    .tuple(fc.uniqueArray(member, { minLength: 2, maxLength: 2 }), fc.integer({ min: 1, max: 80 }))
    .map(([[from, to], amount]) => payment(from, to, amount)),
);

function openExpenseIds(expenses, payments) {
  const open = new OpenExpenses(balancesOf(totalsOf(expenses, payments)));
  const newestFirst = [...expenses].sort(
    (a, b) => b.date.localeCompare(a.date) || b.createdAt - a.createdAt || b.id.localeCompare(a.id),
  );
  newestFirst.forEach((expense) => open.consider(expense));
  return new Set(open.ids);
}

describe('totalsOf', () => {
  it('adds up what each member paid, shared, sent and received', () => {
    const totals = totalsOf([expense({ A: 30 }, { A: 10, B: 10, C: 10 })], [payment('B', 'A', 10)]);
    expect(totals[0]).toEqual({
      memberId: 'A',
      paidMinor: 30,
      shareMinor: 10,
      sentMinor: 0,
      receivedMinor: 10,
    });
    expect(totals.map(balanceOf)).toEqual([10, 0, -10]);
  });

  it('gives balances that sum to zero', () => {
    fc.assert(
      fc.property(
        anyExpenses,
        anyPayments,
        (expenses, payments) => sumMinor(totalsOf(expenses, payments).map(balanceOf)) === 0,
      ),
      SEEDED,
    );
  });

  it('refuses a total that it cannot keep exact', () => {
    expect(() => totalsOf(Array(9008).fill(expense({ A: 1e12 }, { B: 1e12 })), [])).toThrow();
  });
});

describe('the plan that holds still', () => {
  const trip = [expense({ A: 110, B: 100 }, { C: 90, D: 50, E: 40, F: 30 })];

  it('has a basis that only a change in what the expenses owe can move', () => {
    const basis = planBasis(totalsOf(trip, []));
    expect(planBasis(totalsOf(trip, [payment('G', 'A', 5)]).reverse())).toBe(basis);
    expect(planBasis(totalsOf([...trip, expense({ G: 5 }, { G: 5 })], []))).toBe(basis);
    expect(planBasis(totalsOf([...trip, expense({ A: 1 }, { B: 1 })], []))).not.toBe(basis);
  });

  it("keeps C's 90 going to A after F pays A 20", () => {
    expect(lines(planOf(trip, []))).toEqual(['C>A 90', 'D>B 50', 'E>B 40', 'F>A 20', 'F>B 10']);
    expect(lines(planOf(trip, [payment('F', 'A', 20)]))).toEqual(['C>A 90', 'D>B 50', 'E>B 40', 'F>B 10']);
  });

  it('turns an overpayment into a debt the other way', () => {
    expect(lines(planOf([expense({ A: 10 }, { B: 10 })], [payment('B', 'A', 15)]))).toEqual(['A>B 5']);
  });

  it('settles everyone, and paying all or part of a line changes no other', () => {
    fc.assert(
      fc.property(anyExpenses, anyPayments, anyPayments, (expenses, older, recent) => {
        const planAfter = (made) => steadyPlan(totalsOf(expenses, [...older, ...made]), made);
        const plan = planAfter(recent);
        expect(isSettled(expenses, [...older, ...recent, ...plan])).toBe(true);

        plan.forEach((line, index) => {
          for (const paid of [1, line.amountMinor]) {
            const expected = plan.with(index, { ...line, amountMinor: line.amountMinor - paid });
            expect(planAfter([payment(line.fromMemberId, line.toMemberId, paid), ...recent])).toEqual(
              expected.filter((left) => left.amountMinor > 0),
            );
          }
        });
      }),
      SEEDED,
    );
  });
});

describe('likelyDuplicates', () => {
  const by = (createdBy, more = {}) => payment('B', 'A', 10, { createdBy, ...more });

  it('pairs the later record of a payment with the earlier, once', () => {
    const payments = [by('ann'), by('bob', { date: '2026-03-02' }), by('bob')];
    expect([...likelyDuplicates(payments.toReversed())]).toEqual([[payments[1].id, payments[0].id]]);
  });

  it.each([
    { createdBy: 'ann' },
    { createdBy: null },
    { date: '2026-03-09' },
    { amountMinor: 11 },
    { fromMemberId: 'A', toMemberId: 'B' },
  ])('does not flag a second payment with %o', (difference) => {
    expect(likelyDuplicates([by('ann'), by('bob', difference)]).size).toBe(0);
  });
});

describe('directDebts', () => {
  it('nets each pair, and does not simplify', () => {
    const expenses = [
      expense({ A: 120 }, { A: 40, B: 40, C: 40 }),
      expense({ B: 60 }, { A: 10, B: 25, C: 25 }),
    ];
    expect(lines(directDebts(expenses, [payment('C', 'A', 5)]))).toEqual(['B>A 30', 'C>A 35', 'C>B 25']);
  });

  it('has whoever took a refund owe the others', () => {
    expect(lines(directDebts([expense({ A: -20 }, { A: -10, B: -10 })], []))).toEqual(['A>B 10']);
  });

  it("sums to each member's balance, with several payers and refunds", () => {
    fc.assert(
      fc.property(anyExpenses, anyPayments, (expenses, payments) =>
        isSettled(expenses, [...payments, ...directDebts(expenses, payments)]),
      ),
      SEEDED,
    );
  });
});

describe('openExpenseIds', () => {
  const open = (expenses, payments) => [...openExpenseIds(expenses, payments)].sort();

  it('counts both expenses as repaid though C never paid B', () => {
    const expenses = [
      expense({ A: 120 }, { A: 40, B: 40, C: 40 }, { id: 'hotel' }),
      expense({ B: 50 }, { B: 25, C: 25 }, { id: 'taxi' }),
    ];
    expect(open(expenses, [payment('B', 'A', 15)])).toEqual(['hotel', 'taxi']);
    expect(open(expenses, [payment('C', 'A', 65)])).toEqual(['hotel']);
    expect(open(expenses, [payment('B', 'A', 15), payment('C', 'A', 65)])).toEqual([]);
  });

  it('covers shares oldest first by date, to the cent', () => {
    const expenses = [
      expense({ A: 10 }, { B: 10 }, { id: 'new' }),
      expense({ A: 10 }, { B: 10 }, { id: 'old', date: '2026-01-01' }),
      expense({ B: 10 }, { B: 10 }, { id: 'own' }),
    ];
    expect(open(expenses, [payment('B', 'A', 9)])).toEqual(['new', 'old']);
    expect(open(expenses, [payment('B', 'A', 10)])).toEqual(['new']);
  });

  it('keeps a refund open until it is passed on', () => {
    expect(open([expense({ A: -10 }, { B: -10 }, { id: 'refund' })], [])).toEqual(['refund']);
  });

  it('leaves none open in a settled group', () => {
    fc.assert(
      fc.property(anyExpenses, anyPayments, (expenses, payments) => {
        expect(open(expenses, [...payments, ...planOf(expenses, payments)])).toEqual([]);
      }),
      SEEDED,
    );
  });
});
