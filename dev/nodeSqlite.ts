import Sqlite from 'libsql';
import type { SqlConnection } from '../frontend/src/shared/database/connection';

export function openNodeSqlite(path = ':memory:'): SqlConnection {
  const database = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement>();
  return {
    execute: async (text) => void database.exec(text),
    async query(text, parameters) {
      const statement = statements.get(text) ?? database.prepare(text);
      statements.delete(text);
      const rows = statement.all(parameters) as Record<string, unknown>[];
      statements.set(text, statement);
      return rows;
    },
    close: async () => void database.close(),
  };
}
