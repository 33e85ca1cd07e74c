import { groupBy } from '@fairpenny/core/collections';
import { changesTo } from '@fairpenny/core/sync';
import type { Effect } from '../sync/rules';
import {
  afterHouseholdChange,
  afterJoiningGroup,
  afterJoiningHousehold,
  afterLeavingGroup,
  afterLeavingHousehold,
} from './membership';
import { readSharer, routesToHouseholds } from './sharers';
import { sendShares } from './shares';

const followMembers: Effect = async (work, changes) => {
  for (const { scopeId, before, after } of changesTo('members', changes)) {
    // A deleted account has no budget left, and its households keep their history as it is.
    if (!after || after.erased || (before?.userId ?? null) === after.userId) continue;
    const inGroup = (await work.scope(scopeId))?.kind === 'group';
    if (before?.userId)
      await (inGroup ? afterLeavingGroup : afterLeavingHousehold)(work, after, before.userId);
    if (after.userId) await (inGroup ? afterJoiningGroup : afterJoiningHousehold)(work, after, after.userId);
  }
};

const followHouseholds: Effect = async (work, changes) => {
  for (const { scopeId, before } of changesTo('households', changes)) {
    // One push may have changed it several times, and only the last state counts.
    const now = await work.get('households', scopeId, scopeId);
    if (before && now && (before.deleted !== now.deleted || before.baseCurrency !== now.baseCurrency))
      await afterHouseholdChange(work, now);
  }
};

const followRoutes: Effect = async (work, changes) => {
  for (const { scopeId: userId, after } of changesTo('shareRoutes', changes)) {
    const sharer = after && (await readSharer(work, after.id, userId));
    if (sharer) await sendShares(work, after.id, sharer);
  }
};

const followExpenses: Effect = async (work, changes) => {
  const renames = changesTo('groups', changes).filter(
    ({ before, after }) => before && before.name !== after?.name,
  );
  const byGroup = groupBy([...changesTo('expenses', changes), ...renames], (change) => change.scopeId);
  for (const { id: groupId, scopeId: userId } of await routesToHouseholds(work, [...byGroup.keys()])) {
    const inGroup = byGroup.get(groupId) ?? [];
    const latest = new Map(
      changesTo('expenses', inGroup).flatMap(({ after }) => (after ? [[after.id, after]] : [])),
    );
    const only = changesTo('groups', inGroup).length > 0 ? undefined : [...latest.values()];
    const sharer = await readSharer(work, groupId, userId);
    if (sharer) await sendShares(work, groupId, sharer, { only });
  }
};

export const shareEffects = [followMembers, followHouseholds, followRoutes, followExpenses];
