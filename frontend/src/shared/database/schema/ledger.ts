import type { Day } from '@fairpenny/core/dates';
import type { GroupCategory } from '@fairpenny/core/tables';

export interface LedgerTables {
  /** A narrow line for each live expense and payment, stored in the list's order, so that a search reads little. */
  ledgerLines: {
    scopeId: string;
    date: Day;
    createdAt: number;
    id: string;
    kind: 'expense' | 'payment';
    categoryId: GroupCategory | null;
    groupAmountMinor: number;
    searchWords: string;
    searchAmounts: string;
    /** Amounts in the group's currency, by member id. A payment is paid for its receiver. */
    paidBy: Record<string, number>;
    paidFor: Record<string, number>;
  };
  /** Running sums, in the group's currency. Refunds count against them. */
  groupCategoryTotals: {
    scopeId: string;
    categoryId: GroupCategory;
    spentMinor: number;
    expenseCount: number;
  };
}

export const ledger = `
  create table ledgerLines (
    scopeId text not null, date text not null, createdAt integer not null, id text not null, kind text not null,
    categoryId text, groupAmountMinor integer not null, searchWords text not null, searchAmounts text not null,
    paidBy json not null, paidFor json not null, primary key (scopeId, date, createdAt, id, kind)
  ) without rowid;

  create table groupCategoryTotals (
    scopeId text not null, categoryId text not null, spentMinor integer not null, expenseCount integer not null,
    primary key (scopeId, categoryId)
  ) without rowid;`;
