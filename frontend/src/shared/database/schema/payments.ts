import { syncedTable } from './syncedTable';

export const payments = [
  syncedTable(
    'payments',
    `date text not null, fromMemberId text not null, toMemberId text not null, amountMinor integer not null,
     groupCurrency text not null, method text not null, note text not null, basis text,
     pinnedRates json not null, confirmed boolean not null, imported boolean not null`,
  ),
  'create index paymentsByDate on payments (scopeId, deleted, date, createdAt, id);',
  'create index paymentsByBasis on payments (scopeId, basis, deleted);',
].join('\n');
