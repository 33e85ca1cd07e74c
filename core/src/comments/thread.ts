import type { Member } from '../members';
import type { Row } from '../tables';

export type Comment = Row<'comments'>;

type Timed = Pick<Comment, 'createdAt' | 'notBefore'>;

/** A thread is ordered by this and then by id, which gives every device the same order. */
export const momentOf = ({ createdAt, notBefore }: Timed): number => Math.max(createdAt, notBefore);

/** The `notBefore` of a comment that follows all of these. */
export const momentAfter = (comments: readonly Timed[]): number =>
  comments.reduce((latest, comment) => Math.max(latest, momentOf(comment) + 1), 0);

export const isMentioned = (member: Pick<Member, 'id'>, { mentions }: Pick<Comment, 'mentions'>): boolean =>
  mentions.some(({ memberId }) => memberId === member.id);

/** Whether the member entered the expense, paid for it or has a share in it. */
export function isOnExpense(member: Member, { createdBy, payers, shares }: Row<'expenses'>): boolean {
  const entered = createdBy !== null && createdBy === member.userId;
  return entered || [...payers, ...shares].some(({ memberId }) => memberId === member.id);
}
