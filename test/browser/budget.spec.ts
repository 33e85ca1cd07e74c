import { STARTING_IDS } from '@fairpenny/core/budgeting';
import { plusMonths, today } from '@fairpenny/core/dates';
import { expenseDraft } from '../../dev/drafts';
import { savePot } from '../../frontend/src/features/budget/pots';
import { budgetOn } from '../support/budgets';
import { addTransaction, choose, chooseCurrency } from './budgetSteps';
import { button, expect, goOffline, input, shown, tab, test } from './fixtures';

async function person(server) {
  const ana = await server.signUp('Ana');
  await ana.sync();
  return ana;
}

test('Acceptance 8: with start day 25, the 26th lies in a month that runs to the 24th', async ({
  server,
  open,
}) => {
  const page = await open(await person(server), '/settings');
  await page.clock.setSystemTime(new Date(new Date().getFullYear(), 2, 26, 12));
  await choose(page, /^Month starts on/, 'Day 25');
  await tab(page, 'Budget').click();
  await expect(page.getByRole('heading', { name: '25 Mar – 24 Apr' })).toBeVisible();
  await expect(shown(page, 'Add a transaction or import')).toBeVisible();
});

test('Acceptance 9: a pot of 600 that is due in six months suggests 100', async ({ server, open }) => {
  const ana = await person(server);
  const budget = await budgetOn(ana).read();
  await ana.store.edit((edit) =>
    savePot(edit, budget, {
      name: 'Bike',
      targetMinor: 60_000,
      savedMinor: 0,
      dueDate: plusMonths(today(), 6),
    }),
  );
  await ana.sync();
  const page = await open(ana, '/budget');
  await button(page, 'Pots').click();
  await expect(shown(page, '€100.00 per month')).toBeVisible();

  await button(page, /^Bike/).click();
  await input(page, 'Saved so far (EUR)').fill('-300');
  await button(page, 'Save').click();
  await expect(shown(page, /zero/)).toBeVisible();
  await input(page, 'Saved so far (EUR)').fill('300');
  await expect(shown(page, '€50.00 per month')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^Bike €300.00/)).toBeVisible();
});

test('Acceptance 10: "this one only" leaves the following month alone', async ({ server, open }) => {
  const page = await open(await person(server), '/budget');
  await button(page, 'Repeating').click();
  await button(page, 'New repeating item').click();
  await input(page, 'Amount').fill('50');
  await input(page, 'Description').fill('Gym');
  await button(page, 'Save').click();
  await button(page, /^Gym/).click();
  await button(page, 'Edit').click();
  await input(page, 'Amount').fill('70');
  await button(page, 'Save').click();
  await button(page, /^This one only/).click();
  await expect(button(page, /Changed -€70.00$/)).toBeVisible();

  await page.goto('/budget');
  for (const amount of ['70', '50']) {
    await button(page, 'Next month').click();
    await expect(button(page, new RegExp(`Still to pay €${amount}.00`))).toBeVisible();
  }
});

test('The month on view outlasts a reload', async ({ server, open }) => {
  const ana = await person(server);
  await budgetOn(ana).add({ amountMinor: -1234, date: plusMonths(today(), -1) });
  await ana.sync();
  const page = await open(ana, '/budget');
  await button(page, 'Previous month').click();
  await expect(page).toHaveURL(/month=/);
  await page.reload();
  await expect(button(page, /Spent €12.34/)).toBeVisible();
  await button(page, 'Back to this month').click();
  await expect(page).toHaveURL(/budget$/);
});

test('Acceptance 11: an entry of 11.99 for a subscription of 9.99 raises an alert, offline too', async ({
  server,
  open,
}) => {
  const ana = await person(server);
  await budgetOn(ana).addRule({
    description: 'Streamy',
    amountMinor: -999,
    isSubscription: true,
    categoryId: STARTING_IDS.subscriptions,
  });
  await ana.sync();
  const page = await open(ana, '/budget', { permissions: ['notifications'] });
  await expect(button(page, /Spent €9.99/)).toBeVisible();
  await goOffline(page);
  await page.evaluate(() => {
    window.notified = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, [title, options]) => window.notified.push(options.body) && new Real(title, options),
    });
  });
  await addTransaction(page, '11.99', 'Streamy');

  const alert = 'Streamy went up from €9.99 to €11.99.';
  await expect(shown(page, alert)).toBeVisible();
  await expect(button(page, /^Subscriptions €11.99/)).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.notified)).toEqual([alert]);
});

test('A share passes a limit, is re-filed, and leads back to its expense', async ({ server, open }) => {
  const ana = await person(server);
  const group = await server.groupOf([ana, 'Ben']);
  await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 9000, { categoryId: 'dining' })));
  await ana.sync();
  const page = await open(ana, '/budget');
  await button(page, 'Edit limits').click();
  await button(page, 'Eating out').click();
  await input(page, 'Monthly limit (EUR)').fill('40');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Eating out €45.00 €5.00 over of €40.00').click();

  await button(page, /^Dinner Your share · Lisbon/).click();
  await choose(page, 'Category Eating out', 'Gifts');
  await expect(button(page, 'Category Gifts')).toBeVisible();
  await button(page, 'Open the expense').click();
  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}/expenses/`));
});

test('A foreign amount asks for its rate, and a new base currency converts at one that can be corrected', async ({
  server,
  open,
}) => {
  const page = await open(await person(server), '/budget');
  await button(page, 'Add transaction').click();
  await chooseCurrency(page, 'Currency: EUR', 'MNT');
  await input(page, 'Amount').fill('40000');
  await expect(shown(page, /^No rate is known for MNT/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a rate above zero.')).toBeVisible();
  await input(page, '1 MNT in EUR').fill('0.00025');
  await button(page, 'Save').click();
  await expect(button(page, /Spent €10.00/)).toBeVisible();

  await tab(page, 'Settings').click();
  await chooseCurrency(page, /^Base currency/, 'GBP');
  await input(page, '1 EUR in GBP').fill('85');
  await button(page, 'Convert').click();
  await button(page, 'Rate for EUR 1 EUR = 85 GBP').click();
  await input(page, '1 EUR in GBP').fill('0.85');
  await button(page, 'Save').click();
  await tab(page, 'Budget').click();
  await expect(button(page, /Spent £8.50/)).toBeVisible();
});
