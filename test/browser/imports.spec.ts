import { today } from '@fairpenny/core/dates';
import { drawText, pdfOf, SMALL_STATEMENT } from '../support/statements/pdf';
import { expenseDraft } from '../../dev/drafts';
import { addTransactions } from '../../frontend/src/features/budget/writes';
import { readBudget } from '../../frontend/src/features/budget/budgets';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { couple } from '../support/budgets';
import { rowsOf } from '../support/people';
import { button, expect, goOffline, goOnline, shown, test } from './fixtures';

const importPath = ({ userId }) => `/budget/${userId}/import`;
const tickOf = (page, description) => page.getByRole('checkbox', { name: description });
const radio = (page, name) => page.getByRole('radio', { name });

async function pick(page, route, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, route).click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
const pickCsv = (page, ...lines) => pick(page, /^Budgeting app/, 'export.csv', lines.join('\n'));

/** What has reached another device of the user, each as "date description amount category". */
async function importedBy(device) {
  await device.sync();
  const { categories } = await readBudget(device.store.db, device.userId, device.userId);
  const rows = (await rowsOf(device, 'transactions')).filter(
    (row) => !row.deleted && row.source === 'import',
  );
  return rows
    .map(({ date, description, amountMinor, currency, categoryId, isTransfer }) => {
      const { name, starter = isTransfer ? 'transfer' : 'none' } = categories.get(categoryId) ?? {};
      return `${date} ${description} ${amountMinor} ${currency} ${name || starter}`;
    })
    .sort();
}

test('a PDF statement is imported, after an unreadable one and a lost connection', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana, importPath(ana));
  await pick(page, /^Bank statement/, 'scan.pdf', pdfOf(['']));
  await expect(shown(page, /^Unsupported statement/)).toBeVisible();

  await goOffline(page);
  await pick(page, 'Choose another file', 'march.pdf', pdfOf(drawText(SMALL_STATEMENT)));
  await expect(shown(page, /cannot be reached/)).toBeVisible();
  await goOnline(page);
  await button(page, 'Retry').click();

  await expect(shown(page, /The rows add up.*£100\.00.*£995\.80/)).toBeVisible();
  await tickOf(page, 'Wages').click();
  await button(page, /^Corner bakery/).click();
  await button(page, /^Category/).click();
  await radio(page, 'Eating out').click();
  await button(page, 'Done').click();
  await button(page, 'Import 1 row').click();
  await expect(shown(page, '1 transaction imported')).toBeVisible();
  await expect.poll(() => importedBy(ana)).toEqual(['2025-03-13 Corner bakery -420 GBP dining']);
  await button(page, 'Show the budget').click();
  await expect(button(page, /Corner bakery.*Eating out/)).toBeVisible();
});

test("another app's export is imported offline, undone, and not imported twice", async ({ server, open }) => {
  const register = [
    'Account,Date,Payee,Category,Memo,Outflow,Inflow',
    'Checking,03/13/2026,Greenmarket,Groceries,,42.10,0.00',
    'Checking,03/14/2026,Vet,Pet care,,80.00,0.00',
    'Checking,03/15/2026,Transfer : Savings,,,200.00,0.00',
    'Checking,03/16/2026,Card check,,,0.00,0.00',
  ];
  const ana = await server.signUp('Ana');
  const page = await open(ana, importPath(ana));
  await expect(button(page, /^Budgeting app/)).toBeVisible();
  await goOffline(page);
  await pickCsv(page, ...register);
  await expect(button(page, '1 line left out')).toBeVisible();
  await button(page, 'Import 3 rows').click();
  await expect(shown(page, '1 category was added.')).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => importedBy(ana))
    .toEqual([
      '2026-03-13 Greenmarket -4210 EUR groceries',
      '2026-03-14 Vet -8000 EUR Pet care',
      '2026-03-15 Transfer : Savings -20000 EUR transfer',
    ]);

  await button(page, 'Undo').click();
  await expect.poll(() => importedBy(ana)).toEqual([]);
  expect(await rowsOf(ana, 'categories')).toMatchObject([{ name: 'Pet care', deleted: true }]);

  await button(page, 'Import 3 rows').click();
  await expect(shown(page, '3 transactions imported')).toBeVisible();
  await button(page, 'Back').click();
  await pickCsv(page, ...register);
  await expect(shown(page, 'Already in this budget')).toHaveCount(3);
  await expect(button(page, 'No rows ticked')).toBeDisabled();
  await button(page, 'Select all').click();
  await expect(button(page, 'Import 3 rows')).toBeEnabled();
});

test('duplicates and group payments are unticked, each with its reason', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const group = await server.groupOf([ana, 'Ben']);
  const [toMemberId, fromMemberId] = group.memberIds;
  await recordPayment(ana.store, group, { fromMemberId, toMemberId, amountMinor: 5000, date: '2026-03-08' });
  await ana.store.edit(async (edit) => {
    await edit.save('expenses', expenseDraft(group, 10_000, { date: '2026-03-04' }));
    await addTransactions(edit, ana.userId, [
      { date: '2026-03-05', amountMinor: -320, description: 'METRO' },
    ]);
  });
  await ana.sync();

  const page = await open(ana, importPath(ana));
  const lines = ['05,METRO,-3.20', '05,METRO,-3.20', '06,TRATTORIA,-100.00', '09,B. MEYER,50.00'];
  await pickCsv(page, 'Date,Description,Amount', ...lines.map((line) => `2026-03-${line}`));
  await expect(button(page, /^TRATTORIA.*Matches “Dinner” in Lisbon/)).toBeVisible();
  await expect(button(page, /^B. MEYER.*Matches a repayment from Ben in Lisbon/)).toBeVisible();
  await button(page, '1 duplicate').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(tickOf(page, 'METRO')).not.toBeChecked();
  await button(page, 'Import 1 row').click();
  await expect.poll(() => importedBy(ana)).toEqual(['2026-03-05 METRO -320 EUR none']);
});

test('an unclear CSV is asked about, and its signs can be put right', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana, importPath(ana));
  await pickCsv(page, '01/02/2026;Sofa;1.200', '03/02/2026;Lamp returned;1.050');
  await expect(button(page, 'Amount Column 3: 1.200')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, /separates thousands/).click();

  await page.getByRole('switch', { name: 'Flip all signs' }).click();
  await button(page, /^Lamp returned/).click();
  await radio(page, 'Money in').click();
  await button(page, 'Done').click();
  await button(page, 'Dates read as Day first').click();
  await button(page, /^2 January 2026/).click();
  await expect(button(page, 'Dates read as Month first')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Import 2 rows').click();
  await expect
    .poll(() => importedBy(ana))
    .toEqual(['2026-01-02 Sofa -120000 EUR none', '2026-03-02 Lamp returned 105000 EUR none']);
});

test('rows go into a household as the joint account’s, in a currency that the file does not name', async ({
  server,
  open,
}) => {
  const { ana, ben, home } = await couple(server);
  const page = await open(ana, `${importPath(ana)}/preview`);
  await button(page, 'Start an import').click();
  await pickCsv(page, 'Date,Description,Amount', `${today()},Diner,-20.00`);
  await button(page, /^Import into/).click();
  await page.getByRole('radio', { checked: false }).click();
  await button(page, 'Paid by You').click();
  await radio(page, 'Joint account').click();
  await button(page, 'Currency EUR').click();
  await page.getByRole('dialog').locator('input').fill('USD');
  await radio(page, /USD$/).click();
  await expect(tickOf(page, 'Diner, -US$20.00')).toBeChecked();
  await button(page, 'Import 1 row').click();
  await expect.poll(() => importedBy(ben)).toEqual([`${today()} Diner -2000 USD none`]);
  await expect
    .poll(async () => (await ben.sync(), rowsOf(ben, 'transactions')))
    .toMatchObject([{ scopeId: home, convertedCurrency: 'EUR', payerId: null }]);
});

test("the joint account's rows are matched with a co-owner's group expenses, and with shares", async ({
  server,
  open,
}) => {
  const { ana, ben, group, home } = await couple(server);
  await ana.store.edit((edit) => edit.save('expenses', expenseDraft(group, 10_000)));
  await ana.sync();
  const page = await open(ben, `/budget/${home}/import`);
  await pickCsv(page, 'Date,Description,Amount', `${today()},TRATTORIA,-100.00`, `${today()},Dinner,-50.00`);
  await expect(button(page, /^Dinner.*Already in “My budget”/)).toBeVisible();
  await expect(tickOf(page, 'TRATTORIA')).toBeChecked();
  await button(page, 'Paid by You').click();
  await radio(page, 'Joint account').click();
  await expect(button(page, /^TRATTORIA.*Matches “Dinner” in Lisbon/)).toBeVisible();
  await expect(button(page, 'No rows ticked')).toBeDisabled();
});
