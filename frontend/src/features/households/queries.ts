import type { RouteStep } from '@fairpenny/core/budgeting';
import { ownerOf } from '@fairpenny/core/members';
import type { Row } from '@fairpenny/core/tables';
import { useRead, type Loading } from '../../shared/store/hooks';
import { readPlaces } from '../people/places';

type DeletedHousehold = Row<'households'> & { mayRestore: boolean };

export function useDeletedHouseholds(): Loading<DeletedHousehold[]> {
  return useRead(['deletedHouseholds'], async (db, userId) => {
    const households = await db.selectFrom('households').selectAll().where('deleted', '=', true).execute();
    return Promise.all(
      households.map(async (row) => ({
        ...row,
        mayRestore: ownerOf(row, await readPlaces(db, row.id)) === userId,
      })),
    );
  });
}

export function useRouteSteps(groupId: string): Loading<RouteStep[]> {
  return useRead(['shareRoute', groupId], async (db, userId) => {
    const route = await db
      .selectFrom('shareRoutes')
      .select('routeSteps')
      .where((where) => where.and({ scopeId: userId, id: groupId, deleted: false }))
      .executeTakeFirst();
    return route?.routeSteps ?? [];
  });
}
