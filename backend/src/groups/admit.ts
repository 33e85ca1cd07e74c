import { AppError } from '@fairpenny/core/errors';
import { LIMITS } from '@fairpenny/core/limits';
import type { Member } from '@fairpenny/core/members';
import { changesTo } from '@fairpenny/core/sync';
import type { Row } from '@fairpenny/core/tables';
import { scopesOf } from '../sync/queries';
import type { Work } from '../sync/work';

export async function assertRoomForMember(work: Work, scopeId: string): Promise<void> {
  const members = await work.list('members', scopeId, { deleted: false });
  if (members.length >= LIMITS.membersPerGroup)
    throw new AppError('too_many_members', { limit: LIMITS.membersPerGroup });
}

export async function hasRoomForScope(work: Work, userId: string): Promise<boolean> {
  const stored = (await scopesOf(work.db, userId)).filter((scope) => scope.kind !== 'user');
  const held = new Set(stored.map(({ id }) => id));
  for (const { scopeId, before, after } of changesTo('members', work.changes)) {
    if (before?.userId === userId) held.delete(scopeId);
    if (after?.userId === userId) held.add(scopeId);
  }
  return held.size < LIMITS.scopesPerUser;
}

export const bankAccountOf = ({ displayName, iban }: Row<'profiles'>): Member['bankAccount'] =>
  iban ? { name: displayName, iban } : null;

/** The place as it is once the user holds it. */
export async function admit(work: Work, place: Member, userId: string): Promise<Member> {
  const profile = await work.get('profiles', userId, userId);
  if (!profile) throw new AppError('not_found');
  if (!(await hasRoomForScope(work, userId)))
    throw new AppError('too_many_scopes', { limit: LIMITS.scopesPerUser });
  const inGroup = (await work.scope(place.scopeId))?.kind === 'group';
  return {
    ...place,
    userId,
    formerUserId: null,
    joinedAt: work.now,
    bankAccount: inGroup ? bankAccountOf(profile) : null,
  };
}
