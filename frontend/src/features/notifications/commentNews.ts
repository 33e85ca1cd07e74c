import { groupBy } from '@fairpenny/core/collections';
import { isMentioned, isOnExpense, toTypedText, type Comment } from '@fairpenny/core/comments';
import { placeOf } from '@fairpenny/core/members';
import { t } from 'i18next';
import type { NotificationText } from '../../shared/notifications/service';
import type { RowKey, Transaction } from '../../shared/store/transaction';
import { hasWrittenOn } from '../comments/thread';

/** A notification, and the row that it stands for. */
export type News = RowKey & { text: NotificationText };

/** After a week away, the unread marks tell the rest. */
const MOST_AT_ONCE = 8;

/** Nothing, unless the user is on the expense, in the thread or mentioned, and has not muted the group. */
async function newsOfThread(transaction: Transaction, latest: Comment, fresh: Comment[]): Promise<News[]> {
  const { db, userId } = transaction;
  const { scopeId, expenseId } = latest;
  if ((await transaction.get('groupPreferences', userId, scopeId))?.muted) return [];
  const group = await transaction.get('groups', scopeId, scopeId);
  const expense = await transaction.get('expenses', scopeId, expenseId);
  const members = await db.selectFrom('members').selectAll().where('scopeId', '=', scopeId).execute();
  const me = placeOf(userId, members);
  if (!group || !expense || !me) return [];

  const mention = fresh.find((comment) => isMentioned(me, comment));
  if (!mention && !isOnExpense(me, expense) && !(await hasWrittenOn(db, expense, userId))) return [];

  const comment = mention ?? latest;
  const nameOf = (memberId?: string): string =>
    members.find(({ id }) => id === memberId)?.name ?? t('common.someone');
  const line = t(mention ? 'notifications.mention' : 'notifications.comment', {
    name: nameOf(placeOf(comment.createdBy, members)?.id),
    text: toTypedText(comment, nameOf).text,
  });
  const text = {
    title: `${expense.description} · ${group.name}`,
    body: fresh.length > 1 ? `${line}\n${t('notifications.more', { count: fresh.length - 1 })}` : line,
    path: `/groups/${scopeId}/expenses/${expenseId}?show=comments`,
  };
  return [{ scopeId, id: comment.id, text }];
}

/** One notification for each thread that these comments, newest first, are in. */
export async function newsOfComments(transaction: Transaction, comments: Comment[]): Promise<News[]> {
  const news: News[] = [];
  for (const fresh of groupBy(comments, ({ scopeId, expenseId }) => scopeId + expenseId).values()) {
    if (fresh[0] && news.length < MOST_AT_ONCE)
      news.push(...(await newsOfThread(transaction, fresh[0], fresh)));
  }
  return news;
}
