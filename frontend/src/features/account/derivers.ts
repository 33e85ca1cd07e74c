import { changesTo } from '@fairpenny/core/sync';
import type { Deriver } from '../../shared/store/store';

/** A refused change keeps its own copy of the members, from which a deleted account must go too. */
export const eraseFromRefusals: Deriver = async (transaction, changes) => {
  for (const { before, after } of changesTo('members', changes)) {
    if (!after?.erased || before?.erased) continue;
    const { id, name } = after;
    const refusals = await transaction.db.selectFrom('refusals').selectAll().execute();
    await transaction.upsert(
      'refusals',
      refusals
        .filter(({ names }) => id in names)
        .map((refusal) => ({
          ...refusal,
          names: { ...refusal.names, [id]: name },
          changes: refusal.changes.map((change) =>
            change.rowId === id
              ? { ...change, payload: { ...(change.payload as object), name, bankAccount: null } }
              : change,
          ),
        })),
    );
  }
};
