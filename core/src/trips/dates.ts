import { daysBetween, plusDays, type Day } from '../dates';
import type { Content } from '../tables';

/** Only a group of the type `trip` is one, whatever dates it kept from an earlier type. */
export type Trip = Pick<Content<'groups'>, 'type' | 'startDate' | 'endDate'>;

/** Each is due `offset` days from one of the trip's dates, and stays news for `days` days. */
const REMINDERS = [
  { kind: 'soon', from: 'startDate', offset: -3, days: 2 },
  { kind: 'tomorrow', from: 'startDate', offset: -1, days: 1 },
  { kind: 'lastCall', from: 'endDate', offset: 1, days: 1 },
  { kind: 'summary', from: 'endDate', offset: 2, days: 14 },
] as const;

export interface TripReminder {
  kind: (typeof REMINDERS)[number]['kind'];
  day: Day;
  lastDay: Day;
}

export function remindersOf(trip: Trip): TripReminder[] {
  if (trip.type !== 'trip') return [];
  return REMINDERS.flatMap(({ kind, from, offset, days }) => {
    const date = trip[from];
    return date ? { kind, day: plusDays(date, offset), lastDay: plusDays(date, offset + days - 1) } : [];
  });
}

export const reminderOn = (today: Day, trip: Trip): TripReminder | undefined =>
  remindersOf(trip).find(({ day, lastDay }) => day <= today && today <= lastDay);

/** The first day on which the summary is available. */
export const summaryDayOf = (trip: Trip): Day | undefined =>
  remindersOf(trip).find(({ kind }) => kind === 'summary')?.day;

/** Counts the first day and the last. */
export const lengthOf = ({ startDate, endDate }: Trip): number | undefined =>
  startDate && endDate ? daysBetween(startDate, endDate) + 1 : undefined;

export type TripStage =
  | { kind: 'ahead'; daysLeft: number }
  | { kind: 'underWay'; day: number; length: number }
  | { kind: 'lastCall' | 'summary' };

export function stageOn(today: Day, trip: Trip): TripStage | undefined {
  const { type, startDate, endDate } = trip;
  if (type !== 'trip') return undefined;
  const summaryDay = summaryDayOf(trip);
  if (summaryDay && today >= summaryDay) return { kind: 'summary' };
  if (endDate && today > endDate) return { kind: 'lastCall' };
  if (!startDate) return undefined;
  if (today < startDate) return { kind: 'ahead', daysLeft: daysBetween(today, startDate) };
  const length = lengthOf(trip);
  return length ? { kind: 'underWay', day: daysBetween(startDate, today) + 1, length } : undefined;
}
