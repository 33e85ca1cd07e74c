import { sql, type Migration } from 'kysely';
import { accounts } from './accounts';
import { banks } from './banks';
import { invites } from './invites';
import { notifications } from './notifications';
import { photos } from './photos';
import { rates } from './rates';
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
  '003-invites': run(invites),
  '004-rates': run(rates),
  '005-photos': run(photos),
  '006-notifications': run(notifications),
  '007-banks': run(banks),
};
