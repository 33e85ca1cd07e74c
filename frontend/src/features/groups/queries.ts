import { groupBy } from '@fairpenny/core/collections';
import { hasHistory, ownerOf, type Member } from '@fairpenny/core/members';
import { balanceOf, type MemberTotals } from '@fairpenny/core/settling';
import type { Row } from '@fairpenny/core/tables';
import type { Db } from '../../shared/database/open';
import { useRead, type Loading } from '../../shared/store/hooks';
import { readPlaces } from '../people/places';
import { noTotals } from '../settling/memberTotals';
import { hasEntries } from './entries';
import { NO_PREFERENCE, type GroupPreference } from './writes';

export type GroupMember = Member & { totals: MemberTotals; balanceMinor: number };

export type Group = Row<'groups'> & {
  /** In the order in which they were added, those who have moved out included. */
  members: GroupMember[];
  me: GroupMember;
};

/** One group or all of them, deleted ones included. A group whose members have yet to arrive is left out. */
export async function readGroups(db: Db, userId: string, groupId?: string): Promise<Group[]> {
  const only = groupId === undefined ? {} : { scopeId: groupId };
  const [groups, members, totals] = await Promise.all([
    db
      .selectFrom('groups')
      .selectAll()
      .where((where) => where.and(only))
      .execute(),
    readPlaces(db, groupId),
    db
      .selectFrom('memberTotals')
      .selectAll()
      .where((where) => where.and(only))
      .execute(),
  ]);
  const totalsByMember = new Map(totals.map(({ scopeId, ...sums }) => [scopeId + sums.memberId, sums]));

  const shown = members.flatMap((member) => {
    const sums = totalsByMember.get(member.scopeId + member.id) ?? noTotals(member.id);
    // Someone may have entered an expense for a placeholder while another person was deleting it.
    if (member.deleted && !hasHistory(sums)) return [];
    return {
      ...member,
      active: member.active && !member.deleted,
      totals: sums,
      balanceMinor: balanceOf(sums),
    };
  });
  const membersByGroup = groupBy(shown, (member) => member.scopeId);

  return groups.flatMap((group) => {
    const inGroup = membersByGroup.get(group.id) ?? [];
    const me = inGroup.find((member) => member.userId === userId);
    return me ? { ...group, members: inGroup, me } : [];
  });
}

export function useGroup(groupId: string): Loading<Group | null> {
  return useRead(
    ['group', groupId],
    async (db, userId) => (await readGroups(db, userId, groupId))[0] ?? null,
  );
}

export function useGroups(): Loading<Group[]> {
  return useRead(['groups'], (db, userId) => readGroups(db, userId));
}

/** The user's own settings for a group. */
export function useGroupPreference(groupId: string): GroupPreference {
  const { data } = useRead(['groupPreference', groupId], async (db, userId) => {
    const stored = await db
      .selectFrom('groupPreferences')
      .selectAll()
      .where((where) => where.and({ scopeId: userId, id: groupId }))
      .executeTakeFirst();
    return stored ?? null;
  });
  return data ?? NO_PREFERENCE;
}

/** Counts as true until it is known. */
export function useHasEntries(groupId: string): boolean {
  return useRead(['hasEntries', groupId], (db) => hasEntries(db, groupId)).data ?? true;
}

export const isInCharge = (group: Group): boolean => ownerOf(group, group.members) === group.me.userId;
