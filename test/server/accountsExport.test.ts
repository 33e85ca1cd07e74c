import { STARTING_IDS } from '@fairpenny/core/budgeting';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { vacate } from '../../backend/src/groups/vacate';
import { expenseDraft } from '../../dev/drafts';
import { fetchExport } from '../../frontend/src/features/account/fetchExport';
import { addTransactions } from '../../frontend/src/features/budget/writes';
import { postComment } from '../../frontend/src/features/comments/writes';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const [OWN_IBAN, OTHER_IBAN] = ['DE89370400440532013000', 'NL91ABNA0417164300'];

const save = (device, table, draft) => device.store.edit((edit) => edit.save(table, draft));

async function exportOf({ api }) {
  const zip = await JSZip.loadAsync(await fetchExport(api));
  const read = (path) => zip.file(path)[0].async('text');
  return {
    json: async (path) => JSON.parse(await read(path)),
    csv: async (path) => Papa.parse(await read(path), { header: true, skipEmptyLines: true }).data,
    everything: (await Promise.all(zip.file(/./).map((file) => file.async('text')))).join(),
  };
}

it("holds the user's data readably and exactly, and nothing that is private to others", async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben], { name: '../Köln / 東京' });
  const inYen = { description: '=Sushi', currency: 'JPY', rate: '0.0062', rateKind: 'typed' };
  const expense = await save(ana, 'expenses', expenseDraft(group, 10_000, inYen));
  const photo = await save(ana, 'photos', {
    scopeId: group.id,
    expenseId: expense.id,
    kind: 'image',
    storageKey: null,
  });
  await postComment(ana.store, expense, 'Thanks, @Ben!');
  const pay = { date: '2026-03-01', amountMinor: 250_050, categoryId: STARTING_IDS.salary };
  await ana.store.edit((edit) => addTransactions(edit, ana.userId, [pay]));
  for (const [device, iban] of [
    [ben, OTHER_IBAN],
    [ana, OWN_IBAN],
  ]) {
    await save(device, 'profiles', { ...(await rowsOf(device, 'profiles'))[0], iban });
    await device.sync();
  }
  await server.services.transact((work) => work.put('photos', { ...photo, storageKey: photo.id }));

  const { json, csv, everything } = await exportOf(ana);
  expect(await json(/^account/)).toMatchObject({ email: ana.email });
  expect(await csv(/^personal\/profiles/)).toMatchObject([{ displayName: 'Ana', iban: OWN_IBAN }]);
  expect(await csv(/^personal\/transactions/)).toMatchObject([{ amount: '2500.50', categoryId: 'salary' }]);
  expect(await csv(/^groups\/Köln-東京-\w+\/expenses/)).toMatchObject([
    {
      description: "'=Sushi",
      amount: '10000',
      groupAmount: '62.00',
      payers: 'Ana 10000 JPY',
      shares: 'Ana 31.00 EUR; Ben 31.00 EUR',
      createdBy: 'Ana',
    },
  ]);
  expect(await json(/json\/expenses/)).toEqual(await rowsOf(ana, 'expenses'));
  expect(await csv(/comments.csv/)).toMatchObject([{ text: 'Thanks, @Ben!' }]);
  expect(await csv(/photos.csv/)).toMatchObject([
    { expenseId: expense.id, storageKey: `${server.url}/photos/${photo.id}` },
  ]);
  for (const hidden of [OTHER_IBAN, ben.email, '$argon2']) expect(everything).not.toContain(hidden);
});

it('holds only their own comments of a group that they have left', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben]);
  const expense = await save(ana, 'expenses', expenseDraft(group, 3000));
  await postComment(ana.store, expense, 'My treat');
  await ana.sync();
  await server.services.transact(async (work) =>
    vacate(work, await work.get('members', group.id, group.memberIds[0]), ana.userId),
  );
  await ben.sync();
  await save(ben, 'expenses', { ...expense, description: 'Behind her back' });
  await postComment(ben.store, expense, 'Behind her back');
  await ben.sync();

  const { csv, everything } = await exportOf(ana);
  expect(await csv(/^left\/.*comments.csv/)).toMatchObject([{ text: 'My treat' }]);
  expect(everything).not.toContain('Behind her back');
});

it('loses no row of a long list, also when the access token has to be renewed first', async () => {
  const ana = await server.signUp('Ana');
  const group = await server.groupOf([ana, 'Ben']);
  const drafts = Array.from({ length: 1100 }, (_, index) => expenseDraft(group, index + 1));
  await ana.store.edit((edit) => edit.saveAll('expenses', drafts));
  await ana.sync();
  await server.database.query('update sessions set access_expires_at = now()');

  const { csv, json } = await exportOf(ana);
  const rows = await csv(/expenses.csv/);
  expect(new Set(rows.map(({ amount }) => amount)).size).toBe(1100);
  expect(new Set(rows.map(({ description }) => description))).toEqual(new Set(['Dinner']));
  expect(await json(/json\/expenses/)).toHaveLength(1100);
});
