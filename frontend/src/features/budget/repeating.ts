import {
  lastChargeOf,
  plannedBetween,
  seriesOf,
  type PlannedItem,
  type Rule,
} from '@fairpenny/core/budgeting';
import { compareText } from '@fairpenny/core/collections';
import { plusMonths, type Day } from '@fairpenny/core/dates';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import { readPlan } from './posting';

const MONTHS_AHEAD = { weekly: 3, monthly: 12, yearly: 48 };

/** One repeating item, through all of its "this and future" changes. */
export interface Series {
  id: string;
  /** The rule of the next occurrence, or else the last one. */
  rule: Rule;
  /** From today on, skipped ones included. One that is paid has the amount that was paid. */
  upcoming: PlannedItem[];
  next: PlannedItem | undefined;
  endDate: Day | null;
  lastCharge: Row<'transactions'> | undefined;
}

/** The soonest first, and those that have ended last. */
export async function readSeries(db: Db, budgetId: string, today: Day): Promise<Series[]> {
  const plan = await readPlan(db, budgetId);
  const all = seriesOf(plan.rules).map((rules) => {
    const last = rules.at(-1) as Rule;
    const until = plusMonths(last.startDate > today ? last.startDate : today, MONTHS_AHEAD[last.frequency]);
    const upcoming = plannedBetween({ ...plan, rules }, today, until).map((item) => {
      const { amountMinor, currency } = plan.entries.find(({ id }) => id === item.transactionId) ?? item;
      return { ...item, amountMinor, currency };
    });
    const next = upcoming.find((item) => item.state === 'due');
    return {
      id: last.seriesId,
      rule: next?.rule ?? last,
      upcoming,
      next,
      endDate: last.endDate,
      lastCharge: lastChargeOf(plan, last.seriesId),
    };
  });
  return all.sort(
    (a, b) => Number(!a.next) - Number(!b.next) || compareText(a.next?.date ?? '', b.next?.date ?? ''),
  );
}
