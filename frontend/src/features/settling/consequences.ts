import type { Member } from '@fairpenny/core/members';
import { balanceOf } from '@fairpenny/core/settling';
import { changesTo, live } from '@fairpenny/core/sync';
import type { Edit } from '../../shared/store/edit';
import type { Store } from '../../shared/store/store';
import { readPlaces } from '../people/places';
import { noTotals, totalsAt } from './memberTotals';

export type EditTask = (edit: Edit) => Promise<unknown>;

/** What an edit does that its author may not have in mind. */
interface Consequences {
  /** Those who have moved out, and whose balance changes. */
  movedOut: Member[];
  /** How many fewer expenses the group has afterwards. */
  expensesLost: number;
}

/** Thrown to roll the transaction back. */
class Rehearsed extends Error {
  constructor(readonly consequences: Consequences) {
    super();
  }
}

async function consequencesOf({ db, changes }: Edit, groupId: string): Promise<Consequences> {
  const [before, after] = [totalsAt('before', changes), totalsAt('after', changes)];
  const balanceIn = (totals: typeof before, id: string): number =>
    balanceOf(totals.find(({ memberId }) => memberId === id) ?? noTotals(id));
  const count = (state: 'before' | 'after'): number =>
    changesTo('expenses', changes).filter((change) => live(change[state])).length;
  return {
    movedOut: (await readPlaces(db, groupId)).filter(
      ({ id, active }) => !active && balanceIn(before, id) !== balanceIn(after, id),
    ),
    expensesLost: count('before') - count('after'),
  };
}

/** Runs an edit of one group and keeps none of it, since one change to a series can reach many expenses. */
export function rehearse(store: Store, groupId: string, task: EditTask): Promise<Consequences> {
  return store
    .edit(async (edit) => {
      await task(edit);
      throw new Rehearsed(await consequencesOf(edit, groupId));
    })
    .catch((error: unknown) => {
      if (error instanceof Rehearsed) return error.consequences;
      throw error;
    });
}
