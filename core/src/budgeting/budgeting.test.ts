import { describe, expect, it } from 'vitest';
import {
  convertAll,
  destinationOn,
  FALLBACK_IDS,
  monthlySuggestion,
  monthOf,
  plannedBetween,
  recogniseCharges,
  reroute,
  resolveCategory,
  STARTING_IDS,
  stepMonth,
  valuationOf,
  valueOf,
  withStartingCategories,
  type Category,
  type Charge,
  type Rule,
} from '.';

describe('a budget month', () => {
  it.each([
    ['2027-01-26', 25, '2027-01-25', '2027-02-24'],
    ['2027-01-25', 25, '2027-01-25', '2027-02-24'],
    ['2027-01-24', 25, '2026-12-25', '2027-01-24'],
    ['2028-02-29', 1, '2028-02-01', '2028-02-29'],
    ['2027-03-01', 28, '2027-02-28', '2027-03-27'],
  ])('around %s, starting on day %i, runs from %s to %s', (day, startDay, from, to) => {
    expect(monthOf(day, startDay)).toMatchObject({ from, to });
  });

  it('steps across a year', () => {
    expect(stepMonth(monthOf('2027-01-26', 25), -2)).toEqual({
      key: '2026-11',
      from: '2026-11-25',
      to: '2026-12-24',
    });
  });
});

describe("a pot's suggestion, on 10 January", () => {
  it.each([
    [60_000, 0, '2027-07-10', 1, 10_000],
    [10_000, 0, '2027-04-01', 1, 3_334],
    [10_000, 0, '2027-03-31', 1, 5_000],
    [10_000, 0, '2027-02-25', 25, 5_000],
    [10_000, 0, '2027-03-09', 10, 10_000],
    [10_000, 4_000, '2026-06-01', 1, 6_000],
    [10_000, 12_000, '2027-07-10', 1, 0],
    [10_000, 0, null, 1, null],
  ])(
    'for %i with %i saved, due %s, months from day %i, is %s',
    (targetMinor, savedMinor, dueDate, startDay, expected) => {
      expect(monthlySuggestion({ targetMinor, savedMinor, dueDate }, '2027-01-10', startDay)).toBe(expected);
    },
  );
});

describe('an amount in another currency', () => {
  const changes = [
    { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.25' },
    { fromCurrency: 'USD', toCurrency: 'JPY', rate: '150' },
  ];

  it('follows every change of currency, in both directions', () => {
    expect(valueOf({ amountMinor: -1000, currency: 'EUR' }, valuationOf('JPY', changes))).toBe(-1875);
    expect(valueOf({ amountMinor: -1875, currency: 'JPY' }, valuationOf('EUR', changes))).toBe(-1000);
  });

  it('has no value without a rate', () => {
    expect(valueOf({ amountMinor: -1000, currency: 'CHF' }, valuationOf('EUR', changes))).toBeNull();
  });

  it('needs a rate when the published one would take it past the limit', async () => {
    const huge = { amountMinor: -(10 ** 12), currency: 'EUR', date: '2027-01-01' };
    expect(await convertAll([huge], 'VND', async () => [{ rate: '27000', estimated: false }])).toMatchObject([
      { rateKind: 'missing' },
    ]);
  });
});

it('files two categories that were moved into each other under the fallback', () => {
  const starting = withStartingCategories('budget', []);
  const moved = (id: string, movedTo: string) =>
    ({ ...starting.get(id), deleted: true, movedTo }) as Category;
  const { gifts, health } = STARTING_IDS;
  const categories = withStartingCategories('budget', [moved(gifts, health), moved(health, gifts)]);
  expect(resolveCategory(categories, gifts)?.id).toBe(FALLBACK_IDS.spend);
});

it("sends each day's shares where its step of the route says", () => {
  const routeSteps = reroute(
    [
      { from: '2027-02-01', budgetId: 'home' },
      { from: '2027-09-01', budgetId: 'home' },
    ],
    { from: '2027-03-01', budgetId: null },
  );
  const on = (day: string, households = ['home']) =>
    destinationOn(day, { userId: 'me', routeSteps, householdIds: new Set(households) });
  expect([on('2027-01-31'), on('2027-02-01'), on('2027-10-01'), on('2027-02-01', [])]).toEqual([
    'me',
    'home',
    null,
    'me',
  ]);
});

const terms = {
  description: 'Rent',
  amountMinor: -90_000,
  currency: 'EUR',
  categoryId: null,
  isTransfer: false,
  payerId: null,
};
const ruleOf = (details: Partial<Rule>) =>
  ({
    ...terms,
    id: 'a',
    seriesId: 'series',
    frequency: 'monthly',
    startDate: '2027-01-15',
    endDate: null,
    dayOfMonth: null,
    createdAt: Date.UTC(2027, 0, 1),
    updatedAt: 1,
    ...details,
  }) as Rule;
const planOf = (...rules: Partial<Rule>[]) => ({ rules: rules.map(ruleOf), overrides: [], entries: [] });

describe('a series', () => {
  it('from 31 January runs on the last day of shorter months', () => {
    const items = plannedBetween(planOf({ startDate: '2027-01-31' }), '2027-02-01', '2027-04-30');
    expect(items.map(({ date }) => date)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('runs once a period after two people both changed "this and future"', () => {
    const plan = planOf(
      { endDate: '2027-03-14' },
      { id: 'b', startDate: '2027-02-15', amountMinor: -2 },
      { id: 'c', startDate: '2027-03-15', amountMinor: -3 },
    );
    expect(plannedBetween(plan, '2027-01-01', '2027-04-30').map((item) => item.amountMinor)).toEqual([
      -90_000, -2, -3, -3,
    ]);
  });
});

describe('a charge', () => {
  const recognise = (rule: Partial<Rule>, ...charges: Partial<Charge>[]) =>
    recogniseCharges(
      planOf(rule),
      charges.map((charge) => ({ ...ruleOf(rule), date: '2027-01-15', ...charge })),
    );

  it.each<[Partial<Charge>, boolean]>([
    [{ date: '2027-01-08' }, true],
    [{ date: '2027-01-22' }, true],
    [{ date: '2027-01-23' }, false],
    [{ description: 'SEPA RENT/JAN 4711', amountMinor: -92_000 }, true],
    [{ description: 'Parent evening' }, false],
    [{ description: 'Bike rent', amountMinor: -1_500 }, false],
    [{ description: '' }, false],
    [{ amountMinor: 90_000 }, false],
  ])('%o takes the place of the rent on 15 January: %s', (charge, expected) => {
    expect(Boolean(recognise({}, charge)[0]?.occurrenceId)).toBe(expected);
  });

  it('needs the exact amount where only some of the words agree', () => {
    const [rule, description] = [
      { description: 'Tunely Premium', amountMinor: -999 },
      'TUNELY P1234 STOCKHOLM',
    ];
    expect(recognise(rule, { description })[0]?.occurrenceId).not.toBeNull();
    expect(recognise(rule, { description, amountMinor: -1000 })[0]?.occurrenceId).toBeNull();
  });

  it('reaches three days for a weekly item', () => {
    const once = { frequency: 'weekly', endDate: '2027-01-15' } as const;
    expect(recognise(once, { date: '2027-01-18' })[0]?.occurrenceId).not.toBeNull();
    expect(recognise(once, { date: '2027-01-19' })[0]?.occurrenceId).toBeNull();
  });

  it('leaves an occurrence to the closer of two', () => {
    expect(
      recognise({}, { date: '2027-01-10' }, { date: '2027-01-16' }).map((found) =>
        Boolean(found.occurrenceId),
      ),
    ).toEqual([false, true]);
  });

  it('is a rise only where the price first went up, in whatever order a file lists them', () => {
    const found = recognise(
      { description: 'Streamy', amountMinor: -999, isSubscription: true },
      { date: '2027-03-15', amountMinor: -1199 },
      { date: '2027-02-15', amountMinor: -1199, description: 'STREAMY.COM 0800' },
      { date: '2027-01-15' },
      { date: '2025-06-15', amountMinor: -1499 },
    );
    expect(found.map((charge) => charge.risenFromMinor)).toEqual([null, -999, null, null]);
  });
});
