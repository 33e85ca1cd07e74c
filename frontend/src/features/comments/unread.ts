import { useMemo } from 'react';
import { useRead } from '../../shared/store/hooks';

const NONE = {};

function useUnreadTotals(): { byGroup: Record<string, number>; unmuted: number } | undefined {
  return useRead(['unreadTotals'], async (db, userId) => {
    const groups = await db
      .selectFrom('unreadComments')
      .select(({ fn, selectFrom }) => [
        'scopeId',
        fn.countAll<number>().as('count'),
        selectFrom('groupPreferences as preferences')
          .select('muted')
          .where('preferences.scopeId', '=', userId)
          .whereRef('preferences.id', '=', 'unreadComments.scopeId')
          .as('muted'),
      ])
      .groupBy('scopeId')
      .execute();
    return {
      byGroup: Object.fromEntries(groups.map(({ scopeId, count }) => [scopeId, count])),
      unmuted: groups.reduce((sum, { count, muted }) => (muted ? sum : sum + count), 0),
    };
  }).data;
}

/** Unread comments in the groups that are not muted. */
export const useUnreadCount = (): number => useUnreadTotals()?.unmuted ?? 0;

/** Unread comments, by group id. */
export const useUnreadByGroup = (): Readonly<Record<string, number>> => useUnreadTotals()?.byGroup ?? NONE;

/** By expense id. An expense without comments has no entry. */
export function useCommentMarks(
  groupId: string,
): Readonly<Record<string, { count: number; unread: number }>> {
  const { data } = useRead(['commentMarks', groupId], async (db) => {
    const threads = await db
      .selectFrom('comments')
      .select(({ fn, selectFrom }) => [
        'expenseId',
        fn.countAll<number>().as('count'),
        selectFrom('unreadComments as unread')
          .select(fn.countAll<number>().as('count'))
          .where('unread.scopeId', '=', groupId)
          .whereRef('unread.expenseId', '=', 'comments.expenseId')
          .as('unread'),
      ])
      .where((where) => where.and({ scopeId: groupId, deleted: false }))
      .groupBy('expenseId')
      .execute();
    return Object.fromEntries(
      threads.map(({ expenseId, count, unread }) => [expenseId, { count, unread: Number(unread) }]),
    );
  });
  return data ?? NONE;
}

export function useUnreadCommentIds(): ReadonlySet<string> {
  const { data } = useRead(['unreadCommentIds'], (db) =>
    db.selectFrom('unreadComments').select('id').execute(),
  );
  return useMemo(() => new Set(data?.map(({ id }) => id)), [data]);
}
