import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { plusDays } from '../dates';
import { computedId } from '../ids';
import { nextOccurrence, occurrencesBetween, splitSchedule } from '.';

const SEEDED = { seed: 1, numRuns: 200 };
const rule = (frequency, startDate, more = {}) => ({
  seriesId: 'rent',
  frequency,
  startDate,
  endDate: null,
  dayOfMonth: null,
  ...more,
});
const until = (schedule, to) => (schedule ? occurrencesBetween(schedule, '1970-01-01', to) : []);
const datesUntil = (schedule, to) => until(schedule, to).map((occurrence) => occurrence.date);

const HORIZON = '2029-06-01';
const anyDay = fc.integer({ min: 0, max: 800 }).map((days) => plusDays('2027-01-25', days));
const anySchedule = fc.record({
  seriesId: fc.constant('rent'),
  frequency: fc.constantFrom('weekly', 'monthly', 'yearly'),
  startDate: anyDay,
  endDate: fc.option(anyDay, { freq: 2 }),
  dayOfMonth: fc.constantFrom(null, 1, 15, 29, 31),
});

afterEach(() => vi.unstubAllEnvs());

describe('occurrences', () => {
  it('runs monthly from 31 January on 28 February, 31 March and 30 April', () => {
    expect(datesUntil(rule('monthly', '2026-01-31'), '2026-04-30')).toEqual([
      '2026-01-31',
      '2026-02-28',
      '2026-03-31',
      '2026-04-30',
    ]);
  });

  it('runs yearly from 29 February on the 28th until the next leap year', () => {
    expect(datesUntil(rule('yearly', '2024-02-29'), '2028-12-31').slice(-2)).toEqual([
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])(
    'keeps its weekday across clock changes in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      const dates = datesUntil(rule('weekly', '2026-01-04'), '2026-12-31');
      expect(dates.map((date) => new Date(date).getUTCDay())).toEqual(Array(52).fill(0));
    },
  );

  it('stays within its start and end, both included', () => {
    const schedule = rule('monthly', '2026-01-20', { dayOfMonth: 5, endDate: '2026-03-05' });
    expect(datesUntil(schedule, '9999-12-31')).toEqual(['2026-02-05', '2026-03-05']);
    expect(nextOccurrence(schedule, '2026-03-06')).toBeNull();
    expect(nextOccurrence(rule('weekly', '2026-01-20'), '9999-12-31')).toBeNull();
  });

  it.each([
    ['weekly', '2027-01-01', '2026-12-28'],
    ['monthly', '2027-01-02', '2027-01'],
    ['yearly', '2027-01-02', '2027'],
  ])('names a %s occurrence by its series and period', (frequency, date, period) => {
    expect(nextOccurrence(rule(frequency, '1970-01-02'), '2026-12-30')).toEqual({
      date,
      period,
      id: computedId('rent', period),
    });
  });

  it('finds from any day what a walk from the start finds, each with its own id', () => {
    fc.assert(
      fc.property(anySchedule, anyDay, (schedule, from) => {
        const all = until(schedule, HORIZON);
        expect(occurrencesBetween(schedule, from, HORIZON)).toEqual(all.filter(({ date }) => date >= from));
        expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
      }),
      SEEDED,
    );
  });
});

describe('splitSchedule', () => {
  it('still runs on 31 March after a split at 28 February', () => {
    const { past, future } = splitSchedule(rule('monthly', '2026-01-31'), '2026-02-28');
    expect(past.endDate).toBe('2026-02-27');
    expect(datesUntil(future, '2026-04-01')).toEqual(['2026-02-28', '2026-03-31']);
  });

  it("keeps a month's id when its day changes", () => {
    const schedule = rule('monthly', '2026-01-15');
    const moved = { ...splitSchedule(schedule, '2026-03-15').future, startDate: '2026-03-20' };
    expect(nextOccurrence(moved, '2026-03-01')).toEqual({
      ...nextOccurrence(schedule, '2026-03-01'),
      date: '2026-03-20',
    });
  });

  it('has no past at the first occurrence, and no future after the last', () => {
    const schedule = rule('weekly', '2026-01-15', { endDate: '2026-02-01' });
    expect(splitSchedule(schedule, '2026-01-15')).toEqual({ past: null, future: schedule });
    expect(splitSchedule(schedule, '2026-06-01')).toEqual({ past: schedule, future: null });
  });

  it('neither adds, drops nor moves an occurrence', () => {
    fc.assert(
      fc.property(anySchedule, anyDay, (schedule, fromDay) => {
        const { past, future } = splitSchedule(schedule, fromDay);
        expect(until(past, HORIZON)).toEqual(until(schedule, plusDays(fromDay, -1)));
        expect(until(future, HORIZON)).toEqual(occurrencesBetween(schedule, fromDay, HORIZON));
      }),
      SEEDED,
    );
  });
});
