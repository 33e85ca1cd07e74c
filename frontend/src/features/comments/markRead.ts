import { chunk, groupBy } from '@fairpenny/core/collections';
import { COMMENTS_PER_READ_MARK } from '@fairpenny/core/tables';
import { anyOf } from '../../shared/database/bulk';
import type { Store } from '../../shared/store/store';

/** Marks these comments as read on all of the user's devices, or without ids, every comment. */
export function markRead(store: Store, commentIds?: readonly string[]): Promise<void> {
  return store.edit(async (edit) => {
    const all = edit.db.selectFrom('unreadComments').selectAll();
    const unread = await (commentIds ? all.where('id', 'in', anyOf(commentIds)) : all).execute();
    for (const [groupId, inGroup] of groupBy(unread, ({ scopeId }) => scopeId)) {
      const marks = [...groupBy(inGroup, ({ expenseId }) => expenseId)].flatMap(([expenseId, inThread]) =>
        chunk(inThread, COMMENTS_PER_READ_MARK).map((part) => ({
          scopeId: edit.userId,
          groupId,
          expenseId,
          commentIds: part.map(({ id }) => id),
        })),
      );
      await edit.saveAll('commentReads', marks);
    }
  });
}
