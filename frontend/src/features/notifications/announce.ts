// The recipient's own device raises a notification when a sync brings something new. The writer therefore
// needs no network at the time, and no push vendor sees a word.
import type { Comment } from '@fairpenny/core/comments';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../shared/database/open';
import type { NotificationService } from '../../shared/notifications/service';
import type { Store } from '../../shared/store/store';
import type { RowKey, Transaction } from '../../shared/store/transaction';
import { newsOfComments, type News } from './commentNews';

export interface Wishes {
  comments: boolean;
  reminders: boolean;
  /** The expense whose thread the user is looking at. */
  inView?: RowKey;
}

const notificationIdOf = ({ scopeId, id }: RowKey): string => `news:${scopeId}:${id}`;

const isFresh = (table: string): RawBuilder<boolean> =>
  sql`not exists (select 1 from announcements where scopeId = ${sql.id(table, 'scopeId')} and id = ${sql.id(table, 'id')})`;

function readFreshComments(db: Db): Promise<Comment[]> {
  const fresh = db.selectFrom('unreadComments').select(['scopeId', 'id']).where(isFresh('unreadComments'));
  return db
    .selectFrom('comments')
    .selectAll()
    .where(({ eb, refTuple }) => eb(refTuple('scopeId', 'id'), 'in', fresh.$asTuple('scopeId', 'id')))
    .orderBy('receivedAt', 'desc')
    .orderBy('notBefore', 'desc')
    .execute();
}

/** Each comment and notice is weighed once, so one passed over now does not come up when a switch changes. */
async function takeNews(transaction: Transaction, { inView, ...wanted }: Wishes): Promise<News[]> {
  const { db } = transaction;
  const comments = await readFreshComments(db);
  const notices = await db
    .selectFrom('notices')
    .selectAll()
    .where('title', '!=', '')
    .where(isFresh('notices'))
    .execute();
  const { hasCaughtUp } = await db.selectFrom('announcementState').selectAll().executeTakeFirstOrThrow();
  if (!hasCaughtUp) await db.updateTable('announcementState').set({ hasCaughtUp: true }).execute();

  const news: News[] = [];
  const outOfView = comments.filter(
    ({ scopeId, expenseId }) => scopeId !== inView?.scopeId || expenseId !== inView.id,
  );
  if (hasCaughtUp && wanted.comments) news.push(...(await newsOfComments(transaction, outOfView)).reverse());
  if (hasCaughtUp && wanted.reminders)
    news.push(
      ...notices.map(({ scopeId, id, title, body, path }) => ({ scopeId, id, text: { title, body, path } })),
    );

  const shown = new Set(news.map(notificationIdOf));
  await transaction.upsert(
    'announcements',
    [...comments, ...notices].map((row) => ({
      scopeId: row.scopeId,
      id: row.id,
      inTray: shown.has(notificationIdOf(row)),
    })),
  );
  return news;
}

/** Call it once a sync has ended: halfway through, a comment's expense or read mark may be missing. */
export async function announceNews(
  store: Store,
  notifications: NotificationService,
  wishes: Wishes,
): Promise<void> {
  for (const news of await store.transact((transaction) => takeNews(transaction, wishes)))
    await notifications.schedule(notificationIdOf(news), new Date(), news.text);
}

/** Takes a notification away once its subject has been read, dismissed or deleted, on whichever device. */
export async function withdrawOldNews(store: Store, notifications: NotificationService): Promise<void> {
  const { db } = store;
  const old = await db
    .selectFrom('announcements')
    .select(['scopeId', 'id'])
    .where('inTray', '=', true)
    .where('id', 'not in', db.selectFrom('unreadComments').select('id'))
    .where('id', 'not in', db.selectFrom('notices').select('id').where('deleted', '=', false))
    .execute();
  if (old.length === 0) return;
  const withdrawn = old.map((row) => ({ ...row, inTray: false }));
  await store.transact((transaction) => transaction.upsert('announcements', withdrawn));
  for (const row of old) await notifications.cancel(notificationIdOf(row));
}
