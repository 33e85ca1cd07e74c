import { plusMonths, today } from '@fairpenny/core/dates';
import { expenseDraft } from '../../dev/drafts';
import { saveWithFuture } from '../../frontend/src/features/expenses/series';
import { rowsOf } from '../support/people';
import { button, expect, input, shown, test } from './fixtures';
import { enter, pick, radio, saveNew, storedExpenses, trio } from './expensesSteps';

const sharesOf = (expense) => expense.shares.map((share) => share.amountMinor);

test('Acceptance 2: percentages that do not total 100 disable Save', async ({ server, open }) => {
  const { ana, add } = await trio(server);
  const page = await open(ana, add);
  await enter(page, '30', 'Dinner');
  await pick(page, /^Split/, 'Percent');
  await input(page, 'Percent for Ana').fill('50');
  await input(page, 'Percent for Ben').fill('40');
  await expect(page.getByRole('dialog')).toContainText(/Must total 100%.*10% left/);
  await button(page, 'Done').click();
  await expect(shown(page, 'Must total 100%', { exact: true })).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();

  await button(page, /^Split/).click();
  await button(page, 'Share the rest').click();
  await button(page, 'Done').click();
  await saveNew(page);
  expect((await storedExpenses(ana, 1)).map(sharesOf)).toEqual([[1500, 1200, 300]]);
});

test('An expense with several payers is entered, edited, deleted and restored', async ({ server, open }) => {
  const { ana, add } = await trio(server);
  const page = await open(ana, add);
  await expect(input(page, 'Amount')).toBeFocused();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter an amount.', 'Please fill this in.']);
  await input(page, 'Amount').fill('-5');
  await expect(shown(page, 'switch on Refund')).toBeVisible();

  await enter(page, '12,40+8.80*2', 'Taxi');
  await pick(page, /^Paid by/, 'Several people');
  await input(page, 'Paid by Ana').fill('20');
  await expect(page.getByRole('dialog')).toContainText('€10.00 left');
  await input(page, 'Paid by Ben').click();
  await button(page, 'Put the rest here').click();
  await expect(input(page, 'Paid by Ben')).toHaveValue('10.00');
  await button(page, 'Done').click();
  await pick(page, /^Split/, 'Amounts');
  await input(page, 'Amount for Ana').fill('31');
  await expect(page.getByRole('dialog')).toContainText('€1.00 too much');
  await input(page, 'Amount for Ana').fill('4.99');
  await button(page, 'Share the rest').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').dblclick();
  await expect(shown(page, 'You lent €15.01')).toBeVisible();
  const [saved] = await storedExpenses(ana, 1);
  expect([saved.categoryId, sharesOf(saved)]).toEqual(['transport', [499, 1251, 1250]]);

  const address = page.url();
  await button(page, 'Edit').click();
  await pick(page, /^Paid by/, 'One person');
  await radio(page, 'Chi').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'You borrowed €4.99')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page, 'Undo').click();
  await button(page, /Taxi/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No expenses yet')).toBeVisible();
  await page.goto(address);
  await button(page, 'Restore').click();
  await expect(shown(page, 'You borrowed €4.99')).toBeVisible();
});

test("Entry is quick with the group's habits, its default split and duplicates", async ({ server, open }) => {
  const { ana, add } = await trio(server);
  const page = await open(ana, add);
  await enter(page, '40', 'Veg box');
  await pick(page, /^Category/, 'Groceries');
  await pick(page, /^Split/, 'Shares');
  await button(page, 'One share more for Ben').click();
  await page.getByRole('switch', { name: 'Default for this group' }).click();
  await button(page, 'Done').click();
  await saveNew(page);

  await button(page, 'Add another').click();
  await input(page, 'Amount').fill('8');
  await button(page, 'Veg box').click();
  await page.getByRole('switch', { name: 'Refund' }).click();
  await saveNew(page);
  await expect(shown(page, 'You pass on €6.00')).toBeVisible();

  await button(page, 'Duplicate').click();
  await input(page, 'Amount').fill('4');
  await saveNew(page);
  const expenses = await storedExpenses(ana, 3);
  expect(expenses.map((expense) => [expense.categoryId, ...sharesOf(expense)])).toEqual([
    ['groceries', 1000, 2000, 1000],
    ['groceries', -200, -400, -200],
    ['groceries', -100, -200, -100],
  ]);
});

test('Someone who has moved out stays on old expenses and off new ones', async ({ server, open }) => {
  const { ana, group } = await trio(server);
  const chi = (await rowsOf(ana, 'members')).find(({ name }) => name === 'Chi');
  const expense = await ana.store.edit(async (edit) => {
    await edit.save('members', { ...chi, active: false });
    return edit.save('expenses', expenseDraft(group, 3000));
  });
  await ana.sync();
  const page = await open(ana, `/groups/${group.id}/expenses/${expense.id}/edit`);
  await input(page, 'Amount').fill('60');
  await button(page, 'Save').click();
  await expect(shown(page, 'Chi has moved out')).toBeVisible();
  await button(page, /anyway/).click();
  await expect(shown(page, 'You lent €40.00')).toBeVisible();

  await button(page, /Amount: €30.00 → €60.00/).click();
  await button(page, 'Restore the earlier version').click();
  await button(page, /anyway/).click();
  await expect(shown(page, 'You lent €20.00')).toBeVisible();

  await button(page, 'Duplicate').click();
  await saveNew(page);
  await expect(shown(page, 'You lent €15.00')).toBeVisible();
});

test('Ending a series in the past asks before it deletes the later months', async ({ server, open }) => {
  const { ana, group } = await trio(server);
  const draft = expenseDraft(group, 90_000, { date: plusMonths(`${today().slice(0, 8)}01`, -3) });
  const chi = (await rowsOf(ana, 'members')).find(({ name }) => name === 'Chi');
  const first = await ana.store.edit((edit) =>
    saveWithFuture(edit, draft, { frequency: 'monthly', endDate: null }, today()),
  );
  await ana.sync();
  await ana.store.edit((edit) => edit.save('members', { ...chi, active: false }));
  await ana.sync();

  const page = await open(ana, `/groups/${group.id}/expenses/${first.id}/edit`);
  await radio(page, 'This and future').click();
  await pick(page, /^Repeats/, 'Never');
  await button(page, 'Save').click();
  await expect(shown(page, 'Delete 3 later expenses?')).toBeVisible();
  await expect(shown(page, 'Chi has moved out')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'You get back €2,400.00')).toBeVisible();
});

test('One month can be moved past the end of its series', async ({ server, open }) => {
  const { ana, group } = await trio(server);
  const repeat = { frequency: 'monthly', endDate: plusMonths(today(), 1) };
  const first = await ana.store.edit((edit) =>
    saveWithFuture(edit, expenseDraft(group, 90_000), repeat, today()),
  );
  await ana.store.edit((edit) => edit.save('expenses', { ...first, date: plusMonths(today(), 2) }));
  await ana.sync();
  const page = await open(ana, `/groups/${group.id}/expenses/${first.id}/edit`);
  await input(page, 'Amount').fill('600');
  await button(page, 'Save').click();
  await expect(shown(page, 'You lent €400.00')).toBeVisible();
});

test('Rent repeats, is changed for one month and for the future, and stops', async ({ server, open }) => {
  const { ana, group } = await trio(server);
  const date = plusMonths(`${today().slice(0, 8)}01`, -3);
  const first = await ana.store.edit((edit) =>
    edit.save('expenses', expenseDraft(group, 90_000, { description: 'Rent', date })),
  );
  await ana.sync();
  const editorOf = ({ id }) => `/groups/${group.id}/expenses/${id}/edit`;
  const page = await open(ana, editorOf(first));
  await pick(page, /^Repeats/, 'Monthly');
  await expect(shown(page, 'Also adds the 3 that have fallen due since.')).toBeVisible();
  await button(page, 'Save').click();
  const [, second, third] = await storedExpenses(ana, 4);

  for (const [expense, amount, reach] of [
    [second, '600', 'This one only'],
    [third, '960', 'This and future'],
  ]) {
    await page.goto(editorOf(expense));
    await input(page, 'Amount').fill(amount);
    await radio(page, reach).click();
    await button(page, 'Save').click();
    await expect(button(page, /^Monthly/)).toBeVisible();
  }
  const amounts = async () => (await storedExpenses(ana, 4)).map((expense) => expense.amountMinor / 100);
  await expect.poll(amounts).toEqual([900, 600, 960, 960]);

  await button(page, /^Monthly/).click();
  await button(page, /^Rent.*€960.00/).click();
  await input(page, 'Amount').fill('990');
  await button(page, 'Save').click();
  await button(page, 'Stop Rent').click();
  await expect(shown(page, 'Nothing repeats yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Rent.*€990.00/)).toBeVisible();

  await page.clock.setSystemTime(`${plusMonths(date, 4)}T12:00`);
  await page.reload();
  expect((await storedExpenses(ana, 5)).at(-1).amountMinor).toBe(99_000);

  await button(page, /^Rent.*€990.00/).click();
  await button(page, /^Next date/).click();
  await shown(page, 'Today', { exact: true }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose a day after the last one that was added')).toBeVisible();
});

test("The date is the phone's own day, and the same day everywhere", async ({ server, open }) => {
  const { ana, group, add } = await trio(server);
  const auckland = await open(ana, '/', { timezoneId: 'Pacific/Auckland' });
  await auckland.clock.setSystemTime('2026-07-31T12:30Z');
  await auckland.goto(add);
  await enter(auckland, '9', 'Midnight snack');
  await saveNew(auckland);
  const [expense] = await storedExpenses(ana, 1);
  expect(expense.date).toBe('2026-08-01');

  const options = { timezoneId: 'America/Los_Angeles', locale: 'en-US' };
  const losAngeles = await open(ana, `/groups/${group.id}/expenses/${expense.id}`, options);
  await expect(shown(losAngeles, 'Sat, Aug 1, 2026')).toBeVisible();
});
