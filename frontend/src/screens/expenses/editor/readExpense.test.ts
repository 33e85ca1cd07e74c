import { repriced, Suggestions } from '@fairpenny/core/expenses';
import { Decimal } from '@fairpenny/core/money';
import { addsUp, SPLIT_MODES } from '@fairpenny/core/splitting';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readExpense } from './readExpense';
import { withRestShared } from './readParts';
import { readTypedRate, toTypedRate } from './typedRate';
import { blankValues, copiedValues, peopleFor, valuesOf } from './values';

const DAY = '2026-08-01';
const YEN = { rate: '0.0062', date: DAY, estimated: false };

const groupOf = (movedOut?, defaultSplit = null) => ({
  currency: 'EUR',
  defaultSplit,
  me: { id: 'a' },
  members: ['a', 'b', 'c'].map((id) => ({ id, active: id !== movedOut })),
});
const CONTEXT = {
  groupCurrency: 'EUR',
  memberIds: ['a', 'b', 'c'],
  locale: 'en',
  dayRate: null,
  lastTypedRate: null,
  suggestions: new Suggestions([], {}),
};
const BLANK = { ...blankValues(groupOf(), 'EUR', DAY, 'en'), description: 'Dinner' };

const read = (values, context?) => readExpense({ ...BLANK, ...values }, { ...CONTEXT, ...context });
const edited = (original, changes, context?) =>
  read({ ...valuesOf(original, context?.locale ?? 'en'), ...changes }, { original, ...context }).expense;
const split = (splitMode, a, b, c) => ({ splitMode, parts: { [splitMode]: { a, b, c } } });
const sharesOf = (expense) => expense.shares.map((share) => share.amountMinor);

describe('splitting', () => {
  it("validates in the expense's currency, and divides the converted total", () => {
    const values = { amount: '1000', currency: 'JPY', paidBy: { c: '667', a: '333' } };
    expect(read({ ...values, ...split('exact', '500', '499') }, { dayRate: YEN })).toMatchObject({
      expense: null,
      split: { problem: { kind: 'exactOff', leftMinor: 1 } },
    });
    const { expense } = read(values, { dayRate: YEN });
    expect(sharesOf(expense)).toEqual([207, 207, 206]);
    expect(expense.payers.map((payer) => payer.groupAmountMinor)).toEqual([207, 413]);
  });

  it('gives the leftover cent by the order of the group, not of the ticks', () => {
    expect(read({ amount: '0.03', parts: { equal: { c: '1', b: '1' } } }).expense.shares).toMatchObject([
      { memberId: 'b', amountMinor: 2 },
      { memberId: 'c', amountMinor: 1 },
    ]);
  });

  it.each([
    [split('percent', '50', '40'), 'percentOff'],
    [split('shares', '1', '0'), 'shareNotPositive'],
    [split('shares', '1', '0.00001'), 'unreadable'],
    [split('exact', '40', '-10'), 'unreadable'],
    [split('equal', ''), 'nobody'],
    [{ paidBy: { a: '10', b: '19.99' } }, 'exactOff'],
    [{ paidBy: { a: '30', b: 'ten' } }, 'unreadable'],
  ])('gives no expense for %j', (values, kind) => {
    const reading = read({ amount: '30', ...values });
    expect([reading.expense, (reading.split.problem ?? reading.payers.problem).kind]).toEqual([null, kind]);
  });

  it('leaves someone who has moved out off the default split and off a copy, but on the original', () => {
    const { expense } = read({ amount: '80', paidBy: 'c', ...split('percent', '50', '30', '20') });
    const group = groupOf('c', expense);
    for (const values of [blankValues(group, 'EUR', DAY, 'en'), copiedValues(group, expense, DAY, 'en')]) {
      expect(sharesOf(read({ ...values, amount: '80' }).expense)).toEqual([5000, 3000]);
      expect(peopleFor(group, values)).toHaveLength(2);
    }
    expect(peopleFor(group, valuesOf(expense, 'en'))).toHaveLength(3);
  });
});

describe('rates', () => {
  const dong = { amount: '2.500.000', currency: 'VND' };

  it('asks for one where there is none, offers the last one typed, and never takes 1:1', () => {
    expect(read(dong)).toMatchObject({ expense: null, rateMode: 'typed', typedRate: { text: '' } });
    expect(read(dong, { lastTypedRate: '0.000036' }).expense).toMatchObject({
      groupAmountMinor: 9000,
      rateKind: 'typed',
    });
    expect(read(dong, { lastTypedRate: '0.000036', dayRate: undefined }).expense).toBeNull();
  });

  it('looks up a new one only for a new date or currency', () => {
    const { expense } = read({ amount: '10000', currency: 'JPY' }, { dayRate: { ...YEN, estimated: true } });
    const newer = { dayRate: { ...YEN, rate: '0.007' } };
    expect(edited(expense, { amount: '20000' }, newer)).toMatchObject({
      rate: '0.0062',
      rateKind: 'estimated',
    });
    expect(edited(expense, { date: '2026-08-02' }, newer).rate).toBe('0.007');
    expect(edited(expense, { currency: 'KRW' }, newer).rate).toBe('0.007');
  });

  it.each([
    { rateMode: 'typed', rate: { text: '25000', inverted: true } },
    { rateMode: 'charged', charged: '100' },
  ])('keeps what was $rateMode through a new date', (conversion) => {
    const { expense } = read({ ...dong, ...conversion });
    expect(edited(expense, { date: '2026-08-02' }, { dayRate: YEN }).groupAmountMinor).toBe(10_000);
  });

  it('gives no expense whose converted amount is past the limit', () => {
    const rate = { text: '27000000', inverted: false };
    expect(read({ ...dong, rateMode: 'typed', rate })).toMatchObject({
      expense: null,
      groupAmountMinor: null,
    });
  });

  it('shows a typed rate the way round in which it was typed, and reads it back exactly', () => {
    for (const typed of [
      { text: '27350,5', inverted: true },
      { text: '0,0062', inverted: false },
    ])
      expect(toTypedRate(readTypedRate(typed, 'de'), 'de')).toEqual(typed);

    const digits = fc.integer({ min: 1, max: 99_999 });
    fc.assert(
      fc.property(digits, fc.integer({ min: -9, max: 2 }), fc.boolean(), (whole, exponent, inverted) => {
        const rate = readTypedRate({ text: Decimal(`${whole}e${exponent}`).toString(), inverted }, 'en');
        expect(readTypedRate(toTypedRate(rate, 'de'), 'de')).toBe(rate);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('editing', () => {
  it('keeps a refund a refund', () => {
    const { expense } = read({ amount: '10', refund: true });
    expect(sharesOf(edited(expense, { amount: '20' }))).toEqual([-667, -667, -666]);
  });

  it('moves no cent for a new title, category or member, in whatever order the people were stored', () => {
    const entries = fc.record({
      amount: fc.integer({ min: 10, max: 9_999_999 }).map(String),
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
      refund: fc.boolean(),
      rateMode: fc.constantFrom('day', 'typed', 'charged'),
      rate: fc.record({ text: fc.constant('163'), inverted: fc.boolean() }),
      charged: fc.constant('77'),
      splitMode: fc.constantFrom(...SPLIT_MODES),
    });
    fc.assert(
      fc.property(entries, fc.constantFrom('en', 'de', 'fr'), (entry, locale) => {
        const context = { ...CONTEXT, locale, dayRate: YEN };
        const texts = entry.splitMode === 'equal' || entry.splitMode === 'shares' ? BLANK.parts.equal : {};
        const begun = read({ ...entry, parts: { [entry.splitMode]: texts }, paidBy: {} }, context);
        const completed = ({ problem }) => withRestShared({}, problem, entry.currency, context) ?? texts;
        const { expense } = read(
          { ...entry, parts: { [entry.splitMode]: completed(begun.split) }, paidBy: completed(begun.payers) },
          context,
        );
        const stored = repriced({ ...expense, shares: expense.shares.reverse() }, expense);
        expect(addsUp(stored)).toBe(true);

        const changes = { description: 'Lunch', categoryId: 'gifts' };
        const later = { locale, memberIds: ['a', 'b', 'c', 'd'], dayRate: { ...YEN, rate: '2' } };
        expect(edited(stored, changes, later)).toEqual({ ...stored, ...changes });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
