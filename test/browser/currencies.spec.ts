import { plusDays, today } from '@fairpenny/core/dates';
import { madeUpRatesFile } from '../../dev/madeUpRates';
import { enter, pick, radio, saveNew, storedExpenses, trio } from './expensesSteps';
import { button, expect, goOffline, goOnline, input, shown, test } from './fixtures';

async function chooseCurrency(page, code) {
  await button(page, /^Currency: /).click();
  await page.getByRole('dialog').getByLabel('Search').fill(code);
  await radio(page, code).first().click();
}

/** The editor, with no network from the moment that the rates have been cached ahead of need. */
async function offlineEditor(open, ana, add) {
  const page = await open(ana, add, { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });
  await expect
    .poll(() => page.evaluate(() => performance.getEntries().some(({ name }) => name.includes('/rates/'))))
    .toBe(true);
  await goOffline(page);
  return page;
}

test("Acceptance 6: yesterday's dollars are converted at yesterday's cached rate", async ({
  server,
  open,
}) => {
  const yesterday = plusDays(today(), -1);
  const [, dollarsPerEuro] = madeUpRatesFile().match(`${yesterday},EUR,USD,(.+)`);
  const euros = (100 / dollarsPerEuro).toFixed(2);
  const { ana, add } = await trio(server);
  const page = await offlineEditor(open, ana, add);

  await enter(page, '100', 'Hotel');
  await chooseCurrency(page, 'USD');
  await expect(shown(page, 'Estimated')).toBeVisible();
  await button(page, /^Date/).click();
  await button(page, 'Yesterday').click();
  await expect(shown(page, `= €${euros}`)).toBeVisible();
  await expect(shown(page, 'Estimated')).toHaveCount(0);
  await saveNew(page);
  await expect(shown(page, `= €${euros}`)).toBeVisible();

  await goOnline(page);
  expect(await storedExpenses(ana, 1)).toMatchObject([
    {
      date: yesterday,
      rateDate: yesterday,
      rateKind: 'published',
      groupAmountMinor: Math.round(euros * 100),
    },
  ]);
});

test('Dong, which has no published rate, takes a typed one or what the bank charged', async ({
  server,
  open,
}) => {
  const { ana, add } = await trio(server, { type: 'trip' });
  const page = await offlineEditor(open, ana, add);
  await chooseCurrency(page, 'VND');
  await enter(page, '270.000', 'Phở');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a rate above zero.')).toBeVisible();
  await input(page, 'VND for 1 EUR').fill('27000');
  await expect(shown(page, '= €10.00')).toBeVisible();
  await saveNew(page);

  await button(page, 'Add another').click();
  await expect(input(page, 'VND for 1 EUR')).toHaveValue('27000');
  await enter(page, '2,700,000', 'Homestay');
  await saveNew(page);
  await expect(shown(page, '= €100.00')).toBeVisible();

  await button(page, 'Edit').click();
  await pick(page, /^= €100.00/, "Bank's amount");
  await input(page, 'Amount my bank charged (EUR)').fill('101.75');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'You lent €67.83')).toBeVisible();

  await goOnline(page);
  expect(await storedExpenses(ana, 2)).toMatchObject([
    { amountMinor: 270_000, groupAmountMinor: 1000, rateKind: 'typed', categoryId: 'dining' },
    { amountMinor: 2_700_000, groupAmountMinor: 10_175, rateKind: 'charged' },
  ]);
});
