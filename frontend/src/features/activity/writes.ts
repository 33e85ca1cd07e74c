import { today, type Day } from '@fairpenny/core/dates';
import { AppError } from '@fairpenny/core/errors';
import { ownerOf } from '@fairpenny/core/members';
import type { Row } from '@fairpenny/core/tables';
import type { Edit } from '../../shared/store/edit';
import type { Store } from '../../shared/store/store';
import { postSeries, readRules } from '../expenses/posting';
import { assertMayHaveCurrency } from '../groups/writes';
import { readPlaces } from '../people/places';
import type { Activity } from './wording';

/** Brings the entry's row back if it is deleted, and gives it the content of `state` if there is one. */
export async function restoreRow(
  edit: Edit,
  { refTable, scopeId, refId }: Activity,
  state?: Row,
  day: Day = today(),
): Promise<void> {
  const current = await edit.get(refTable, scopeId, refId);
  if (!current) throw new AppError('not_found');
  // The server would refuse it too, and with it all that had been entered there since.
  if (
    current.deleted &&
    refId === scopeId &&
    ownerOf(current, await readPlaces(edit.db, scopeId)) !== edit.userId
  )
    throw new AppError('owner_only');
  await edit.restore(refTable, [current]);
  if (!state) return;
  if (refTable === 'groups') await assertMayHaveCurrency(edit, state as Row<'groups'>);
  await edit.save(refTable, { ...current, ...state, version: current.version });
  if (refTable === 'repeatingExpenses')
    for (const rule of await readRules(edit.db, scopeId)) await postSeries(edit, rule, day);
}

export const restoreFromHistory = (store: Store, activity: Activity, state?: Row): Promise<void> =>
  store.edit((edit) => restoreRow(edit, activity, state));
