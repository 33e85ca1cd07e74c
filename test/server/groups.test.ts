import { describe, expect, it } from 'vitest';
import { restoreFromHistory } from '../../frontend/src/features/activity/writes';
import {
  addPeople,
  createGroup,
  setGroupPreference,
  updateGroup,
} from '../../frontend/src/features/groups/writes';
import { depart } from '../../frontend/src/features/people/writes';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';
import {
  accept,
  dinnerFor,
  householdOf,
  invite,
  placesIn,
  refusalsOf,
  spend,
  syncAll,
} from '../support/membership';

const server = await serverForTests();

async function flip(device, how: 'remove' | 'restore', table = 'groups') {
  const rows = await rowsOf(device, table);
  await device.store.edit((edit) => edit[how](table, rows));
  await device.sync();
}

describe('deleting', () => {
  it('takes a settled group and the person in charge, stops entries, and can be undone', async () => {
    const { ana, ben, group } = await dinnerFor(server);
    await flip(ana, 'remove');
    expect(await refusalsOf(ana)).toEqual(['group_not_settled']);

    const [toMemberId, ...debtors] = group.memberIds;
    for (const fromMemberId of debtors)
      await recordPayment(ben.store, group, { fromMemberId, toMemberId, amountMinor: 1000 });
    await flip(ben, 'remove');
    expect(await refusalsOf(ben)).toEqual(['owner_only']);

    await flip(ana, 'remove');
    await ben.sync();
    await expect(spend(ben, group, 100)).rejects.toMatchObject({ code: 'scope_deleted' });

    await flip(ana, 'restore');
    await ben.sync();
    await spend(ben, group, 100);
    expect(await rowsOf(ben, 'expenses')).toHaveLength(2);
  });

  it('a household is for the person in charge too', async () => {
    const { ana, ben } = await dinnerFor(server);
    await accept(ben, await invite(ana, (await householdOf(ana)).id));
    await flip(ben, 'remove', 'households');
    expect(await refusalsOf(ben)).toEqual(['owner_only']);
    await flip(ana, 'remove', 'households');
    await ben.sync();
    expect(await rowsOf(ben, 'households')).toMatchObject([{ deleted: true }]);
  });
});

it('fixes the currency with the first expense, also one that the device had not heard of', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  const [row] = await rowsOf(ana, 'groups');
  const toYen = () => ana.store.edit((edit) => updateGroup(edit, { ...row, currency: 'JPY' }, []));
  await spend(ben, group, 3000);
  await toYen();
  await syncAll(ben, ana);
  expect(await refusalsOf(ana)).toEqual(['currency_fixed']);
  expect(await rowsOf(ana, 'groups')).toMatchObject([{ currency: 'EUR' }]);
  await expect(toYen()).rejects.toMatchObject({ code: 'currency_fixed' });
});

it("archives on all of the user's devices and for nobody else, and keeps the other setting", async () => {
  const { ana, ben, group } = await dinnerFor(server);
  await setGroupPreference(ana.store, group.id, { muted: true });
  await setGroupPreference(ana.store, group.id, { archived: true });
  const tablet = await server.signIn(ana);
  await syncAll(ana, tablet, ben);
  expect(await rowsOf(tablet, 'groupPreferences')).toMatchObject([
    { id: group.id, archived: true, muted: true },
  ]);
  expect(await rowsOf(ben, 'groupPreferences')).toEqual([]);
});

describe('the device itself refuses', () => {
  it('an earlier currency from the history, once there is an expense', async () => {
    const ana = await server.signUp('Ana');
    const group = await server.groupOf([ana, 'Ben'], { currency: 'JPY' });
    const [row] = await rowsOf(ana, 'groups');
    await ana.store.edit((edit) => updateGroup(edit, { ...row, currency: 'EUR' }, []));
    await spend(ana, { ...group, currency: 'EUR' }, 3000);
    const entry = (await rowsOf(ana, 'activities')).find(({ kind }) => kind === 'edited');
    await expect(restoreFromHistory(ana.store, entry, entry.before)).rejects.toMatchObject({
      code: 'currency_fixed',
    });
  });

  it('a deleted group from the history, unless the user is in charge', async () => {
    const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    await server.groupOf([ana, ben]);
    await flip(ana, 'remove');
    await ben.sync();
    const entry = (await rowsOf(ben, 'activities')).find(({ kind }) => kind === 'deleted');
    await expect(restoreFromHistory(ben.store, entry)).rejects.toMatchObject({ code: 'owner_only' });
    await restoreFromHistory(ana.store, entry);
    expect(await rowsOf(ana, 'groups')).toMatchObject([{ deleted: false }]);
  });

  it('a 101st member', async () => {
    const { ana, group } = await dinnerFor(server);
    const guests = Array.from({ length: 98 }, (_, number) => ({ name: `Guest ${number}`, userId: null }));
    await expect(ana.store.edit((edit) => addPeople(edit, group.id, guests))).rejects.toMatchObject({
      code: 'too_many_members',
    });
  });

  it('a 151st group, until the user leaves one', async () => {
    const { ana, group } = await dinnerFor(server);
    const [content] = await rowsOf(ana, 'groups');
    const create = () =>
      ana.store.edit((edit) => createGroup(edit, content, [{ name: 'Ana', userId: ana.userId }]));
    for (let count = 1; count < 150; count += 1) await create();
    await ana.sync();
    await expect(create()).rejects.toMatchObject({ code: 'too_many_scopes' });

    await depart(ana.store, (await placesIn(ana, group))[0]);
    await create();
    await ana.sync();
    expect(await refusalsOf(ana)).toEqual([]);
    expect(await rowsOf(ana, 'groups')).toHaveLength(150);
  });
});
