import { activityTables } from './activities';
import { budgetTables } from './budgets';
import { commentTables } from './comments';
import type { RowMeta, ScopeKind, TableDefinition } from './define';
import { expenseTables } from './expenses';
import { groupTables } from './groups';
import { householdTables } from './households';
import { paymentTables } from './payments';
import { photoTables } from './photos';
import { profileTables } from './profiles';

/** Every synced table. A table comes after those that it refers to. */
const TABLES = {
  ...profileTables,
  ...householdTables,
  ...groupTables,
  ...expenseTables,
  ...paymentTables,
  ...photoTables,
  ...commentTables,
  ...budgetTables,
  ...activityTables,
};

export type TableName = keyof typeof TABLES;
export type Contents = { [T in TableName]: (typeof TABLES)[T] extends TableDefinition<infer C> ? C : never };
export type Rows = { [T in TableName]: Contents[T] & RowMeta };

export type Content<T extends TableName> = Contents[T];
export type Row<T extends TableName = TableName> = Rows[T];

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export const ROOT_TABLES = {
  user: 'profiles',
  group: 'groups',
  household: 'households',
} as const satisfies Record<ScopeKind, TableName>;
export type RootRow = Row<(typeof ROOT_TABLES)[ScopeKind]>;

export const isTableName = (name: string): name is TableName => Object.hasOwn(TABLES, name);

/** A table's entry, for code that treats all tables alike. */
export const definitionOf = (table: TableName): TableDefinition<object> =>
  TABLES[table] as unknown as TableDefinition<object>;
