import { compareText } from '../collections';
import type { MemberTotals } from '../settling';
import type { Content, Row, RowMeta } from '../tables';

export type Member = Row<'members'>;

/** A group or a household, with everyone who has or had a place in it. */
export interface Circle {
  kind: 'group' | 'household';
  root: Row<'groups' | 'households'>;
  places: Member[];
}

/** The order in which members were added, which is the same on every device. */
export const byPosition = (a: Member, b: Member): number =>
  a.position - b.position || compareText(a.id, b.id);

export function newMember(name: string, position: number, userId: string | null = null): Content<'members'> {
  return {
    name,
    position,
    userId,
    formerUserId: null,
    joinedAt: null,
    claimed: false,
    bankAccount: null,
    erased: false,
    active: true,
  };
}

export const nextPosition = (members: readonly Member[]): number =>
  Math.max(-1, ...members.map((member) => member.position)) + 1;

/** The user who may remove others and delete the group or household: its creator, then the longest-standing. */
export function ownerOf(root: Pick<RowMeta, 'createdBy'>, members: readonly Member[]): string | null {
  const users = members.filter((member) => member.userId);
  if (users.some((member) => member.userId === root.createdBy)) return root.createdBy;
  const since = (member: Member): number => member.joinedAt ?? member.createdAt;
  return users.sort((a, b) => since(a) - since(b) || byPosition(a, b))[0]?.userId ?? null;
}

/** The place that a user holds, or last held. */
export function placeOf(userId: string | null, members: readonly Member[]): Member | undefined {
  if (!userId) return undefined;
  return (
    members.find((member) => member.userId === userId) ??
    members.find((member) => member.formerUserId === userId)
  );
}

export const hasHistory = (totals: Omit<MemberTotals, 'memberId'>): boolean =>
  Boolean(totals.paidMinor || totals.shareMinor || totals.sentMinor || totals.receivedMinor);

export const isClaimable = (place: Member): boolean => !place.userId && !place.erased && !place.deleted;
