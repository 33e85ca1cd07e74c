import { syncedTable } from './syncedTable';

export const expenses = [
  syncedTable(
    'expenses',
    `date text not null, description text not null, categoryId text not null, amountMinor integer not null,
     currency text not null, groupCurrency text not null, groupAmountMinor integer not null, rate text not null,
     rateKind text not null, rateDate text, seriesId text, imported boolean not null, splitMode text not null,
     note text not null, payers json not null, shares json not null`,
  ),
  'create index expensesByDate on expenses (scopeId, deleted, date, createdAt, id);',
  'create index expensesByRateKind on expenses (scopeId, rateKind, deleted);',
].join('\n');

export type ExpenseTables = object;
