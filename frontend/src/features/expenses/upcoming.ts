import { compareText } from '@fairpenny/core/collections';
import { plusDays, type Day } from '@fairpenny/core/dates';
import { nextOccurrence } from '@fairpenny/core/repeating';
import { useToday } from '../../shared/device/useToday';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { RepeatingExpense } from './posting';

export interface Upcoming {
  rule: RepeatingExpense;
  date: Day;
}

/** The group's repeating expenses that have not ended, each with its next date, the soonest first. */
export function useUpcoming(groupId: string): Loading<Upcoming[]> {
  const tomorrow = plusDays(useToday(), 1);
  return useRead(['upcomingExpenses', groupId, tomorrow], async (db) => {
    const rules = await db
      .selectFrom('repeatingExpenses')
      .selectAll()
      .where((where) => where.and({ scopeId: groupId, deleted: false }))
      .execute();
    return rules
      .flatMap((rule) => {
        const next = nextOccurrence(rule, tomorrow);
        return next ? { rule, date: next.date } : [];
      })
      .sort((a, b) => compareText(a.date, b.date) || a.rule.createdAt - b.rule.createdAt);
  });
}
