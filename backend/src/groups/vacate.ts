import { vacated, type Member } from '@fairpenny/core/members';
import type { Work } from '../sync/work';

/**
 * Ends a user's access: their place becomes a placeholder with the same balance. A scope with no user left is
 * erased. Setting `formerUserId` to null in `changes` says that the user was never rightly there, or is gone for good.
 */
export async function vacate(
  work: Work,
  place: Member,
  actorId: string,
  changes: Partial<Member> = {},
): Promise<void> {
  const after = { ...vacated(place), ...changes };
  await work.put('members', after);
  work.record({ kind: 'edited', table: 'members', before: place, after, actorId });
}
