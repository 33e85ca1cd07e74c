import { useRead, type Loading } from '../../shared/store/hooks';
import type { Group } from '../groups/queries';
import type { Period } from '../ledger/entries';
import { readSpending, type Spending } from './spending';

export function useSpending({ id, me }: Group, period: Period): Loading<Spending> {
  return useRead(['groupSpending', id, me.id, period], (db) => readSpending(db, id, me.id, period), {
    keepPrevious: true,
  });
}
