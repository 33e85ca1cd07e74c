import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { dayOf, daysBetween, plusDays, plusMonths, startOf, type Day } from '../dates';
import type { Frequency } from '../tables/fields';

export interface Schedule {
  seriesId: string;
  frequency: Frequency;
  startDate: Day;
  endDate: Day | null;
  /** The intended day, which a short month may lack. Null means the start date's own. Weekly rules ignore it. */
  dayOfMonth: number | null;
  /** How many periods after its own each occurrence falls, as March's rent does once it is due on 2 April. */
  periodsLate?: number;
}

/** How a frequency divides the calendar into periods, each of which holds one occurrence. */
interface Cadence {
  /** Roughly how long a period is. */
  days: number;
  /** How many periods after the start a day lies. No earlier period has its occurrence on or after that day. */
  indexAt(schedule: Schedule, day: Day): number;
  dateAt(schedule: Schedule, index: number): Day;
  periodOf(date: Day): string;
}

const yearOf = (day: Day): number => Number(day.slice(0, 4));
const monthsIntoYear = (day: Day): number => Number(day.slice(5, 7)) - 1;
const monthNumber = (day: Day): number => yearOf(day) * 12 + monthsIntoYear(day);

export const intendedDay = ({ dayOfMonth, startDate }: Schedule): number =>
  dayOfMonth ?? Number(startDate.slice(8));

function monthsAfterStart(schedule: Schedule, months: number): Day {
  // Counted from January, which has every day of the month.
  const inJanuary = `${yearOf(schedule.startDate)}-01-${String(intendedDay(schedule)).padStart(2, '0')}`;
  return plusMonths(inJanuary, monthsIntoYear(schedule.startDate) + months);
}

export const CADENCES: Record<Frequency, Cadence> = {
  weekly: {
    days: 7,
    indexAt: ({ startDate }, day) => Math.floor(daysBetween(startDate, day) / 7),
    dateAt: ({ startDate }, index) => plusDays(startDate, index * 7),
    periodOf: (date) => dayOf(startOfISOWeek(startOf(date))),
  },
  monthly: {
    days: 30,
    indexAt: ({ startDate }, day) => monthNumber(day) - monthNumber(startDate),
    dateAt: monthsAfterStart,
    periodOf: (date) => date.slice(0, 7),
  },
  yearly: {
    days: 365,
    indexAt: ({ startDate }, day) => yearOf(day) - yearOf(startDate),
    dateAt: (schedule, index) => monthsAfterStart(schedule, index * 12),
    periodOf: (date) => date.slice(0, 4),
  },
};
