import { sql, type Migration } from 'kysely';
import { accounts } from './accounts';
import { sync } from './sync';

const run = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

/** Applied in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': run(accounts),
  '002-sync': run(sync),
};
