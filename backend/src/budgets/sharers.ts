import type { RouteStep, Sharer } from '@fairpenny/core/budgeting';
import { unique } from '@fairpenny/core/collections';
import { live, type RowRef } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import { findRows, isMember } from '../sync/queries';
import type { Work } from '../sync/work';

export const householdsNamedBy = (steps: readonly RouteStep[] = [], userId: string): string[] =>
  unique(steps.flatMap(({ budgetId }) => (budgetId && budgetId !== userId ? budgetId : [])));

/** A route may name any id, so this is what keeps shares out of scopes that are not the user's households. */
export async function householdOf(
  work: Work,
  userId: string,
  householdId: string,
): Promise<Row<'households'> | undefined> {
  return isMember(await work.scope(householdId), userId)
    ? work.get('households', householdId, householdId)
    : undefined;
}

/** `memberId` names a place that the user has just lost. Undefined if they have none. */
export async function readSharer(
  work: Work,
  groupId: string,
  userId: string,
  memberId?: string,
): Promise<Sharer | undefined> {
  const group = await work.get('groups', groupId, groupId);
  const placeId = memberId ?? (group && (await work.list('members', groupId, { userId }))[0]?.id);
  if (!group || !placeId) return undefined;

  const routeSteps = live(await work.get('shareRoutes', userId, groupId))?.routeSteps ?? [];
  const householdIds = new Set<string>();
  for (const id of householdsNamedBy(routeSteps, userId))
    if (live(await householdOf(work, userId, id))) householdIds.add(id);
  const leftBehind = await work.list('sharesLeftBehind', userId, { groupId, deleted: false });
  return { userId, memberId: placeId, groupName: group.name, routeSteps, householdIds, leftBehind };
}

/**
 * The routes by which these groups' users send shares to a household. It runs on every save, so it locks no user: a route
 * that changes meanwhile has to wait for the group's lock, and then derives all of its shares afresh.
 */
export async function routesToHouseholds(
  work: Work,
  groupIds: readonly string[],
): Promise<Row<'shareRoutes'>[]> {
  const refs: RowRef[] = [];
  for (const rowId of groupIds)
    for (const scopeId of (await work.scope(rowId))?.userIds ?? [])
      refs.push({ table: 'shareRoutes', scopeId, rowId });
  if (refs.length === 0) return [];
  return (await findRows(work.db, refs))
    .map(({ data }) => data as Row<'shareRoutes'>)
    .filter(({ routeSteps, scopeId }) => householdsNamedBy(routeSteps, scopeId).length > 0);
}
