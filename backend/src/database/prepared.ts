import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Queries whose text varies, such as by the length of a list, must not pile up on each connection. */
const MOST_STATEMENTS = 300;

/** Names each statement that has parameters, so that PostgreSQL parses and plans it once per connection. */
export function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
