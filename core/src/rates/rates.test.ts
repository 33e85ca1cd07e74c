import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertMinor, Decimal, toDecimalText, toMinor } from '../money';
import { field } from '../tables';
import { indexRates, invertRate, lookUpRate, rateFromCharge } from '.';

const SEEDED = { seed: 1, numRuns: 1000 };
const published = (date, quote, rate, base = 'EUR') => ({ date, base, quote, rate });
const THURSDAY = '2026-03-05';
const FRIDAY = '2026-03-06';
const SUNDAY = '2026-03-08';
const MONDAY = '2026-03-09';
const UNTIL_FRIDAY = [
  published(FRIDAY, 'USD', '1.05850'),
  published(THURSDAY, 'USD', '1.05'),
  published(FRIDAY, 'JPY', '163.2'),
  published(THURSDAY, 'EUR', '0.000036', 'VND'),
];
const UNTIL_MONDAY = [published(MONDAY, 'USD', '1.1'), ...UNTIL_FRIDAY];

function onServer(publications, from, to, day) {
  const index = indexRates(publications);
  return lookUpRate(index, { from, to, day, completeThrough: index.latestDate });
}

describe('lookUpRate', () => {
  it("takes the day's own publication, either way round", () => {
    expect(onServer(UNTIL_MONDAY, 'EUR', 'USD', FRIDAY)).toEqual({
      rate: '1.0585',
      date: FRIDAY,
      estimated: false,
    });
    const { rate } = onServer(UNTIL_MONDAY, 'USD', 'EUR', FRIDAY);
    expect(rate).toBe('0.944733112896');
    expect(convertMinor(10000, 'USD', 'EUR', rate)).toBe(9447);
  });

  it('crosses through the euro to 12 significant digits, dated by the older half', () => {
    expect(onServer(UNTIL_FRIDAY, 'USD', 'JPY', FRIDAY).rate).toBe('154.180444025');
    expect(onServer(UNTIL_FRIDAY, 'VND', 'USD', FRIDAY)).toMatchObject({
      rate: '0.000038106',
      date: THURSDAY,
    });
  });

  it('prefers a direct rate to a cross, unless the cross is newer', () => {
    const withDirect = (date) => [...UNTIL_FRIDAY, published(date, 'JPY', '150', 'USD')];
    expect(onServer(withDirect(FRIDAY), 'USD', 'JPY', FRIDAY).rate).toBe('150');
    expect(onServer(withDirect(THURSDAY), 'USD', 'JPY', FRIDAY).rate).toBe('154.180444025');
  });

  it("makes Friday's rate final for Sunday only once Monday's is held", () => {
    expect(onServer(UNTIL_FRIDAY, 'EUR', 'USD', SUNDAY)).toEqual({
      rate: '1.0585',
      date: FRIDAY,
      estimated: true,
    });
    expect(onServer(UNTIL_MONDAY, 'EUR', 'USD', SUNDAY)).toEqual({
      rate: '1.0585',
      date: FRIDAY,
      estimated: false,
    });
  });

  it('does not take a hole in a cache for a day without a publication', () => {
    const cached = (day) =>
      lookUpRate(indexRates(UNTIL_MONDAY), { from: 'EUR', to: 'USD', day, completeThrough: null });
    expect(cached(SUNDAY).estimated).toBe(true);
    expect(cached(MONDAY).estimated).toBe(false);
  });

  it('looks 7 days back, and beyond that estimates with the latest rate', () => {
    const sparse = [published('2026-03-01', 'USD', '1.01'), published('2026-04-01', 'USD', '1.04')];
    const latest = { rate: '1.04', date: '2026-04-01', estimated: true };
    expect(onServer(sparse, 'EUR', 'USD', '2026-03-08')).toMatchObject({ rate: '1.01', estimated: false });
    for (const day of ['2026-03-09', '2026-02-28', '2027-01-01']) {
      expect(onServer(sparse, 'EUR', 'USD', day)).toEqual(latest);
    }
  });

  it('gives 1:1 only within one currency', () => {
    expect(onServer(UNTIL_MONDAY, 'USD', 'KWD', FRIDAY)).toBeNull();
    expect(onServer([], 'USD', 'EUR', FRIDAY)).toBeNull();
    expect(onServer([], 'USD', 'USD', FRIDAY).rate).toBe('1');
  });

  it('only ever gives a rate that a row can hold', () => {
    const rate = fc
      .tuple(fc.integer({ min: 1, max: 999999 }), fc.integer({ min: -36, max: 12 }))
      .map(([digits, exponent]) => Decimal(`${digits}e${exponent}`).toFixed());
    fc.assert(
      fc.property(rate, rate, (usd, jpy) => {
        const cross = onServer(
          [published(FRIDAY, 'USD', usd), published(FRIDAY, 'JPY', jpy)],
          'USD',
          'JPY',
          FRIDAY,
        );
        for (const found of [cross?.rate, invertRate(usd)]) field.rate.nullish().parse(found);
      }),
      SEEDED,
    );
  });
});

describe('invertRate', () => {
  it.each([
    ['2', '0.5'],
    ['0.000036', '27777.7777778'],
    ['25000000', '0.00000004'],
    ['0', null],
  ])('turns %s into %s', (rate, expected) => expect(invertRate(rate)).toBe(expected));
});

describe('rateFromCharge', () => {
  it.each([
    [10000, 'JPY', 6200, '0.0062'],
    [1234, 'JPY', 765, '0.0062'],
    [-10000, 'USD', -9447, '0.9447'],
    [0, 'USD', 0, null],
    [100, 'USD', 0, null],
    [-100, 'USD', 90, null],
  ])('finds the rate of %i %s charged as %i cents', (amount, currency, charged, expected) => {
    expect(rateFromCharge(amount, currency, charged, 'EUR')).toBe(expected);
  });

  it('gives exactly the charge, where no shorter rate would', () => {
    const amount = fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: 1e12 }));
    const currency = fc.constantFrom('EUR', 'JPY', 'KWD', 'CLF');
    fc.assert(
      fc.property(
        amount,
        currency,
        amount,
        currency,
        fc.constantFrom(1, -1),
        (spent, from, charged, to, sign) => {
          const rate = field.rate.parse(rateFromCharge(sign * spent, from, sign * charged, to));
          expect(convertMinor(sign * spent, from, to, rate)).toBe(sign * charged);

          const digits = Decimal(rate).c.length;
          for (const rounding of digits > 1 ? [Decimal.roundDown, Decimal.roundUp] : []) {
            const shorter = Decimal(rate).prec(digits - 1, rounding);
            expect(toMinor(shorter.times(toDecimalText(spent, from)), to)).not.toBe(charged);
          }
        },
      ),
      SEEDED,
    );
  });
});
