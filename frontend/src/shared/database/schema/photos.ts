import { syncedTable } from './syncedTable';

export const photos = [
  syncedTable('photos', 'expenseId text not null, kind text not null, storageKey text'),
  'create index photosByExpense on photos (scopeId, expenseId);',
].join('\n');

export type PhotoTables = object;
