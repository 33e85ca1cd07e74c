import type { Habit } from '@fairpenny/core/expenses';
import { useQuery } from '@tanstack/react-query';
import { sql } from 'kysely';
import type { Db } from '../../shared/database/open';
import { useSession } from '../../shared/session/session';
import type { Loading } from '../../shared/store/hooks';

/** More than a busy household's year, so that yearly bills are remembered too. */
const EXPENSES_CONSIDERED = 1500;
const HABITS_KEPT = 400;
/** Enough to hold the expense entered last, even if it was dated some days back. */
const LATEST = 50;

const expensesOf = (db: Db, groupId: string) =>
  db.selectFrom('expenses').where('scopeId', '=', groupId).where('deleted', '=', false);

/** Reads once for each editor that opens. Reading again after its save would only hold up the next screen. */
function useOnce<T>(queryKey: readonly string[], read: (db: Db) => Promise<T>): Loading<T> {
  const { store } = useSession();
  return useQuery({ queryKey, queryFn: () => read(store.db), staleTime: Infinity, gcTime: 0 });
}

/** The group's descriptions, the most used first. */
export function useHabits(groupId: string): Habit[] | undefined {
  return useOnce(['habits', groupId], (db) => {
    const recent = expensesOf(db, groupId)
      .select(['description', 'categoryId', 'createdAt'])
      .orderBy('date', 'desc')
      .limit(EXPENSES_CONSIDERED);
    // SQLite takes the other columns from the row that has the maximum.
    return db
      .selectFrom(recent.as('recent'))
      .select(({ fn }) => ['description', 'categoryId', fn.max('createdAt').as('lastUsed')])
      .groupBy(sql`lower(description)`)
      .orderBy(sql`count(*)`, 'desc')
      .orderBy('lastUsed', 'desc')
      .limit(HABITS_KEPT)
      .execute();
  }).data;
}

export function useLastCurrency(groupId: string): Loading<string | null> {
  return useOnce(['lastCurrency', groupId], async (db) => {
    const latest = expensesOf(db, groupId)
      .select(['currency', 'createdAt'])
      .orderBy('date', 'desc')
      .limit(LATEST);
    const last = await db
      .selectFrom(latest.as('latest'))
      .select('currency')
      .orderBy('createdAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return last?.currency ?? null;
  });
}

/** The rate that somebody in the group last typed for a currency. */
export function useLastTypedRate(groupId: string, currency: string | null): string | null | undefined {
  return useOnce(['lastTypedRate', groupId, currency ?? ''], async (db) => {
    if (!currency) return null;
    const last = await expensesOf(db, groupId)
      .select('rate')
      .where((where) => where.and({ rateKind: 'typed', currency }))
      .orderBy('updatedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return last?.rate ?? null;
  }).data;
}
