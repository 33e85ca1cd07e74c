import { AppError } from '@fairpenny/core/errors';
import { mentions, TABLES_WITH_REFERENCES, type Member } from '@fairpenny/core/members';
import { live } from '@fairpenny/core/sync';
import { scopesOf } from '../sync/queries';
import type { Guard } from '../sync/rules';
import type { Work } from '../sync/work';
import { admit, assertRoomForMember, hasRoomForScope } from './admit';

async function assertUnused(work: Work, member: Member): Promise<void> {
  for (const table of TABLES_WITH_REFERENCES) {
    const rows = await work.list(table, member.scopeId, { deleted: false });
    if (rows.some((row) => mentions(table, row, member.id))) throw new AppError('member_in_use');
  }
}

/** A user can be added by themselves, or by someone they already share a group or household with. */
async function mayAdd(work: Work, scopeId: string, userId: string, actorId: string): Promise<boolean> {
  if ((await work.list('members', scopeId, { userId })).length > 0) return false;
  if (userId === actorId) return true;
  const acquainted = (await scopesOf(work.db, actorId)).some((scope) => scope.userIds.includes(userId));
  return acquainted && hasRoomForScope(work, userId);
}

/** A person who cannot be added becomes a placeholder, so that the expenses entered for them still count. */
export const members: Guard<'members'> = async ({ work, row, previous, actorId }) => {
  if (live(row) && !live(previous)) await assertRoomForMember(work, row.scopeId);
  if (row.deleted && live(previous)) await assertUnused(work, row);
  if (previous || !row.userId) return row;
  return (await mayAdd(work, row.scopeId, row.userId, actorId))
    ? admit(work, row, row.userId)
    : { ...row, userId: null };
};
