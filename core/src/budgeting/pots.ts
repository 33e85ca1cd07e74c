import type { Day } from '../dates';
import { Decimal } from '../money';
import { monthOf, monthsBetween } from './months';

interface Saving {
  targetMinor: number;
  savedMinor: number;
  dueDate: Day | null;
}

/** What to set aside at each start of a budget month until the due date. Null without one. */
export function monthlySuggestion(
  { targetMinor, savedMinor, dueDate }: Saving,
  today: Day,
  monthStartDay: number,
): number | null {
  if (!dueDate) return null;
  const months = Math.max(1, monthsBetween(monthOf(today, monthStartDay), monthOf(dueDate, monthStartDay)));
  return Number(
    Decimal(Math.max(0, targetMinor - savedMinor))
      .div(months)
      .round(0, Decimal.roundUp),
  );
}
