import { syncedTable } from './syncedTable';

const TEMPLATE = `
  description text not null, categoryId text not null, amountMinor integer not null, currency text not null,
  groupCurrency text not null, groupAmountMinor integer not null, rate text not null, rateKind text not null,
  rateDate text, splitMode text not null, note text not null, payers json not null, shares json not null`;

export const expenses = [
  syncedTable('expenses', `date text not null, seriesId text, imported boolean not null, ${TEMPLATE}`),
  'create index expensesByDate on expenses (scopeId, deleted, date, createdAt, id);',
  'create index expensesByRateKind on expenses (scopeId, rateKind, deleted);',
  'create index expensesBySeries on expenses (scopeId, seriesId, date) where seriesId is not null;',
  syncedTable(
    'repeatingExpenses',
    `seriesId text not null, frequency text not null, startDate text not null, endDate text, dayOfMonth integer,
     periodsLate integer not null,
     ${TEMPLATE}`,
  ),
].join('\n');

export type ExpenseTables = object;
