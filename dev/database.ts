import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/fairpenny_dev';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function runSql(connectionString: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: pg.DatabaseError) => {
    if (error.code === NO_SUCH_DATABASE) throw error;
    const { host } = new URL(connectionString);
    throw new Error(
      `PostgreSQL at ${host} did not let us in (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:port/database.`,
    );
  });
  return client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(): Promise<void> {
  await runSql(DATABASE_URL, 'select 1').catch((error: pg.DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return runSql(
      urlOfDatabase('postgres'),
      `create database ${pg.escapeIdentifier(new URL(DATABASE_URL).pathname.slice(1))}`,
    );
  });
}
