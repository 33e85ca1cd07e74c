import { readFile } from 'node:fs/promises';
import { STARTING_IDS } from '@fairpenny/core/budgeting';
import { plusDays, startOf, today } from '@fairpenny/core/dates';
import { expenseDraft } from '../../dev/drafts';
import { readPots, savePot } from '../../frontend/src/features/budget/pots';
import { stopSeries } from '../../frontend/src/features/budget/repeatingWrites';
import { changeCurrency } from '../../frontend/src/features/budget/settings';
import { updateTransaction } from '../../frontend/src/features/budget/writes';
import { budgetOn, couple } from '../support/budgets';
import { addTransaction, choose } from './budgetSteps';
import { button, expect, goOffline, goOnline, input, shown, test } from './fixtures';

test('A couple edits their household offline, and both see the same afterwards', async ({ server, open }) => {
  const { ana, ben, home } = await couple(server);
  const rentDay = plusDays(today(), 2);
  const budget = await budgetOn(ana, home).read();
  await budgetOn(ana, home).addRule({ date: rentDay });
  await ana.store.edit((edit) =>
    savePot(edit, budget, { name: 'Sofa', targetMinor: 60_000, savedMinor: 0, dueDate: null }),
  );
  await ana.sync();

  const pages = [];
  for (const [user, amount] of [
    [ana, '30'],
    [ben, '45'],
  ]) {
    const page = await open(user, '/budget');
    pages.push(page);
    await expect(button(page, 'Our home')).toBeVisible();
    await goOffline(page);
    await page.clock.setSystemTime(startOf(rentDay).setHours(12));
    await page.reload();
    await addTransaction(page, '500', `${user.displayName}'s secret`);
    await button(page, 'Our home').click();
    await expect(button(page, /Spent €900.00/)).toBeVisible();
    await addTransaction(page, amount, 'Market');
    await button(page, 'Pots').click();
    await button(page, 'Add money to Sofa').click();
    await input(page, 'Amount').fill(amount);
    await button(page, 'Save').click();
  }

  for (const page of pages) await goOnline(page);
  for (const page of pages) {
    await expect(button(page, /^Sofa €75.00/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /Spent €975.00/)).toBeVisible();
    await expect(button(page, /^Rent .*-€900.00$/)).toHaveCount(1);
  }
  for (const { transport, displayName } of [ana, ben]) {
    const secrets = JSON.stringify(await transport.pull({})).match(/\w+'s secret/g);
    expect(new Set(secrets)).toEqual(new Set([`${displayName}'s secret`]));
  }
});

test('A household is made, gets shares and a moved transaction, and is exported, deleted and restored', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const group = await server.groupOf([ana, 'Chi']);
  await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 3000)));
  await budgetOn(ana).add({ description: '=Lamp', amountMinor: -2000, categoryId: STARTING_IDS.household });
  await ana.sync();
  const page = await open(ana, '/budget');
  await button(page, 'New household').click();
  await input(page, 'Name').fill('Nest');
  await button(page, 'Create household').click();
  await choose(page, 'Lisbon My budget', 'Nest');
  await button(page, 'Save').click();
  await button(page, 'Open the budget').click();
  await expect(button(page, /Spent €15.00/)).toBeVisible();

  await button(page, 'My budget').click();
  await button(page, /^=Lamp/).click();
  await choose(page, /^Counts in/, 'Nest');
  await button(page, 'Save').click();
  await expect(shown(page, 'Add a transaction or import')).toBeVisible();
  await button(page, 'Nest').click();
  await expect(button(page, 'You €35.00 100% of spending')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `${today()},'=Lamp,Home,-20.00,EUR,,,,Ana,Ana`,
  );

  await button(page, 'Household settings').click();
  await button(page, /^Delete household/).click();
  await expect(button(page, /Spent €15.00/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Spent €35.00/)).toBeVisible();
});

test('An open editor neither relabels an amount nor overrules what a co-owner changes meanwhile', async ({
  server,
  open,
}) => {
  const { ana, ben, home } = await couple(server);
  const budget = await budgetOn(ben, home).read();
  const [ramen] = await budgetOn(ben, home).add({
    description: 'Ramen',
    amountMinor: -1000,
    currency: 'JPY',
    typedRate: '0.01',
  });
  await ben.store.edit((edit) =>
    savePot(edit, budget, { name: 'Sofa', targetMinor: 60_000, savedMinor: 0, dueDate: null }),
  );
  await ben.sync();
  const page = await open(ana, '/budget');
  await button(page, 'Our home').click();

  /** Ben's change reaches Ana's device before she saves. */
  async function saveAfter(news, change) {
    const pulled = page.waitForResponse(
      async (response) =>
        response.url().includes('/sync/pull') && (await response.text()).includes(`"${news}"`),
    );
    const stored = pulled.then(() => page.waitForRequest(/sync\/wait/));
    await ben.store.edit(change);
    await ben.sync();
    await stored;
    await button(page, 'Save').click();
  }
  const saveAfterDoubling = (currency) =>
    saveAfter(currency, (edit) => changeCurrency(edit, home, currency, '2'));

  await button(page, /^Ramen/).click();
  await expect(input(page, 'Description')).toHaveValue('Ramen');
  await saveAfter('Udon', (edit) => updateTransaction(edit, ramen, { description: 'Udon' }));

  await button(page, /^Udon/).click();
  await input(page, 'Note').fill('Lunch');
  await saveAfterDoubling('GBP');
  await expect(button(page, /Spent £20.00/)).toBeVisible();

  await button(page, 'Edit limits').click();
  await button(page, 'Groceries').click();
  await input(page, 'Monthly limit (GBP)').fill('100');
  await saveAfterDoubling('USD');
  await expect(button(page, 'Groceries US$200.00')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Pots').click();
  await button(page, 'Add money to Sofa').click();
  await input(page, 'Amount').fill('30');
  await saveAfterDoubling('CAD');
  await expect(button(page, /^Sofa CA\$60.00/)).toBeVisible();
});

test('A share that is sent to the household offline counts there at once', async ({ server, open }) => {
  const { ana, group } = await couple(server);
  await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 3000)));
  await ana.sync();
  const page = await open(ana, '/budget');
  await button(page, /^Dinner/).click();
  await goOffline(page);
  await choose(page, /^My share counts in/, 'Our home');
  await button(page, 'Save').click();
  await expect(shown(page, /your shares count in “Our home”/)).toBeVisible();
  await expect(shown(page, 'Add a transaction or import')).toBeVisible();

  await button(page, 'Our home').click();
  await expect(button(page, /Spent €15.00/)).toBeVisible();
  await button(page, /^Dinner/).click();
  await expect(shown(page, /after the next sync/)).toBeVisible();
  await goOnline(page);
  await expect(shown(page, /after the next sync/)).toBeHidden();
  await expect(shown(page, '-€15.00')).toBeVisible();
});

test('An open editor keeps what was typed when a co-owner takes its subject away', async ({
  server,
  open,
}) => {
  const { ana, ben, home, household } = await couple(server);
  const budget = await budgetOn(ana, home).read();
  const rule = await budgetOn(ana, home).addRule({});
  const pot = await ana.store.edit((edit) =>
    savePot(edit, budget, { name: 'Sofa', targetMinor: 60_000, savedMinor: 0, dueDate: null }),
  );
  const meanwhile = (change) => ana.store.edit(change).then(() => ana.sync());
  await ana.sync();
  const page = await open(ben, '/budget');
  await button(page, 'Our home').click();

  await button(page, 'Repeating').click();
  await button(page, /^Rent/).click();
  await button(page, 'Edit').click();
  await input(page, 'Amount').fill('950');
  await meanwhile((edit) => stopSeries(edit, rule, plusDays(today(), 1)));
  await expect(shown(page, /just stopped this series/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^This one only/)).toBeDisabled();
  await button(page, /^This and future/).click();
  await expect(button(page, /-€950.00/)).toHaveCount(13);
  await button(page, 'Back').click();
  await expect(button(page, /^Rent .*-€950.00/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Pots').click();
  for (const [opener, field, amount] of [
    ['Add money to Sofa', 'Amount', '30'],
    [/^Sofa/, 'Saved so far (EUR)', '45'],
  ]) {
    await button(page, opener).click();
    await input(page, field).fill(amount);
    await meanwhile((edit) => edit.remove('pots', [pot]));
    await expect(shown(page, 'This pot has just been deleted.')).toBeVisible();
    await button(page, 'Save').click();
    await expect(shown(page, /Restore it first/)).toBeVisible();
    await button(page, 'Restore').click();
    await button(page, 'Save').click();
    await expect(button(page, new RegExp(`^Sofa €${amount}.00`))).toBeVisible();
    await expect.poll(() => ana.sync().then(() => readPots(ana.store.db, budget))).toHaveLength(1);
  }

  await button(page, 'New pot').click();
  await input(page, 'Name').fill('Bikes');
  await input(page, 'Target (EUR)').fill('800');
  const stored = page
    .waitForResponse(async (response) => /"households".*"deleted":true/.test(await response.text()))
    .then(() => page.waitForRequest(/sync\/wait/));
  await meanwhile((edit) => edit.remove('households', [household]));
  await stored;
  await button(page, 'Save').click();
  await expect(shown(page, /household has been deleted/)).toBeVisible();
  await expect(input(page, 'Name')).toHaveValue('Bikes');
});
