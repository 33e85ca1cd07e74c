import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { BankTables } from '../banks/tables';
import type { InviteTables } from '../invites/tables';
import type { NotificationTables } from '../notifications/tables';
import type { PhotoTables } from '../photos/tables';
import type { RateTables } from '../rates/tables';
import type { SyncTables } from '../sync/tables';

export type Tables = AccountTables &
  SyncTables &
  InviteTables &
  RateTables &
  PhotoTables &
  NotificationTables &
  BankTables;

export type Database = Kysely<Tables>;
