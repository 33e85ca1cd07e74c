import { AppError } from '@fairpenny/core/errors';
import {
  assertMayDepart,
  mentions,
  TABLES_WITH_REFERENCES,
  usersBeside,
  type Member,
} from '@fairpenny/core/members';
import type { Edit } from '../../shared/store/edit';
import type { Store } from '../../shared/store/store';
import type { RowKey } from '../../shared/store/transaction';
import { readMatchTotals } from '../ledger/entries';
import { readCircle } from './circle';

async function latest(edit: Edit, { scopeId, id }: RowKey): Promise<Member> {
  const place = await edit.get('members', scopeId, id);
  if (!place) throw new AppError('no_access');
  return place;
}

export async function changeMember(
  store: Store,
  key: RowKey,
  changes: Partial<Pick<Member, 'name' | 'active'>>,
): Promise<void> {
  await store.edit(async (edit) => {
    // A deleted placeholder is listed again once an expense that was entered offline turns out to name it.
    await edit.restore('members', [await latest(edit, key)]);
    await edit.save('members', { ...(await latest(edit, key)), ...changes });
  });
}

async function isInUse({ db }: Edit, { scopeId, id }: RowKey): Promise<boolean> {
  // The ledger's lines answer for expenses and payments, of which there may be very many.
  for (const filter of [{ paidBy: id }, { paidFor: id }])
    if ((await readMatchTotals(db, scopeId, filter)).length > 0) return true;
  for (const table of TABLES_WITH_REFERENCES.filter((name) => name !== 'expenses' && name !== 'payments')) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where('scopeId', '=', scopeId)
      .where('deleted', '=', false)
      .execute();
    if (rows.some((row) => mentions(table, row, id))) return true;
  }
  return false;
}

export async function deletePlaceholder(store: Store, key: RowKey): Promise<void> {
  await store.edit(async (edit) => {
    if (await isInUse(edit, key)) throw new AppError('member_in_use');
    await edit.remove('members', [await latest(edit, key)]);
  });
}

/** Leaves, or removes the user whom the place shows. Either leaves a placeholder with the same balance. */
export async function depart(store: Store, place: Member, { wrongClaim = false } = {}): Promise<void> {
  await store.edit(async (edit) => {
    const { scopeId: fromScopeId, id: memberId, userId, joinedAt } = place;
    const circle = await readCircle(edit.db, edit.userId, fromScopeId);
    if (!circle || !userId) throw new AppError('no_access');
    const mayErase = usersBeside(place, circle.places).length === 0;
    const request = { fromScopeId, memberId, userId, joinedAt, wrongClaim, mayErase };
    assertMayDepart(circle, place, edit.userId, request);
    await edit.save('departures', { ...request, scopeId: edit.userId });
  });
}
