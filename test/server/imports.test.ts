import { STARTING_IDS } from '@fairpenny/core/budgeting';
import { plusDays, today } from '@fairpenny/core/dates';
import { readBudgetFile } from '@fairpenny/core/imports';
import {
  filingSuggester,
  findAlreadyCounted,
  isTicked,
  periodOf,
  SUGGESTED_TICKS,
  toPreviewRows,
} from '@fairpenny/core/preview';
import { describe, expect, test } from 'vitest';
import { expenseDraft } from '../../dev/drafts';
import { moveTransaction, updateTransaction } from '../../frontend/src/features/budget/writes';
import { readComparisons } from '../../frontend/src/features/imports/comparisons';
import { importRows, undoImport } from '../../frontend/src/features/imports/writes';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { budgetOn, couple, syncAll } from '../support/budgets';
import { rowsOf } from '../support/people';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const METRO = '2026-03-05,METRO,-3.20';

/** The preview of a CSV, as it stands before the user changes anything. */
async function previewOf(
  device,
  lines,
  budgetId = device.userId,
  header = 'Date,Description,Amount,Category',
) {
  const csv = [header, ...lines].join('\n');
  const rows = toPreviewRows((await readBudgetFile(Buffer.from(csv), { currency: 'EUR' })).rows, String);
  const budget = await budgetOn(device, budgetId).read();
  const { stored, moves, habits } = await readComparisons(
    device.store.db,
    device.userId,
    budget,
    periodOf(rows),
  );
  const findings = findAlreadyCounted(rows, stored, moves);
  const suggest = filingSuggester(budget.categories, ({ name, starter }) => name || starter, habits);
  const ticked = rows
    .filter(({ id }) => isTicked(id, SUGGESTED_TICKS, findings))
    .map((row) => ({ row, filing: suggest(row) }));
  return {
    findings: rows.map(({ id }) => findings.get(id)),
    ticked: ticked.map(({ row }) => row.description),
    accept: () => importRows(device.store, { budgetId, origin: 'import', rows: ticked }),
  };
}
const importInto = async (...what) => (await previewOf(...what)).accept();

test("a file's memo becomes the transaction's note", async () => {
  const { ana } = await couple(server);
  await importInto(ana, ['2026-03-05,Bakery,-3.20,For the office'], ana.userId, 'Date,Payee,Amount,Memo');
  expect(await rowsOf(ana, 'transactions')).toMatchObject([
    { description: 'Bakery', note: 'For the office' },
  ]);
});

describe('no double counting', () => {
  test('A pays 100 for A and B, and imports that line and the +50: spent is 50 and income 0', async () => {
    const { ana, ben, group } = await couple(server);
    const [toMemberId, fromMemberId] = group.memberIds;
    await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 10_000)));
    await recordPayment(ana.store, group, { fromMemberId, toMemberId, amountMinor: 5000 });
    await syncAll(ana, ben);

    const preview = await previewOf(ana, [`${today()},TRATTORIA,-100.00`, `${today()},B. MEYER,50.00`]);
    expect(preview.findings).toMatchObject([
      { move: { kind: 'expense', label: 'Dinner', groupName: 'Lisbon' } },
      { move: { kind: 'received', label: 'Ben' } },
    ]);
    await preview.accept();
    expect(await budgetOn(ana).month()).toMatchObject({ spentMinor: 5000, incomeMinor: 0 });

    const bens = await previewOf(ben, [`${today()},SHOES,-100.00`, `${today()},TO ANA,-50.00`]);
    expect(bens.ticked).toEqual(['SHOES']);
  });

  test("a group in another currency is matched in the budget's, until its expense is deleted", async () => {
    const ana = await server.signUp('Ana');
    const group = await server.groupOf([ana, 'Ben'], { currency: 'USD' });
    await ana.store.transact((local) =>
      local.upsert('rates', [{ date: today(), base: 'EUR', quote: 'USD', rate: '1.25' }]),
    );
    const expense = await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 10_000)));
    const lines = [`${today()},DINER NYC,-81.40`];
    expect((await previewOf(ana, lines)).findings).toMatchObject([{ kind: 'group', exact: false }]);

    await ana.store.edit((edit) => edit.remove('expenses', [expense]));
    expect((await previewOf(ana, lines)).ticked).toEqual(['DINER NYC']);
  });

  test("an imported charge takes its posting's place, and Undo gives that back", async () => {
    const { ana } = await couple(server);
    await budgetOn(ana).addRule({});
    const sources = async () => (await budgetOn(ana).entries()).map(({ source }) => source);
    const imported = await importInto(ana, [`${today()},Rent,-900.00`]);
    expect(await sources()).toEqual(['import']);
    await undoImport(ana.store, imported);
    expect(await sources()).toEqual(['recurring']);
  });
});

describe('import duplicates', () => {
  test('with one stored and two in the file one stays ticked, and a second import adds nothing', async () => {
    const { ana } = await couple(server);
    const categoryId = STARTING_IDS.transport;
    await budgetOn(ana).add({ date: '2026-03-05', description: 'METRO', amountMinor: -320, categoryId });
    expect((await importInto(ana, [METRO, METRO])).transactions).toMatchObject([{ categoryId }]);
    await importInto(ana, [METRO, METRO]);
    expect(await budgetOn(ana).spent()).toBe(640);
  });

  test("in a household, every co-owner's rows count", async () => {
    const { ana, ben, home } = await couple(server);
    await importInto(ben, [METRO], home);
    await syncAll(ben, ana);
    expect((await previewOf(ana, [METRO], home)).ticked).toEqual([]);
    expect((await previewOf(ana, [METRO])).ticked).toEqual(['METRO']);
  });

  test('a row that was edited or moved since its import does not come back', async () => {
    const { ana, home } = await couple(server);
    const [edited, moved] = (await importInto(ana, [METRO, METRO])).transactions;
    await ana.store.edit(async (edit) => {
      await updateTransaction(edit, edited, { description: 'Ticket', date: '2026-04-01' });
      await moveTransaction(edit, moved, home);
    });
    expect((await previewOf(ana, [METRO, METRO])).ticked).toEqual([]);
  });
});

test('a long import and its Undo reach another device whole', async () => {
  const { ana } = await couple(server);
  const tablet = await server.signIn(ana);
  const lines = Array.from({ length: 2100 }, (_, back) => `${plusDays(today(), -back)},Vet,-1.00,Pet care`);
  const imported = await importInto(ana, lines);
  await syncAll(ana, tablet);
  expect(await budgetOn(tablet).spent()).toBe(210_000);

  await undoImport(ana.store, imported);
  await syncAll(ana, tablet);
  expect(await budgetOn(tablet).spent()).toBe(0);
  expect(await rowsOf(tablet, 'categories')).toMatchObject([{ name: 'Pet care', deleted: true }]);
});
