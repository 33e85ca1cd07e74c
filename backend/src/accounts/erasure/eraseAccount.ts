import { unique } from '@fairpenny/core/collections';
import { definitionOf } from '@fairpenny/core/tables';
import { revokeConsentsOf } from '../../banks/consents';
import { clearNoticesFrom } from '../../notifications/clear';
import type { Services } from '../../services';
import { scopesOf } from '../../sync/queries';
import type { Work } from '../../sync/work';
import { AUTHORED_TABLES } from '../authoredTables';
import type { User } from '../users';
import { erasePlace } from './erasePlace';
import { formerPlacesOf } from './formerPlaces';
import type { Person } from './names';

/** Locks every scope that the user is or was in, and gives their ids. */
async function lockScopesOf(work: Work, userId: string): Promise<string[]> {
  const current = await scopesOf(work.db, userId);
  const former = await formerPlacesOf(work.db, userId);
  const scopeIds = unique([...current.map(({ id }) => id), ...former.map(({ scopeId }) => scopeId)]);
  await work.lock(scopeIds);
  return scopeIds;
}

/** Besides the places that they have left, adding a user who is there already makes a placeholder of their name. */
async function otherPlaceIds(work: Work, scopeId: string, userId: string): Promise<string[]> {
  const former = (await formerPlacesOf(work.db, userId)).filter((place) => place.scopeId === scopeId);
  const additions = await work.list('activities', scopeId, { refTable: 'members', kind: 'created' });
  return [
    ...former.map(({ memberId }) => memberId),
    ...additions.filter(({ after }) => after.userId === userId).map(({ refId }) => refId),
  ];
}

async function eraseFromScope(work: Work, scopeId: string, person: Person): Promise<void> {
  for (const table of AUTHORED_TABLES) {
    for (const row of await work.list(table, scopeId, { createdBy: person.id }))
      await work.put(table, { ...row, ...definitionOf(table).erasedOnDelete, deleted: true });
  }
  // A file that has not arrived by now never will.
  for (const receipt of await work.list('photos', scopeId, { createdBy: person.id, storageKey: null }))
    await work.put('photos', { ...receipt, deleted: true });

  const otherIds = await otherPlaceIds(work, scopeId, person.id);
  for (const place of await work.list('members', scopeId)) {
    if (place.userId === person.id || otherIds.includes(place.id)) await erasePlace(work, place, person);
  }
}

/**
 * Erases a person in one transaction. What others share with them is rewritten as synced rows, so that it
 * changes on their devices too. The server's other tables follow the user's row by cascade.
 */
export async function eraseAccount(services: Services, { id, language }: User): Promise<void> {
  await revokeConsentsOf(services, id);
  await services.transact(async (work) => {
    await lockScopesOf(work, id);
    const profile = await work.get('profiles', id, id);
    if (!profile) return;
    // Joining needs the lock on the user's own scope, so a second look under that lock misses no group.
    for (const scopeId of await lockScopesOf(work, id)) {
      if (scopeId !== id)
        await eraseFromScope(work, scopeId, { id, language, displayName: profile.displayName });
    }
    await clearNoticesFrom(work, id);
    await work.eraseScope(id);
    await work.db.deleteFrom('users').where('id', '=', id).execute();
  });
  // The operator needs this id to erase the account again after restoring an older backup.
  services.log.warn({ erasedUserId: id }, 'Erased an account');
}
