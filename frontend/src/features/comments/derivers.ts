import { groupBy, unique } from '@fairpenny/core/collections';
import { changesTo, type RowChange } from '@fairpenny/core/sync';
import { sql } from 'kysely';
import { anyOf } from '../../shared/database/bulk';
import type { Deriver } from '../../shared/store/store';
import type { Transaction } from '../../shared/store/transaction';

/**
 * Works out anew what is unread in some of a group's threads, or in all: what others wrote on an expense that
 * still stands, which arrived after the user joined and which no read mark names.
 */
async function refreshUnread(
  { db, userId }: Transaction,
  groupId: string,
  expenseIds?: string[],
): Promise<void> {
  const inThreads = expenseIds ? sql`expenseId in ${anyOf(expenseIds)}` : sql`true`;
  const unread = sql.table('unreadComments');
  await sql`delete from ${unread} where scopeId = ${groupId} and ${inThreads}`.execute(db);
  await sql`
    insert into ${unread} (scopeId, expenseId, id)
    select scopeId, expenseId, id from comments indexed by commentsByExpense
    where scopeId = ${groupId} and ${inThreads} and not deleted and createdBy is not ${userId}
      and receivedAt >= (select joinedAt from members where scopeId = ${groupId} and userId = ${userId})
      and not exists (select 1 from groups where scopeId = ${groupId} and deleted)
      and not exists (select 1 from expenses where scopeId = ${groupId} and id = comments.expenseId and deleted)
      and id not in (
        select value from commentReads, json_each(commentIds) where groupId = ${groupId} and ${inThreads}
      )`.execute(db);
}

const flipsDeleted = ({ before, after }: RowChange): boolean =>
  Boolean(before?.deleted) !== Boolean(after?.deleted);

function groupsAffected(changes: readonly RowChange[], userId: string): string[] {
  const joinings = changesTo('members', changes).filter(
    ({ before, after }) => after?.userId === userId && after.joinedAt !== (before?.joinedAt ?? null),
  );
  return unique(
    [...joinings, ...changesTo('groups', changes).filter(flipsDeleted)].map(({ scopeId }) => scopeId),
  );
}

function threadsAffected(changes: readonly RowChange[]): { groupId: string; expenseId: string }[] {
  const rowOf = <R>({ before, after }: { before?: R; after?: R }): R | [] => after ?? before ?? [];
  const comments = changesTo('comments', changes).flatMap(rowOf);
  const expenses = changesTo('expenses', changes).filter(flipsDeleted).flatMap(rowOf);
  return [
    ...changesTo('commentReads', changes).flatMap(rowOf),
    ...comments.map(({ scopeId, expenseId }) => ({ groupId: scopeId, expenseId })),
    ...expenses.map(({ scopeId, id }) => ({ groupId: scopeId, expenseId: id })),
  ];
}

const deriveUnread: Deriver = async (transaction, changes) => {
  const groupIds = groupsAffected(changes, transaction.userId);
  for (const groupId of groupIds) await refreshUnread(transaction, groupId);
  for (const [groupId, threads] of groupBy(threadsAffected(changes), (thread) => thread.groupId)) {
    const expenseIds = unique(threads.map((thread) => thread.expenseId));
    if (!groupIds.includes(groupId)) await refreshUnread(transaction, groupId, expenseIds);
  }
};

export const commentDerivers: readonly Deriver[] = [deriveUnread];
