import { randomBytes } from 'node:crypto';
import { runSql, urlOfDatabase } from '../../dev/database';

/** A throw-away database on the PostgreSQL server that DATABASE_URL names. */
export async function createTestDatabase({ template = 'template1' } = {}) {
  const name = `fairpenny_test_${randomBytes(6).toString('hex')}`;
  const administer = (statement) => runSql(urlOfDatabase('postgres'), statement);
  await administer(`create database ${name} template ${template}`);
  const url = urlOfDatabase(name);
  return {
    name,
    url,
    query: (statement) => runSql(url, statement),
    disconnectAll: () =>
      administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
