export type SqlValue = string | number | null;

/** One connection to one SQLite file. Calls on it never overlap. */
export interface SqlConnection {
  /** Runs statements that take no parameters. */
  execute(statements: string): Promise<void>;
  query(statement: string, parameters: SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<SqlConnection>;
  erase(name: string): Promise<void>;
}
