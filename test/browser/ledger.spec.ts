import { readFile } from 'node:fs/promises';
import { plusDays, today } from '@fairpenny/core/dates';
import { expenseDraft } from '../../dev/drafts';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { button, expect, goOffline, goOnline, shown, test } from './fixtures';

const row = (page, text) => page.getByRole('button', { name: text });
const matches = (page) => page.getByRole('status', { name: 'Matches' });
const among = (...memberIds) => memberIds.map((memberId) => ({ memberId, value: '1' }));

/** Ana paid 120 for all, then Ben 50 for himself and Chi. */
async function flat(server, content?) {
  const ana = await server.signUp('Ana');
  const group = await server.groupOf([ana, 'Ben', 'Chi'], content);
  const [, ben, chi] = group.memberIds;
  const yen = { currency: 'JPY', rate: '0.005', rateKind: 'typed' };
  await ana.store.edit((edit) =>
    edit.saveAll('expenses', [
      expenseDraft(group, 12_000, {
        description: 'Power bill',
        date: '2025-11-03',
        categoryId: 'utilities',
        note: 'Winter rate',
      }),
      expenseDraft(group, 10_000, {
        description: 'Café Ōsaka',
        categoryId: 'dining',
        paidBy: ben,
        shares: among(ben, chi),
        ...yen,
      }),
    ]),
  );
  await ana.sync();
  return { ana, group };
}

test('the list shows each expense with your part, and a payment as unsent until it is sent', async ({
  server,
  open,
}) => {
  const { ana, group } = await flat(server);
  const page = await open(ana, `/groups/${group.id}`);
  await expect(row(page, /Power bill You paid €120.00 you lent €80.00$/)).toBeVisible();
  await expect(row(page, /Café Ōsaka Ben paid JP¥10,000 \(€50.00\) Not involved$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'November 2025' })).toBeVisible();

  await goOffline(page);
  await button(page, 'Settle up').click();
  await button(page, 'Ben pays you €15.00').click();
  await button(page, 'Back').click();
  await expect(row(page, 'Ben paid you Not synced yet')).toBeVisible();
  await goOnline(page);
  await row(page, 'Ben paid you Payment €15.00').click();
  await expect(page).toHaveURL(/\/payments\//);
  await page.goBack();
  await row(page, 'Power bill').click();
  await expect(page).toHaveURL(/\/expenses\//);
});

test('a long list goes on to its oldest entry, and keeps its place and size behind another screen', async ({
  server,
  open,
}) => {
  const { ana, group } = await flat(server);
  const drafts = Array.from({ length: 100 }, (_, days) =>
    expenseDraft(group, 300, { date: plusDays(today(), -days) }),
  );
  await ana.store.edit((edit) => edit.saveAll('expenses', drafts));
  await ana.sync();
  const page = await open(ana, `/groups/${group.id}`);
  await row(page, 'Café Ōsaka').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(row(page, 'Power bill')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await row(page, 'Power bill').click();
  await expect(shown(page, 'Winter rate')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Power bill')).toBeInViewport();
  expect(await row(page, / paid /).count()).toBeLessThan(40);

  await row(page, 'Power bill').click();
  await button(page, 'Delete').click();
  await expect(row(page, / paid /).first()).toBeVisible();
  await expect(row(page, 'Power bill')).toHaveCount(0);
});

test('search and filters narrow the list, and outlast a reload', async ({ server, open }) => {
  const { ana, group } = await flat(server);
  const page = await open(ana, `/groups/${group.id}/search?from=never&category=nonsense`);
  await expect(matches(page)).toHaveText('2 expenses€170.00');
  await page.getByRole('searchbox').fill('OSAKA cafe');
  await expect(matches(page)).toHaveText('1 expense€50.00');
  await page.getByRole('searchbox').fill('winter 120');
  await expect(matches(page)).toHaveText('1 expense€120.00');

  await button(page, 'For whom').click();
  await page.getByRole('radio', { name: 'Chi' }).click();
  await expect(page).toHaveURL(/query=winter/);
  await page.reload();
  await expect(matches(page)).toHaveText('1 expense€120.00Chi’s share€40.00');

  await button(page, 'All dates').click();
  await row(page, /^From/).click();
  await button(page, 'Yesterday').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Reset').click();
  await expect(matches(page)).toHaveText('2 expenses€170.00');
  await expect(page).toHaveURL(/\/search$/);
});

test('an expense stays open until payments cover it', async ({ server, open }) => {
  const { ana, group } = await flat(server, { openUntilRepaid: true });
  const [toMemberId, ben, chi] = group.memberIds;
  const page = await open(ana, `/groups/${group.id}/search`);
  await expect(row(page, 'Power bill Open')).toBeVisible();

  await recordPayment(ana.store, group, { fromMemberId: ben, toMemberId, amountMinor: 1500 });
  await recordPayment(ana.store, group, { fromMemberId: chi, toMemberId, amountMinor: 4000 });
  await ana.sync();
  await expect(row(page, 'Power bill Repaid')).toBeVisible();
  await button(page, 'Open only').click();
  await expect(matches(page)).toHaveText('1 expense€50.00');

  await recordPayment(ana.store, group, { fromMemberId: chi, toMemberId, amountMinor: 2500 });
  await ana.sync();
  await expect(shown(page, 'Nothing matches')).toBeVisible();
});

test('a group is exported as CSV, offline too', async ({ server, open }) => {
  const { ana, group } = await flat(server, { name: 'Flat 4/B' });
  const page = await open(ana, `/groups/${group.id}/settings`);
  await expect(row(page, 'Export as CSV')).toBeVisible();
  await goOffline(page);
  const [download] = await Promise.all([page.waitForEvent('download'), row(page, 'Export as CSV').click()]);
  expect(download.suggestedFilename()).toBe(`Flat 4 B ${today()}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Café Ōsaka,Eating out,10000,JPY,0.005,50.00,Ben',
  );
});
