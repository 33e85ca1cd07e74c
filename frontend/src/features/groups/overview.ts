import { compareText } from '@fairpenny/core/collections';
import { useRead, type Loading } from '../../shared/store/hooks';
import { readGroups, type Group } from './queries';

export type ListedGroup = Group & { archived: boolean; activeAt: number };

/** All of the user's groups, the most recently active first. */
export function useGroupOverview(): Loading<ListedGroup[]> {
  return useRead(['groupOverview'], async (db, userId) => {
    const [groups, archived, latest] = await Promise.all([
      readGroups(db, userId),
      db.selectFrom('groupPreferences').select('id').where('archived', '=', true).execute(),
      db
        .selectFrom('groups')
        .select(({ selectFrom }) => [
          'id',
          selectFrom('activities')
            .select(({ fn }) => fn.max('activities.createdAt').as('at'))
            .whereRef('activities.scopeId', '=', 'groups.id')
            .as('at'),
        ])
        .execute(),
    ]);
    return groups
      .map((group) => ({
        ...group,
        archived: archived.some(({ id }) => id === group.id),
        activeAt: latest.find(({ id }) => id === group.id)?.at ?? group.createdAt,
      }))
      .sort((a, b) => b.activeAt - a.activeAt || compareText(a.id, b.id));
  });
}
