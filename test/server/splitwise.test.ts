import { readSplitwise } from '@fairpenny/core/imports';
import { LIMITS } from '@fairpenny/core/limits';
import { balanceOf } from '@fairpenny/core/settling';
import { expect, it } from 'vitest';
import { createGroup } from '../../frontend/src/features/groups/writes';
import { readEntries } from '../../frontend/src/features/ledger/entries';
import { readTotals } from '../../frontend/src/features/settling/memberTotals';
import { importSplitwise } from '../../frontend/src/features/splitwise/writes';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const fileOf = (rows) =>
  readSplitwise(
    Buffer.from(['Date,Description,Category,Cost,Currency,Ben,Ana,Chi (removed)', ...rows].join('\n')),
  );

const MIXED = await fileOf([
  '2026-05-01,Dinner,Dining out,10.00,EUR,6.67,-3.34,-3.33',
  '2026-05-02,Cabin,Hotel,300.00,EUR,80.00,20.00,-100.00',
  '2026-05-03,Deposit back,General,-30.00,EUR,-20.00,10.00,10.00',
  '2026-05-04,Chi paid Ben,Payment,50.00,EUR,-50.00,0.00,50.00',
  '2026-05-05,Ramen,Dining out,3000.00,JPY,-1000.00,2000.00,-1000.00',
]);
const LONG = await fileOf(
  Array.from({ length: 1100 }, (_, index) => `2026-05-01,Coffee ${index},General,3.00,EUR,2.00,-1.00,-1.00`),
);
const CHOICES = { name: 'Alps', me: 'Ana' };

async function balancesOn(device, groupId) {
  const members = await rowsOf(device, 'members');
  const totals = await readTotals(device.store.db, groupId);
  return Object.fromEntries(
    totals.map((sums) => [members.find(({ id }) => id === sums.memberId).name, balanceOf(sums)]),
  );
}

it('makes one group for each currency, with the file’s balances on another device too', async () => {
  const ana = await server.signUp('Ana');
  const [euros, yen] = await importSplitwise(ana.store, MIXED, CHOICES);
  await ana.sync();
  const tablet = await server.signIn(ana);
  await tablet.sync();

  expect((await rowsOf(tablet, 'groups')).map(({ name }) => name).sort()).toEqual([
    'Alps (EUR)',
    'Alps (JPY)',
  ]);
  expect(await balancesOn(tablet, euros)).toEqual({ Ben: 1667, Ana: 2666, Chi: -4333 });
  expect(await balancesOn(tablet, yen)).toEqual({ Ben: -1000, Ana: 2000, Chi: -1000 });
  const members = (await rowsOf(tablet, 'members')).filter(({ scopeId }) => scopeId === euros);
  expect(members.sort((a, b) => a.position - b.position)).toMatchObject([
    { name: 'Ben', userId: null, active: true },
    { name: 'Ana', userId: ana.userId, active: true },
    { name: 'Chi', userId: null, active: false },
  ]);
});

it('carries a history longer than one push, in the file’s order and without filling the feed', async () => {
  const ana = await server.signUp('Ana');
  const progress = [];
  const [groupId] = await importSplitwise(ana.store, LONG, CHOICES, (stored) => progress.push(stored));
  expect(progress).toEqual([500, 1000, 1100]);
  await ana.sync();
  const tablet = await server.signIn(ana);
  await tablet.sync();

  const listed = await readEntries(tablet.store.db, groupId, {});
  expect(listed.map((entry) => entry.description).reverse()).toEqual(
    LONG.entries.map((entry) => entry.description),
  );
  expect((await rowsOf(tablet, 'activities')).filter(({ refTable }) => refTable === 'expenses')).toEqual([]);
});

it('stores nothing when it fails part of the way', async () => {
  const ana = await server.signUp('Ana');
  const entries = LONG.entries.with(-1, { ...LONG.entries[0], amountMinor: 1 });
  await expect(importSplitwise(ana.store, { ...LONG, entries }, CHOICES)).rejects.toMatchObject({
    code: 'invalid_row',
  });
  for (const table of ['groups', 'expenses', 'outbox']) expect(await rowsOf(ana, table)).toEqual([]);
});

it('refuses more groups than a person can be in', async () => {
  const ana = await server.signUp('Ana');
  await server.groupOf([ana]);
  const [group] = await rowsOf(ana, 'groups');
  await ana.store.edit(async (edit) => {
    for (let count = 2; count < LIMITS.scopesPerUser; count++)
      await createGroup(edit, group, [{ name: 'Ana', userId: ana.userId }]);
  });
  await expect(importSplitwise(ana.store, MIXED, CHOICES)).rejects.toMatchObject({ code: 'too_many_scopes' });
});
