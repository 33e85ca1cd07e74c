import { syncedTable } from './syncedTable';

export interface BudgetTables {
  /** The price rises and passed limits that this device has announced, and whether the user has put them away. */
  budgetAlerts: { scopeId: string; id: string; dismissed: boolean };
}

const TERMS =
  'description text not null, currency text not null, categoryId text, isTransfer boolean not null, payerId text';

export const budgets = [
  syncedTable(
    'categories',
    'name text not null, starter text, kind text not null, symbol text not null, movedTo text, passage text',
  ),
  syncedTable(
    'categoryLimits',
    'categoryId text not null, fromDay text not null, limitMinor integer, currency text not null',
  ),
  syncedTable('budgetRates', 'fromCurrency text not null, toCurrency text not null, rate text not null'),
  syncedTable(
    'recurringRules',
    `amountMinor integer not null, ${TERMS}, seriesId text not null, frequency text not null,
     startDate text not null, endDate text, dayOfMonth integer, isSubscription boolean not null`,
  ),
  syncedTable(
    'recurringOverrides',
    `amountMinor integer, ${TERMS}, seriesId text not null, occurrenceDate text not null, date text not null,
     skipped boolean not null`,
  ),
  syncedTable(
    'transactions',
    `date text not null, amountMinor integer not null, ${TERMS}, convertedMinor integer not null,
     convertedCurrency text not null, rate text, rateKind text not null, source text not null, sourceRef text,
     passage text, seriesId text, occurrenceId text, isApart boolean not null, risenFromMinor integer,
     note text not null, share json`,
  ),
  'create index transactionsByDate on transactions (scopeId, deleted, date);',
  'create index transactionsBySeries on transactions (scopeId, seriesId) where seriesId is not null;',
  'create index chargesByOccurrence on transactions (scopeId, occurrenceId) where occurrenceId is not null;',
  'create index priceRises on transactions (scopeId, deleted, risenFromMinor) where risenFromMinor is not null;',
  "create index foreignTransactions on transactions (scopeId, rateKind) where rateKind != 'same';",
  "create index sharesByGroup on transactions (scopeId, share ->> 'groupId') where share is not null;",
  syncedTable('imports', 'rowCount integer not null'),
  syncedTable(
    'pots',
    'name text not null, targetMinor integer not null, currency text not null, dueDate text',
  ),
  syncedTable(
    'potDeposits',
    'potId text not null, amountMinor integer not null, currency text not null, date text not null',
  ),
  syncedTable('shareFilings', 'categoryId text not null'),
  syncedTable('shareRoutes', 'routeSteps json not null'),
  syncedTable(
    'sharesLeftBehind',
    'householdId text not null, groupId text not null, expenseIds json not null',
  ),
  `create table budgetAlerts (
     scopeId text not null, id text not null, dismissed boolean not null, primary key (scopeId, id)
   );`,
].join('\n');
