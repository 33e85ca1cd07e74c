import type { RowMeta } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import { anyOf } from '../../shared/database/bulk';
import type { Db } from '../../shared/database/open';
import { storedState } from '../../shared/device/storedState';
import { useSession } from '../../shared/session/session';
import { PAGE_SIZE, usePages, useRead, type Loading } from '../../shared/store/hooks';
import type { Activity } from './wording';

export type FeedEntry = Activity & { names?: Record<string, string> };

const newestFirst = (db: Db) =>
  db
    .selectFrom('activities')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .$castTo<Activity>();

const expenseIdOf = ({ after }: Activity): string | null => ('expenseId' in after ? after.expenseId : null);

async function withExpenseNames(db: Db, activities: Activity[]): Promise<FeedEntry[]> {
  const expenses = await db
    .selectFrom('expenses')
    .select(['scopeId', 'id', 'description'])
    .where('scopeId', 'in', anyOf(activities.map((activity) => activity.scopeId)))
    .where('id', 'in', anyOf(activities.flatMap((activity) => expenseIdOf(activity) ?? [])))
    .execute();
  return activities.map((activity) => {
    const expense = expenses.find(
      ({ scopeId, id }) => scopeId === activity.scopeId && id === expenseIdOf(activity),
    );
    return expense ? { ...activity, names: { [expense.id]: expense.description } } : activity;
  });
}

/** One scope's feed, or without one, that of everything the user shares with others. */
export function useFeed(scopeId?: string): Loading<FeedEntry[]> & { loadMore(): void } {
  const { userId } = useSession();
  return usePages<FeedEntry>(['feed', scopeId], async (db, last) => {
    const all = newestFirst(db)
      .where('scopeId', scopeId ? '=' : '!=', scopeId ?? userId)
      .limit(PAGE_SIZE);
    const page = last
      ? all.where(({ eb, refTuple, tuple }) =>
          eb(refTuple('createdAt', 'id'), '<', tuple(last.createdAt, last.id)),
        )
      : all;
    return withExpenseNames(db, await page.execute());
  });
}

/** Everything that has happened to one row, oldest first. */
export function useHistory(scopeId: string, rowId: string): Loading<Activity[]> {
  return useRead(['history', scopeId, rowId], async (db) =>
    (await newestFirst(db).where('scopeId', '=', scopeId).where('refId', '=', rowId).execute()).reverse(),
  );
}

/** The last one that was dismissed. Its time alone would also cover the others that lost in the same sync. */
const useLostEditsSeen = storedState('lostEdits', { createdAt: 0, id: '' });

/** The user's edits that lost to someone else's, and of which this device has not told them yet. */
export function useLostEdits(): Activity[] {
  const seen = useLostEditsSeen();
  const { data } = useRead(['lostEdits', seen], (db, userId) =>
    newestFirst(db)
      .where('kind', '=', sql.lit('overruled'))
      .where('createdBy', '=', userId)
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('createdAt', 'id'), '>', tuple(seen.createdAt, seen.id)),
      )
      .execute(),
  );
  return data ?? [];
}

export const markLostEditSeen = ({ createdAt, id }: Activity): void =>
  void useLostEditsSeen.setState({ createdAt, id });

/** The row that an entry is about, as it is now. Null if the device does not have it. */
export function useSubject({ refTable, scopeId, refId }: Activity): RowMeta | null | undefined {
  return useRead(['subject', refTable, scopeId, refId], async (db) => {
    const row = await db
      .selectFrom(refTable)
      .selectAll()
      .where('scopeId', '=', scopeId)
      .where('id', '=', refId)
      .executeTakeFirst();
    return row ?? null;
  }).data;
}
