import { changesTo } from '@fairpenny/core/sync';
import type { Database } from '../../database/tables';
import type { Effect } from '../../sync/rules';
import type { AccountTables } from '../tables';

/** A member row forgets its former user once somebody else claims it, or when a wrong claim is undone. */
export const rememberFormerPlaces: Effect = async (work, changes) => {
  for (const { scopeId, before, after } of changesTo('members', changes)) {
    if (!before?.userId || before.userId === after?.userId || after?.erased) continue;
    await work.db
      .insertInto('formerPlaces')
      .values({ userId: before.userId, scopeId, memberId: before.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
};

export function formerPlacesOf(db: Database, userId: string): Promise<AccountTables['formerPlaces'][]> {
  return db.selectFrom('formerPlaces').selectAll().where('userId', '=', userId).execute();
}
