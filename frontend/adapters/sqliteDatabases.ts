import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Databases, SqlConnection } from '../src/shared/database/connection';

const CACHED_STATEMENTS = 200;

const JOURNAL = Platform.select({
  // The browser's build has no write-ahead log. One tab owns the file, so it can keep its lock and its cache.
  // Each page costs a write of its own there, so pages are large.
  web: 'pragma page_size = 32768; pragma locking_mode = exclusive; pragma journal_mode = truncate;',
  default: 'pragma journal_mode = wal;',
});

async function open(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  await database.execAsync(
    `${JOURNAL} pragma synchronous = full; pragma cache_size = -65536; pragma temp_store = memory;`,
  );
  const statements = new Map<string, SQLiteStatement>();

  async function forget(text: string): Promise<void> {
    const statement = statements.get(text);
    statements.delete(text);
    // Finalizing repeats the statement's last error, which its caller has seen already.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function forgetAll(): Promise<void> {
    for (const text of [...statements.keys()]) await forget(text);
  }

  return {
    execute: (text) => database.execAsync(text),
    async query(text, parameters) {
      if (statements.size >= CACHED_STATEMENTS) await forgetAll();
      const statement = statements.get(text) ?? (await database.prepareAsync(text));
      statements.set(text, statement);
      try {
        return await (await statement.executeAsync<Record<string, unknown>>(parameters)).getAllAsync();
      } catch (error) {
        await forget(text);
        throw error;
      }
    },
    async close() {
      await forgetAll();
      await database.closeAsync();
    },
  };
}

export const sqliteDatabases: Databases = { open, erase: (name) => deleteDatabaseAsync(name) };
