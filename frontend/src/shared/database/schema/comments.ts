import { syncedTable } from './syncedTable';

export const comments = [
  syncedTable('comments', 'expenseId text not null, text text not null'),
  'create index commentsByExpense on comments (scopeId, expenseId);',
].join('\n');

export type CommentTables = object;
