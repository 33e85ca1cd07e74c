import { freeName, type Member } from '@fairpenny/core/members';
import { changesTo } from '@fairpenny/core/sync';
import { scopesOf } from '../sync/queries';
import type { Effect } from '../sync/rules';
import type { Work } from '../sync/work';

/** The names that a place must not be given, because others in its scope have them. */
export async function namesBeside(work: Work, place: Member): Promise<string[]> {
  const members = await work.list('members', place.scopeId, { deleted: false });
  return members.filter(({ id }) => id !== place.id).map(({ name }) => name);
}

/** A new name reaches the user's groups and households, except where they go by another one. */
export const followName: Effect = async (work, changes) => {
  for (const { before, after } of changesTo('profiles', changes)) {
    if (!before || !after || before.displayName === after.displayName) continue;
    const scopeIds = (await scopesOf(work.db, after.id)).map(({ id }) => id);
    await work.lock(scopeIds);
    for (const scopeId of scopeIds) {
      const [place] = await work.list('members', scopeId, { userId: after.id, name: before.displayName });
      if (!place) continue;
      const renamed = { ...place, name: freeName(after.displayName, await namesBeside(work, place)) };
      await work.put('members', renamed);
      work.record({ kind: 'edited', table: 'members', before: place, after: renamed, actorId: after.id });
    }
  }
};
