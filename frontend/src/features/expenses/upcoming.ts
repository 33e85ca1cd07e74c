import { compareText } from '@fairpenny/core/collections';
import { plusDays, type Day } from '@fairpenny/core/dates';
import { nextOccurrence } from '@fairpenny/core/repeating';
import { useToday } from '../../shared/device/useToday';
import { useRead, type Loading } from '../../shared/store/hooks';
import { readRules, type RepeatingExpense } from './posting';

export interface Upcoming {
  rule: RepeatingExpense;
  date: Day;
}

/** The group's repeating expenses that have not ended, each with its next date, the soonest first. */
export function useUpcoming(groupId: string): Loading<Upcoming[]> {
  const tomorrow = plusDays(useToday(), 1);
  return useRead(['upcomingExpenses', groupId, tomorrow], async (db) => {
    const rules = await readRules(db, groupId);
    return rules
      .flatMap((rule) => {
        const next = nextOccurrence(rule, tomorrow);
        return next ? { rule, date: next.date } : [];
      })
      .sort((a, b) => compareText(a.date, b.date) || a.rule.createdAt - b.rule.createdAt);
  });
}

/** The date of the series' latest expense up to today, or null if it has none. */
export function useLastPosted(groupId: string, seriesId: string): Loading<{ date: Day | null }> {
  const today = useToday();
  return useRead(
    ['lastPosted', groupId, seriesId, today],
    (db) =>
      db
        .selectFrom('expenses')
        .select(({ fn }) => fn.max<Day | null>('date').as('date'))
        .where((where) => where.and({ scopeId: groupId, seriesId, deleted: false }))
        .where('date', '<=', today)
        .executeTakeFirstOrThrow(),
    { keepPrevious: true },
  );
}
