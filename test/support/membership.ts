import { tokenIn } from '@fairpenny/core/api/invites';
import { expenseDraft } from '../../dev/drafts';
import { createHousehold } from '../../frontend/src/features/households/writes';
import { readPlaces } from '../../frontend/src/features/people/places';
import { readTotals } from '../../frontend/src/features/settling/memberTotals';
import { balanceOf } from '@fairpenny/core/settling';
import { rowsOf } from './people';

export const post = (device, url, data) => device.api.call({ method: 'POST', url, data });

export const invite = async (device, scopeId, memberId?) =>
  tokenIn((await post(device, '/invites', { scopeId, memberId })).url);

export const preview = (device, token) => post(device, '/invites/preview', { token });

export async function accept(device, token, memberId?) {
  await post(device, '/invites/accept', { token, memberId });
  await device.sync();
}

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}

export const placesIn = (device, scope) => readPlaces(device.store.db, scope.id);

export const refusalsOf = async (device) => (await rowsOf(device, 'refusals')).map(({ error }) => error.code);

export const spend = (device, group, amountMinor, details?) =>
  device.store.edit((edit) => edit.save('expenses', expenseDraft(group, amountMinor, details)));

/** In the order of the group's members. */
export async function balancesIn(device, group) {
  const totals = await readTotals(device.store.db, group.id);
  return group.memberIds.map((id) => balanceOf(totals.find(({ memberId }) => memberId === id)));
}

/** Ana, Ben and the placeholder Chi, after Ana has paid 30 for all. Eve is a stranger. */
export async function dinnerFor(server) {
  const [ana, ben, eve] = await Promise.all(['Ana', 'Ben', 'Eve'].map((name) => server.signUp(name)));
  const group = await server.groupOf([ana, ben, 'Chi']);
  const expense = await spend(ana, group, 3000);
  await syncAll(ana, ben, eve);
  return { ana, ben, eve, group, expense, chiId: group.memberIds[2] };
}

export async function householdOf(device) {
  const household = await device.store.edit((edit) => createHousehold(edit, { name: 'Home' }));
  await device.sync();
  return household;
}
