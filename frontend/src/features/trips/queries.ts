import type { Row } from '@fairpenny/core/tables';
import { useRead, type Loading } from '../../shared/store/hooks';
import { readBiggestExpenses, type ExpenseEntry } from '../ledger/entries';
import { readPlaces } from '../people/places';

const BIGGEST_SHOWN = 5;

/** The trips that the user is on and has not muted. Undefined while loading. */
export function useFollowedTrips(): Row<'groups'>[] | undefined {
  return useRead(['followedTrips'], async (db, userId) => {
    const held = (await readPlaces(db))
      .filter((place) => place.userId === userId)
      .map(({ scopeId }) => scopeId);
    return db
      .selectFrom('groups')
      .selectAll()
      .where((where) => where.and({ type: 'trip', deleted: false }))
      .where('id', 'in', held)
      .where(
        'id',
        'not in',
        db
          .selectFrom('groupPreferences')
          .select('id')
          .where((where) => where.and({ scopeId: userId, muted: true, deleted: false })),
      )
      .execute();
  }).data;
}

export function useBiggestExpenses(groupId: string): Loading<ExpenseEntry[]> {
  return useRead(['biggestExpenses', groupId], (db) => readBiggestExpenses(db, groupId, BIGGEST_SHOWN));
}
