import { AppError } from '@fairpenny/core/errors';
import type { Row } from '@fairpenny/core/tables';
import type { Store } from '../../shared/store/store';
import type { Activity } from './wording';

/** Brings the entry's row back if it is deleted, and gives it the content of `state` if there is one. */
export function restoreFromHistory(
  store: Store,
  { refTable, scopeId, refId }: Activity,
  state?: Row,
): Promise<void> {
  return store.edit(async (edit) => {
    const current = await edit.get(refTable, scopeId, refId);
    if (!current) throw new AppError('not_found');
    await edit.restore(refTable, [current]);
    if (state) await edit.save(refTable, { ...current, ...state, version: current.version });
  });
}
