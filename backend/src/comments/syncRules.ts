import { momentAfter } from '@fairpenny/core/comments';
import type { Guard, SyncRules } from '../sync/rules';

/** Notes when a comment arrived, and keeps a fast clock from holding it at the end of its thread. */
const comments: Guard<'comments'> = async ({ work, row, previous }) => {
  if (previous) return row;
  const received = { ...row, receivedAt: work.now };
  if (row.notBefore <= work.now) return received;
  const thread = await work.list('comments', row.scopeId, { expenseId: row.expenseId });
  return { ...received, notBefore: Math.min(row.notBefore, momentAfter(thread)) };
};

export const commentRules: SyncRules = { guards: { comments } };
