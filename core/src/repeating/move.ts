import { daysBetween, type Day } from '../dates';
import { nextOccurrence, type Occurrence } from './occurrences';
import { CADENCES, type Schedule } from './schedule';

/**
 * The schedule from an occurrence's new date on. Moved by up to half a period, it and all later ones keep their ids,
 * even across the period's edge. Moved further, they are the occurrences of the periods that they fall in.
 */
export function moveSchedule(schedule: Schedule, from: Pick<Occurrence, 'id' | 'date'>, to: Day): Schedule {
  const moved = { ...schedule, startDate: to, dayOfMonth: null };
  if (Math.abs(daysBetween(from.date, to)) > CADENCES[schedule.frequency].days / 2) return moved;
  const acrossEdge = [-1, 1].map((step) => ({ ...moved, periodsLate: (moved.periodsLate ?? 0) + step }));
  return (
    acrossEdge.find((candidate) => nextOccurrence({ ...candidate, endDate: null }, to)?.id === from.id) ??
    moved
  );
}
