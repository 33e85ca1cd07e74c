import { plusDays, type Day } from '../dates';
import { nextOccurrence } from './occurrences';
import { intendedDay, type Schedule } from './schedule';

function partBefore<Rule extends Schedule>(rule: Rule, day: Day): Rule | null {
  const past = rule.endDate !== null && rule.endDate < day ? rule : { ...rule, endDate: plusDays(day, -1) };
  return nextOccurrence(past, past.startDate) ? past : null;
}

function partFrom<Rule extends Schedule>(rule: Rule, day: Day): Rule | null {
  const next = nextOccurrence(rule, day);
  if (!next) return null;
  // The day is spelled out only where a short month hides it, so that otherwise moving the start moves the day.
  const future = { ...rule, startDate: next.date, dayOfMonth: null };
  const keepsItsDay = rule.frequency === 'weekly' || intendedDay(future) === intendedDay(rule);
  return keepsItsDay ? future : { ...future, dayOfMonth: intendedDay(rule) };
}

/**
 * For "this and future": two rules of the same series that together run exactly as the one did. `past` ends the
 * day before `fromDay`, and `future` starts at its own first occurrence. A part with no occurrence is null.
 */
export function splitSchedule<Rule extends Schedule>(
  schedule: Rule,
  fromDay: Day,
): { past: Rule | null; future: Rule | null } {
  return { past: partBefore(schedule, fromDay), future: partFrom(schedule, fromDay) };
}
