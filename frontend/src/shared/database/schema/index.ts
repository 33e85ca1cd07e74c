import type { Rows } from '@fairpenny/core/tables';
import { activities } from './activities';
import { budgets, type BudgetTables } from './budgets';
import { comments, type CommentTables } from './comments';
import { expenses, type ExpenseTables } from './expenses';
import { groups, type GroupTables } from './groups';
import { ledger, type LedgerTables } from './ledger';
import { payments } from './payments';
import { photos, type PhotoTables } from './photos';
import { rates, type RateTables } from './rates';
import { sync, type SyncTables } from './sync';

/** The synced tables and the device's own. Any table with a `scopeId` is cleared when the user loses the scope. */
export type LocalTables = Rows &
  SyncTables &
  GroupTables &
  ExpenseTables &
  RateTables &
  LedgerTables &
  PhotoTables &
  CommentTables &
  BudgetTables;

/** SQLite's `user_version` counts how many have run. A released migration is never edited or moved. */
export const MIGRATIONS: readonly string[] = [
  sync,
  groups,
  expenses,
  payments,
  rates,
  ledger,
  photos,
  comments,
  budgets,
  activities,
];
