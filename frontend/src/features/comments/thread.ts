import { momentOf, type Comment } from '@fairpenny/core/comments';
import { sql } from 'kysely';
import type { Db } from '../../shared/database/open';
import type { RowKey } from '../../shared/store/transaction';

export interface Thread {
  /** The end of the thread, oldest first. */
  comments: Comment[];
  /** Those of `comments` that the user has not read, in their order. */
  unreadIds: string[];
  /** When the first of `comments` was written, if there are comments before it. */
  cutAt: number | null;
}

/** `momentOf`, as the index of the comments has it. */
const MOMENT = sql<number>`max(createdAt, notBefore)`;

const commentsOn = (db: Db, { scopeId, id }: RowKey) =>
  db.selectFrom('comments').where((where) => where.and({ scopeId, expenseId: id, deleted: false }));

const newestFirst = (db: Db, expense: RowKey) =>
  commentsOn(db, expense).orderBy(MOMENT, 'desc').orderBy('id', 'desc');

export async function readLatestComments(db: Db, expense: RowKey, count: number): Promise<Comment[]> {
  return (await newestFirst(db, expense).selectAll().limit(count).execute()).reverse();
}

export async function hasWrittenOn(db: Db, expense: RowKey, userId: string): Promise<boolean> {
  const own = await commentsOn(db, expense).select('id').where('createdBy', '=', userId).limit(1).execute();
  return own.length > 0;
}

/** At least the latest `count` comments, and as many more as it takes to leave out none that is unread. */
export async function readThread(db: Db, expense: RowKey, count: number): Promise<Thread> {
  const marks = await db
    .selectFrom('unreadComments')
    .select('id')
    .where((where) => where.and({ scopeId: expense.scopeId, expenseId: expense.id }))
    .execute();
  const unread = new Set(marks.map(({ id }) => id));
  const order = unread.size > 0 ? await newestFirst(db, expense).select('id').execute() : [];
  const wanted = Math.max(count, order.map(({ id }) => unread.has(id)).lastIndexOf(true) + 1);

  const latest = await readLatestComments(db, expense, wanted + 1);
  const comments = latest.slice(-wanted);
  return {
    comments,
    unreadIds: comments.map(({ id }) => id).filter((id) => unread.has(id)),
    cutAt: comments[0] && latest.length > wanted ? momentOf(comments[0]) : null,
  };
}
