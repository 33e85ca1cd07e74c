import { reroute, type RouteStep } from '@fairpenny/core/budgeting';
import type { Content, Row } from '@fairpenny/core/tables';
import type { Edit } from '../../shared/store/edit';
import { addPeople } from '../groups/writes';

/** It starts with the user's own currency and month start day, unless others are given. */
export async function createHousehold(
  edit: Edit,
  content: Pick<Content<'households'>, 'name'> & Partial<Content<'households'>>,
): Promise<Row<'households'>> {
  const { baseCurrency, monthStartDay, displayName } = await edit.db
    .selectFrom('profiles')
    .selectAll()
    .executeTakeFirstOrThrow();
  const id = edit.newId();
  const household = await edit.save('households', {
    baseCurrency,
    monthStartDay,
    ...content,
    id,
    scopeId: id,
  });
  await addPeople(edit, id, [{ name: displayName, userId: edit.userId }]);
  return household;
}

/** Chooses where the user's shares of a group count, from a day on. */
export async function routeShares(edit: Edit, groupId: string, step: RouteStep): Promise<void> {
  const soFar = (await edit.get('shareRoutes', edit.userId, groupId))?.routeSteps ?? [];
  await edit.save('shareRoutes', { scopeId: edit.userId, id: groupId, routeSteps: reroute(soFar, step) });
}
