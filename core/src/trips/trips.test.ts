import { describe, expect, it } from 'vitest';
import { reminderOn, remindersOf, stageOn, summarize } from '.';

const trip = { type: 'trip', startDate: '2027-03-02', endDate: '2027-03-30' } as const;

describe('a trip', () => {
  it('reminds 3 days and 1 day before, calls 1 day after, and sums up 2 days after', () => {
    expect(remindersOf(trip).map(({ kind, day }) => [kind, day])).toEqual([
      ['soon', '2027-02-27'],
      ['tomorrow', '2027-03-01'],
      ['lastCall', '2027-03-31'],
      ['summary', '2027-04-01'],
    ]);
  });

  it('has only the reminders of the dates that it has', () => {
    expect(remindersOf({ ...trip, endDate: null }).map(({ kind }) => kind)).toEqual(['soon', 'tomorrow']);
    expect(remindersOf({ ...trip, startDate: null }).map(({ kind }) => kind)).toEqual([
      'lastCall',
      'summary',
    ]);
  });

  it('is none once the group has another type', () => {
    expect(remindersOf({ ...trip, type: 'event' })).toEqual([]);
    expect(stageOn('2027-03-05', { ...trip, type: 'event' })).toBeUndefined();
  });

  it.each([
    ['2027-02-26', undefined, { kind: 'ahead', daysLeft: 4 }],
    ['2027-02-27', 'soon', { kind: 'ahead', daysLeft: 3 }],
    ['2027-02-28', 'soon', { kind: 'ahead', daysLeft: 2 }],
    ['2027-03-01', 'tomorrow', { kind: 'ahead', daysLeft: 1 }],
    ['2027-03-02', undefined, { kind: 'underWay', day: 1, length: 29 }],
    ['2027-03-30', undefined, { kind: 'underWay', day: 29, length: 29 }],
    ['2027-03-31', 'lastCall', { kind: 'lastCall' }],
    ['2027-04-01', 'summary', { kind: 'summary' }],
    ['2027-04-15', undefined, { kind: 'summary' }],
  ])('on %s shows the reminder %s', (today, kind, stage) => {
    expect(reminderOn(today, trip)?.kind).toBe(kind);
    expect(stageOn(today, trip)).toEqual(stage);
  });
});

describe('the summary', () => {
  const totals = [
    { memberId: 'a', paidMinor: 1001, shareMinor: 300, sentMinor: 0, receivedMinor: 701 },
    { memberId: 'b', paidMinor: 0, shareMinor: 701, sentMinor: 701, receivedMinor: 0 },
    { memberId: 'c', paidMinor: 0, shareMinor: 0, sentMinor: 0, receivedMinor: 0 },
  ];

  it('gives actual shares, leaves repayments out and rounds half a cent up', () => {
    expect(summarize({ ...trip, endDate: '2027-03-03' }, totals)).toEqual({
      totalMinor: 1001,
      perDayMinor: 501,
      shares: [
        { memberId: 'b', shareMinor: 701 },
        { memberId: 'a', shareMinor: 300 },
      ],
    });
  });

  it('counts a day trip as one day, and gives no daily amount without a start', () => {
    expect(summarize({ ...trip, endDate: trip.startDate }, totals).perDayMinor).toBe(1001);
    expect(summarize({ ...trip, startDate: null }, totals).perDayMinor).toBeUndefined();
  });
});
