import { plusDays, plusMonths, type Day } from '../dates';

export interface BudgetMonth {
  /** `YYYY-MM` of its first day. */
  key: string;
  from: Day;
  to: Day;
}

const monthFrom = (from: Day): BudgetMonth => ({
  key: from.slice(0, 7),
  from,
  to: plusDays(plusMonths(from, 1), -1),
});

/** The budget month that a day lies in. */
export function monthOf(day: Day, monthStartDay: number): BudgetMonth {
  const start = `${day.slice(0, 8)}${String(monthStartDay).padStart(2, '0')}`;
  return monthFrom(start <= day ? start : plusMonths(start, -1));
}

export const stepMonth = ({ from }: BudgetMonth, months: number): BudgetMonth =>
  monthFrom(plusMonths(from, months));

const numberOf = ({ key }: BudgetMonth): number => Number(key.slice(0, 4)) * 12 + Number(key.slice(5));

export const monthsBetween = (from: BudgetMonth, to: BudgetMonth): number => numberOf(to) - numberOf(from);
