import type { Day } from '../dates';
import { computedId } from '../ids';
import { CADENCES, type Schedule } from './schedule';

/** No row can hold a later day. */
const LAST_DAY = '2199-12-31';

export interface Occurrence {
  date: Day;
  /** Its week as that Monday's `YYYY-MM-DD`, its month as `YYYY-MM`, or its year as `YYYY`. */
  period: string;
  /** The same on every device, and for every rule of the series, whichever day of the period it falls on. */
  id: string;
}

function* occurrences(schedule: Schedule, from: Day, to: Day): Generator<Occurrence, undefined> {
  const { indexAt, dateAt, periodOf } = CADENCES[schedule.frequency];
  const end = schedule.endDate ?? LAST_DAY;
  const first = from > schedule.startDate ? from : schedule.startDate;
  const last = to < end ? to : end;
  if (first > last) return;

  for (let index = indexAt(schedule, first); ; index++) {
    const date = dateAt(schedule, index);
    if (date > last) return;
    if (date < first) continue;
    const period = periodOf(schedule.periodsLate ? dateAt(schedule, index - schedule.periodsLate) : date);
    yield { date, period, id: computedId(schedule.seriesId, period) };
  }
}

/** Oldest first, with both ends included. */
export function occurrencesBetween(schedule: Schedule, from: Day, to: Day): Occurrence[] {
  return [...occurrences(schedule, from, to)];
}

/** Null once the schedule has ended. */
export function nextOccurrence(schedule: Schedule, onOrAfter: Day): Occurrence | null {
  return occurrences(schedule, onOrAfter, LAST_DAY).next().value ?? null;
}
