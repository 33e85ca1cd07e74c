import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  minorDigits,
  parseTypedAmount,
  parseTypedDecimal,
  retypeAmount,
  toDecimalText,
  toTypedAmount,
  toTypedDecimal,
} from '.';
import { Decimal } from './decimal';

const SEEDED = { seed: 1, numRuns: 2000 };
const locales = fc.constantFrom(
  ...'en-US en-IN en-ZA de de-CH de-AT fr es pt-BR sv pl vi ja he ar-EG ar-MA fa bn mr my'.split(' '),
);
const currencies = fc.constantFrom('EUR', 'JPY', 'VND', 'KWD', 'CLF');
const amounts = fc.oneof(fc.integer({ min: -2e6, max: 2e6 }), fc.integer({ min: -1e12, max: 1e12 }));

describe('parseTypedAmount', () => {
  it.each([
    ['2,55', 255],
    ['2.55', 255],
    ['12.5', 1250],
    ['12.', 1200],
    [',5', 50],
    [' 007 ', 700],
    ['-0', 0],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['1\u202f234,56', 123456],
    ["1'234.56", 123456],
    ['1’234', 123400],
    ['12,34,567.89', 123456789],
    ['1.234.567', 123456700],
    ['12.40+3*2', 1840],
    ['(12,40 + 3) × 2', 3080],
    ['10 ÷ 4 − 1', 150],
    ['10-2-3', 500],
    ['10/3', 333],
    ['10/3*3', 1000],
    ['0.05/2', 3],
    ['-0.05/2', -3],
    ['-0.01/3', 0],
    ['0.1+0.2', 30],
    ['80*0.075', 600],
    ['€12.50', 1250],
    ['12,50 €', 1250],
    ['-€5', -500],
    ['eur 5', 500],
    ['R$ 5', 500],
    ['Rs.500', 50000],
    ['$.50', 50],
    ['5 zł', 500],
    ['€5+€6', 1100],
    ['１２．５', 1250],
    ['١٢٫٥', 1250],
    ['10000000000', 1e12],
  ])('reads %s in any locale', (text, expected) => {
    for (const locale of ['en', 'de', 'fr', 'not a locale']) {
      expect(parseTypedAmount(text, 'EUR', locale)).toBe(expected);
    }
  });

  it.each([
    '',
    ' ',
    '.',
    '-',
    '€',
    'abc',
    '5k',
    '1e3',
    '12²',
    '5%',
    'USD 5',
    '12 50',
    "12'50",
    '12€50',
    '1€000',
    '12, 50',
    '1,23,4',
    '1.2.3',
    '1..2',
    '1,234,56',
    '1.234.56',
    '12,34.56',
    '0,123',
    '0.001',
    '2.5555',
    '1234,567',
    '1+0.001',
    '5+',
    '5--3',
    '2**3',
    '(1+2',
    '1+2)',
    '()',
    '2(3)',
    '1/0',
    '1/(1/0)',
    '1/(2-2)',
    '10000000000.01',
    '-10000000000.01',
    '99999999*99999999',
  ])('refuses "%s" in any locale', (text) => {
    for (const locale of ['en', 'de', 'fr']) expect(parseTypedAmount(text, 'EUR', locale)).toBeNull();
  });

  it.each([
    ['250.000', 'VND', 'en', 250000],
    ['250.000 ₫', 'VND', 'vi', 250000],
    ['250,000', 'VND', 'de', 250000],
    ['250.00', 'VND', 'vi', null],
    ['250.000*2', 'VND', 'en', 500000],
    ['1.5*1000', 'JPY', 'ja', 1500],
    ['1000*1.085', 'JPY', 'en', null],
    ['1,234', 'EUR', 'en', 123400],
    ['1.234', 'EUR', 'de', 123400],
    ['1.234', 'EUR', 'en', null],
    ['1,234', 'EUR', 'de', null],
    ['1.234', 'EUR', 'fr', null],
    ['100*1.075', 'EUR', 'en', 10750],
    ['1.200*2', 'EUR', 'en', null],
    ['1.234', 'KWD', 'en', 1234],
    ['1,234', 'KWD', 'de', 1234],
    ['1.234', 'KWD', 'fr', 1234],
    ['10.000', 'KWD', 'de', null],
    ['1,234', 'KWD', 'en', null],
    ['1.234', 'KWD', 'de-AT', null],
    ['€ 1.234', 'EUR', 'de-AT', 123400],
    ['1,234.567', 'KWD', 'de', 1234567],
  ])('weighs %s by its currency %s and locale %s', (text, currency, locale, expected) => {
    expect(parseTypedAmount(text, currency, locale)).toBe(expected);
  });

  it('refuses huge and deeply nested text', () => {
    for (const text of ['9'.repeat(400), '('.repeat(400), '1+'.repeat(1e6) + '1', '9*'.repeat(199) + '9']) {
      expect(parseTypedAmount(text, 'EUR', 'en')).toBeNull();
    }
  });

  it('gives null or a whole amount within the limit for any text', () => {
    const keys = fc.string({ unit: fc.constantFrom(..."001259.,' +-*/()€") });
    fc.assert(
      fc.property(
        fc.oneof(keys, fc.string({ unit: 'binary' })),
        currencies,
        locales,
        (text, currency, locale) => {
          const amount = parseTypedAmount(text, currency, locale) ?? 0;
          return Number.isInteger(amount) && Math.abs(amount) <= 1e12 && !Object.is(amount, -0);
        },
      ),
      { ...SEEDED, numRuns: 20_000 },
    );
  });

  it('reads back a prefilled amount, and one as the locale prints it', () => {
    fc.assert(
      fc.property(amounts, currencies, locales, (amount, currency, locale) => {
        const printed = new Intl.NumberFormat(locale, {
          minimumFractionDigits: minorDigits(currency),
        }).format(toDecimalText(amount, currency));
        expect(parseTypedAmount(printed, currency, locale)).toBe(amount);
        expect(parseTypedAmount(toTypedAmount(amount, currency, locale), currency, locale)).toBe(amount);
      }),
      SEEDED,
    );
  });
});

describe('parseTypedDecimal', () => {
  it.each([
    ['0,0062', 'en', '0.0062'],
    ['0.0062', 'de', '0.0062'],
    ['0,125', 'en', '0.125'],
    ['.5', 'en', '0.5'],
    ['050', 'en', '50'],
    ['27,777.78', 'de', '27777.78'],
    ['33.333', 'en', '33.333'],
    ['33,333', 'de', '33.333'],
    ['1.085', 'de', null],
    ['25,000', 'en', null],
    ['-1', 'en', null],
    ['1e3', 'en', null],
    ['', 'en', null],
  ])('reads "%s" in %s as %s', (text, locale, expected) => {
    expect(parseTypedDecimal(text, locale)).toBe(expected);
  });

  it('reads back a prefilled decimal', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(0|[1-9]\d{0,5})(\.\d{1,6})?$/), locales, (decimal, locale) => {
        expect(parseTypedDecimal(toTypedDecimal(decimal, locale), locale)).toBe(Decimal(decimal).toString());
      }),
      SEEDED,
    );
  });
});

it('refuses a rate that may be in thousands', () => {
  expect(
    ['27.000', '27.150', '1.500', '1.080', '27.125'].map((text) => parseTypedDecimal(text, 'en')),
  ).toEqual([null, null, null, '1.080', '27.125']);
});

it.each([
  ['10.000', 'KWD', 'JPY', 10],
  ['10.125', 'KWD', 'JPY', null],
  ['30.00', 'EUR', 'JPY', 30],
  ['100.50', 'EUR', 'JPY', null],
  ['250.000', 'EUR', 'VND', 250_000],
  ['250.000', 'VND', 'KWD', 250_000_000],
])('keeps %s when its currency changes from %s to %s', (text, from, to, amountMinor) => {
  expect(parseTypedAmount(retypeAmount(text, from, to, 'en'), to, 'en')).toBe(amountMinor);
});
