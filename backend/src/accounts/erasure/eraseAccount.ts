import { unique } from '@fairpenny/core/collections';
import { definitionOf } from '@fairpenny/core/tables';
import { revokeConsentsOf } from '../../banks/consents';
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

async function eraseFromScope(work: Work, scopeId: string, person: Person): Promise<void> {
  for (const table of AUTHORED_TABLES) {
    for (const row of await work.list(table, scopeId, { createdBy: person.id }))
      await work.put(table, { ...row, ...definitionOf(table).erasedOnDelete, deleted: true });
  }
  const former = (await formerPlacesOf(work.db, person.id)).filter((place) => place.scopeId === scopeId);
  for (const place of await work.list('members', scopeId)) {
    if (place.userId === person.id || former.some(({ memberId }) => memberId === place.id))
      await erasePlace(work, place, person);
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
    await work.eraseScope(id);
    await work.db.deleteFrom('users').where('id', '=', id).execute();
  });
  // The operator needs this id to erase the account again after restoring an older backup.
  services.log.warn({ erasedUserId: id }, 'Erased an account');
}
