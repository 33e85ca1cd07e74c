import {
  momentAfter,
  toStoredText,
  type Comment,
  type StoredText,
  type TypedText,
} from '@fairpenny/core/comments';
import type { Db } from '../../shared/database/open';
import type { Store } from '../../shared/store/store';
import type { RowKey } from '../../shared/store/transaction';
import { forgetDraft } from './drafts';
import { readLatestComments } from './thread';

/** The draft goes in the transaction that saves its words, so that a failed save loses nothing. */
async function finishDraft(db: Db, subject: RowKey, typed: TypedText): Promise<StoredText> {
  await forgetDraft(db, subject);
  const members = await db
    .selectFrom('members')
    .select(['id', 'name'])
    .where((where) => where.and({ scopeId: subject.scopeId, deleted: false }))
    .orderBy('position')
    .execute();
  return toStoredText(typed, members);
}

export function postComment(
  store: Store,
  expense: RowKey,
  text: string,
  pickedIds: string[] = [],
): Promise<Comment> {
  return store.edit(async (edit) =>
    edit.save('comments', {
      ...(await finishDraft(edit.db, expense, { text, pickedIds })),
      scopeId: expense.scopeId,
      expenseId: expense.id,
      notBefore: momentAfter(await readLatestComments(edit.db, expense, 1)),
      edited: false,
      receivedAt: null,
    }),
  );
}

export function editComment(
  store: Store,
  comment: Comment,
  text: string,
  pickedIds: string[] = [],
): Promise<Comment> {
  return store.edit(async (edit) =>
    edit.save('comments', { ...comment, ...(await finishDraft(edit.db, comment, { text, pickedIds })) }),
  );
}

/** Returns the way to undo it. Deleting erases the text everywhere, so undoing has to write it again. */
export async function deleteComment(store: Store, comment: Comment): Promise<() => Promise<void>> {
  await store.edit(async (edit) => {
    await forgetDraft(edit.db, comment);
    await edit.remove('comments', [comment]);
  });
  return () =>
    store.edit(async (edit) => {
      await edit.restore('comments', [comment]);
      await edit.save('comments', comment);
    });
}
