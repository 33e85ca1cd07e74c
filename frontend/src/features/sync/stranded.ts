import { useRead } from '../../shared/store/hooks';
import type { Store } from '../../shared/store/store';

/** Groups and households that a restored server no longer lets the user into. */
export function useStrandedScopeIds(): string[] {
  const { data = [] } = useRead(['stranded'], (db) =>
    db.selectFrom('cursors').select('scopeId').where('stranded', '=', true).execute(),
  );
  return data.map((cursor) => cursor.scopeId);
}

export const forgetScope = (store: Store, scopeId: string): Promise<void> =>
  store.transact((transaction) => transaction.discardScope(scopeId));
