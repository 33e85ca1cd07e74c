import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

/** The day that the device's own calendar shows at that moment. */
export const dayOf = (moment: Date | number): Day => formatISO(moment, { representation: 'date' });

/** Local midnight of the day, for pickers, formatting and reminders. */
export const startOf = (day: Day): Date => parseISO(day);

export const today = (): Day => dayOf(Date.now());

export const plusDays = (day: Day, days: number): Day => dayOf(addDays(startOf(day), days));

/** A day past the end of the target month becomes its last: 31 January plus one is 28 February. */
export const plusMonths = (day: Day, months: number): Day => dayOf(addMonths(startOf(day), months));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(startOf(to), startOf(from));
