import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { SyncTables } from '../sync/tables';

export type Tables = AccountTables & SyncTables;

export type Database = Kysely<Tables>;
