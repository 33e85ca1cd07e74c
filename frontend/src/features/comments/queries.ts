import type { TypedText } from '@fairpenny/core/comments';
import { useId } from 'react';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { RowKey } from '../../shared/store/transaction';
import { readThread, type Thread } from './thread';

/** Each visit reads afresh: where the screen opens depends on what is unread now, not last time. */
export function useThread(expense: RowKey, count: number): Loading<Thread> {
  return useRead(
    ['thread', useId(), expense.scopeId, expense.id, count],
    (db) => readThread(db, expense, count),
    {
      keepPrevious: true,
    },
  );
}

/** Read afresh too, or a draft that has since been sent would flash up. */
export function useKeptDraft({ scopeId, id }: RowKey): TypedText | null | undefined {
  return useRead(['commentDraft', useId(), scopeId, id], async (db) => {
    const draft = await db
      .selectFrom('commentDrafts')
      .select(['text', 'pickedIds'])
      .where((where) => where.and({ scopeId, subjectId: id }))
      .executeTakeFirst();
    return draft ?? null;
  }).data;
}
