import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertMinor, sumMinor, toDecimalText } from '../money';
import { addsUp, allocate, divideExpense, findSplitProblem, SPLIT_MODES } from '.';

const parts = (...values) => values.map((value, index) => ({ memberId: `m${index}`, value: String(value) }));

const terms = (amountMinor, more = {}) => ({
  amountMinor,
  currency: 'EUR',
  groupCurrency: 'EUR',
  rate: '1',
  splitMode: 'equal',
  shares: parts(1, 1, 1),
  payers: [{ memberId: 'm0', amountMinor }],
  ...more,
});

const sharesOf = (expense) => divideExpense(expense).shares.map((share) => share.amountMinor);

describe('conversion', () => {
  it("respects both currencies' decimals", () => {
    expect(convertMinor(10_000, 'JPY', 'EUR', '0.0062')).toBe(6200);
    expect(convertMinor(2_500_000, 'VND', 'EUR', '0.000036')).toBe(9000);
    expect(convertMinor(100, 'EUR', 'KWD', '0.3345')).toBe(335);
  });

  it('rounds half away from zero', () => {
    expect(convertMinor(100, 'USD', 'EUR', '1.005')).toBe(101);
    expect(convertMinor(-100, 'USD', 'EUR', '1.005')).toBe(-101);
    expect(convertMinor(-1, 'VND', 'EUR', '0.000036')).toBe(0);
  });

  it('refuses a result past the limit, and a total that would lose a cent', () => {
    expect(() => convertMinor(10 ** 12, 'EUR', 'VND', '27000')).toThrow('at most');
    expect(() => sumMinor(Array(10_000).fill(10 ** 12))).toThrow('exact');
  });
});

describe('dividing', () => {
  it('gives leftover cents to the first participants', () => {
    expect(sharesOf(terms(10_000, { currency: 'KWD', groupCurrency: 'KWD' }))).toEqual([3334, 3333, 3333]);
    expect(sharesOf(terms(1000, { currency: 'JPY', rate: '0.0062' }))).toEqual([207, 207, 206]);
  });

  it('gives none to someone whose part is zero', () => {
    expect(sharesOf(terms(101, { splitMode: 'percent', shares: parts(0, 50, 50) }))).toEqual([0, 51, 50]);
  });

  it('mirrors an expense in its refund', () => {
    expect(sharesOf(terms(-1000))).toEqual([-334, -333, -333]);
  });

  it('says how far a split is off', () => {
    const problem = (splitMode, ...values) =>
      findSplitProblem(terms(3000, { splitMode, shares: parts(...values) }));
    expect(problem('exact', 10, '12.50')).toEqual({ kind: 'exactOff', leftMinor: 750 });
    expect(problem('percent', 50, 40)).toEqual({ kind: 'percentOff', leftPercent: '10' });
    expect(problem('percent', '33.33', '33.33', '33.34')).toBeNull();
    expect(problem('shares', 1, 0)).toEqual({ kind: 'shareNotPositive' });
    expect(problem('equal')).toEqual({ kind: 'nobody' });
  });

  it('notices a stored expense whose cents were moved', () => {
    const expense = { ...terms(3000), ...divideExpense(terms(3000)) };
    expense.shares[0].amountMinor -= 1;
    expense.shares[1].amountMinor += 1;
    expect(addsUp(expense)).toBe(false);
  });

  it('makes shares and payers sum to the converted total in every mode', () => {
    const weights = fc.array(fc.bigInt({ min: 1n, max: 1000n }), { minLength: 1, maxLength: 12 });
    const amount = fc.integer({ min: -1e9, max: 1e9 }).filter((value) => value !== 0);
    const rate = fc.constantFrom('1', '0.0062', '0.000036', '161.37', '0.944733112896');
    const currency = fc.constantFrom('JPY', 'USD', 'KWD');

    fc.assert(
      fc.property(
        amount,
        currency,
        rate,
        fc.constantFrom(...SPLIT_MODES),
        weights,
        weights,
        (amountMinor, currency, rate, splitMode, split, paid) => {
          const values = {
            equal: split.map(() => 1),
            exact: allocate(Math.abs(amountMinor), split).map((minor) => toDecimalText(minor, currency)),
            percent: allocate(10_000, split).map((hundredths) => toDecimalText(hundredths, 'EUR')),
            shares: split,
          }[splitMode];
          const payers = allocate(amountMinor, paid)
            .map((minor, index) => ({ memberId: `m${index}`, amountMinor: minor }))
            .filter((payer) => payer.amountMinor !== 0);
          const expense = terms(amountMinor, {
            currency,
            groupCurrency: 'ISK',
            rate,
            splitMode,
            shares: parts(...values),
            payers,
          });
          const division = divideExpense(expense);

          expect(sumMinor(division.shares.map((share) => share.amountMinor))).toBe(division.groupAmountMinor);
          expect(sumMinor(division.payers.map((payer) => payer.groupAmountMinor))).toBe(
            division.groupAmountMinor,
          );
          expect(addsUp({ ...expense, ...division })).toBe(true);
        },
      ),
      { seed: 20270108, numRuns: 500 },
    );
  });
});
