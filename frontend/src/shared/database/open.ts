import { groupBy } from '@fairpenny/core/collections';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { SqlConnection } from './connection';
import { ExclusiveDriver, type Decoders } from './driver';
import { MIGRATIONS, type LocalTables } from './schema';

export type Db = Kysely<LocalTables>;

export interface Database {
  db: Db;
  /** Each table's column names. */
  columns: Map<string, string[]>;
  /** Takes the connection for good. Background work still under way then halts at its next query, without an error. */
  close(): Promise<void>;
}

interface Column {
  tableName: string;
  name: string;
  type: string;
}

/** By declared column type. A result is decoded by column name, so a name has one type in all tables. */
const DECODERS: Record<string, (stored: unknown) => unknown> = {
  boolean: Boolean,
  json: (stored) => JSON.parse(stored as string),
};

async function migrate(sqlite: SqlConnection): Promise<void> {
  const [state] = await sqlite.query('pragma user_version', []);
  const applied = Number(state?.user_version);
  if (applied >= MIGRATIONS.length) return;
  await sqlite.execute(
    `begin; ${MIGRATIONS.slice(applied).join('\n')} pragma user_version = ${MIGRATIONS.length}; commit;`,
  );
}

export async function openDatabase(sqlite: SqlConnection): Promise<Database> {
  await migrate(sqlite).catch(async (error: unknown) => {
    await sqlite.close();
    throw error;
  });
  const columns = (await sqlite.query(
    `select t.name as tableName, c.name, lower(c.type) as type
     from sqlite_master t, pragma_table_info(t.name) c where t.type = 'table'`,
    [],
  )) as unknown as Column[];

  const decoders: Decoders = new Map(
    columns.flatMap(({ name, type }) => (DECODERS[type] ? [[name, DECODERS[type]]] : [])),
  );
  const byTable = groupBy(columns, (column) => column.tableName);
  const driver = new ExclusiveDriver(sqlite, decoders);
  return {
    close: () => driver.destroy(),
    columns: new Map([...byTable].map(([table, list]) => [table, list.map((column) => column.name)])),
    db: new Kysely({
      dialect: {
        createDriver: () => driver,
        createAdapter: () => new SqliteAdapter(),
        createQueryCompiler: () => new SqliteQueryCompiler(),
        createIntrospector: (db) => new SqliteIntrospector(db),
      },
    }),
  };
}
