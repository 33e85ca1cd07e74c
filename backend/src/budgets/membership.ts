// Keeps each share in exactly one budget while people join and leave, and households are deleted and restored.
import { fixedCopyOf } from '@fairpenny/core/budgeting';
import { groupBy } from '@fairpenny/core/collections';
import { dayOf, plusDays } from '@fairpenny/core/dates';
import { computedId } from '@fairpenny/core/ids';
import type { Member } from '@fairpenny/core/members';
import type { Row } from '@fairpenny/core/tables';
import type { Work } from '../sync/work';
import { readSharer } from './sharers';
import { leaveFixedCopies, ofPlace, sendShares, storedShares, storeShares, withdrawShares } from './shares';

/** `place` is as the user has left it. */
export async function afterLeavingGroup(work: Work, place: Member, userId: string): Promise<void> {
  const groupId = place.scopeId;
  const sharer = await readSharer(work, groupId, userId, place.id);
  if (!sharer) return;
  const wasWrongClaim = place.formerUserId === null;
  await sendShares(work, groupId, wasWrongClaim ? { ...sharer, householdIds: new Set() } : sharer);
  if (!wasWrongClaim) await leaveFixedCopies(work, groupId, sharer);
}

export async function afterJoiningGroup(
  work: Work,
  { id, scopeId: groupId }: Member,
  userId: string,
): Promise<void> {
  await withdrawShares(work, userId, (await storedShares(work, userId, userId)).filter(ofPlace(groupId, id)));
  const sharer = await readSharer(work, groupId, userId);
  if (sharer) await sendShares(work, groupId, sharer);
}

async function resendTo(work: Work, householdId: string, userId: string): Promise<void> {
  for (const route of await work.list('shareRoutes', userId)) {
    const sharer = await readSharer(work, route.id, userId);
    if (sharer) await sendShares(work, route.id, sharer, { alsoHouseholdIds: [householdId] });
  }
}

/** Without this, coming back would show the household all that was spent in between. */
async function endRoutesTo(work: Work, householdId: string, userId: string): Promise<void> {
  const tomorrow = plusDays(dayOf(work.now), 1);
  for (const route of await work.list('shareRoutes', userId)) {
    const past = route.routeSteps.filter(({ from }) => from < tomorrow);
    const coming = route.routeSteps.slice(past.length);
    if (past.at(-1)?.budgetId === householdId && coming[0]?.from !== tomorrow)
      coming.unshift({ from: tomorrow, budgetId: householdId });
    if (!coming.some(({ budgetId }) => budgetId === householdId)) continue;
    const diverted = coming.map((step) =>
      step.budgetId === householdId ? { ...step, budgetId: userId } : step,
    );
    await work.put('shareRoutes', { ...route, routeSteps: [...past, ...diverted] });
  }
}

/** The device derives the shares of the user's groups again. Those of groups that they have left need copies. */
async function handBack(work: Work, shares: readonly Row<'transactions'>[], userId: string): Promise<void> {
  for (const [groupId = '', ofGroup] of groupBy(shares, ({ share }) => share?.groupId))
    if (!(await readSharer(work, groupId, userId)))
      await storeShares(
        work,
        ofGroup.map((share) => fixedCopyOf(share, userId)),
      );
}

/** The household keeps its history. The user is told which shares that is, so that they do not count again. */
export async function afterLeavingHousehold(
  work: Work,
  { scopeId: householdId }: Member,
  userId: string,
): Promise<void> {
  await endRoutesTo(work, householdId, userId);
  const stored = await storedShares(work, householdId, userId);
  const isErased = (await work.scope(householdId))?.userIds.length === 0;
  if (isErased) return handBack(work, stored, userId);

  const kept = stored.flatMap((row) => row.share ?? []);
  for (const [groupId, shares] of groupBy(kept, (share) => share.groupId)) {
    const expenseIds = shares.map((share) => share.expenseId);
    work.create(
      'sharesLeftBehind',
      { scopeId: userId, id: computedId(householdId, groupId), householdId, groupId, expenseIds },
      userId,
    );
  }
}

export async function afterJoiningHousehold(
  work: Work,
  { scopeId: householdId }: Member,
  userId: string,
): Promise<void> {
  for (const row of await work.list('sharesLeftBehind', userId, { householdId, deleted: false }))
    await work.put('sharesLeftBehind', { ...row, deleted: true, expenseIds: [] });
  await resendTo(work, householdId, userId);
}

/** A deleted household hands its shares back to their people, and takes them again when it is restored. */
export async function afterHouseholdChange(work: Work, household: Row<'households'>): Promise<void> {
  for (const userId of (await work.scope(household.id))?.userIds ?? []) {
    await resendTo(work, household.id, userId);
    // What a deleted household still holds comes from groups that the user has left, and so needs copies.
    const copies = (await storedShares(work, household.id, userId)).map((share) =>
      fixedCopyOf(share, userId),
    );
    await (household.deleted ? storeShares(work, copies) : withdrawShares(work, userId, copies));
  }
}
