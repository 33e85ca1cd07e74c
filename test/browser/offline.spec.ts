import { chromium } from '@playwright/test';
import { depart } from '../../frontend/src/features/people/writes';
import { launchOptions, PHONE, signInBrowser } from '../support/chromium';
import { dinnerFor, placesIn } from '../support/membership';
import { enter, saveNew, storedExpenses } from './expensesSteps';
import { button, expect, goOffline, goOnline, input, shown, tab, test } from './fixtures';

async function addExpense(page, amount, description) {
  await button(page, 'Add expense').click();
  await enter(page, amount, description);
  await saveNew(page);
  await button(page, 'Back').click();
}

test('Acceptance 1: 30.00 split equally leaves +20, -10 and -10', async ({ server, open }) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  await server.groupOf([ana, ben]);
  const page = await open(ana);
  await button(page, 'New group').click();
  await input(page, 'Group name').fill('Porto');
  await button(page, /Ben/).click();
  await input(page, 'Add people by name').fill('Chi');
  await button(page, 'Create group').click();
  await addExpense(page, '30.00', 'Dinner');

  await tab(page, 'Balances').click();
  for (const balance of ['You +€20.00', 'Ben -€10.00', 'Chi -€10.00'])
    await expect(button(page, balance)).toBeVisible();
  await expect(button(await open(ben), /^Porto.*€10\.00/)).toBeVisible();
});

test('Acceptance 7: an expense added offline survives a relaunch and reaches a second device', async ({
  server,
}) => {
  const { ana, ben, group } = await dinnerFor(server);
  const path = `/groups/${group.id}`;
  async function launch(user, { offline = false } = {}) {
    const options = { ...launchOptions(), ...PHONE, baseURL: server.url, offline };
    const context = await chromium.launchPersistentContext(test.info().outputPath(user.displayName), options);
    if (!offline) await signInBrowser(context, server.url, user);
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  const first = await launch(ana);
  await expect(shown(first, 'You get back €20.00')).toBeVisible();
  await goOffline(first);
  await addExpense(first, '9', 'Ferry');
  // A closing browser gets its network back for a moment, which is enough for an open app to push.
  await first.goto('about:blank');
  await first.context().close();

  const [relaunched, second] = [await launch(ana, { offline: true }), await launch(ben)];
  await expect(button(relaunched, /Ferry/)).toBeVisible();
  await expect(shown(relaunched, 'You get back €26.00')).toBeVisible();
  await expect(button(relaunched, 'Offline')).toBeVisible();
  await expect(shown(second, 'You owe €10.00')).toBeVisible();

  await goOnline(relaunched);
  await expect(button(second, /Ferry/)).toBeVisible();
  await expect(button(relaunched, 'Offline')).toBeHidden();
  await Promise.all([relaunched, second].map((page) => page.context().close()));
});

test('a second tab takes over, and the first can take back', async ({ server, open }) => {
  const { ana, group } = await dinnerFor(server);
  const first = await open(ana, `/groups/${group.id}`);
  await expect(shown(first, 'You get back €20.00')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto(`/groups/${group.id}`);
  await addExpense(second, '9', 'Ferry');

  await button(first, 'Continue here').click();
  await expect(button(first, /Ferry/)).toBeVisible();
  await expect(shown(second, 'Open in another tab')).toBeVisible();
});

test('an ended session asks for a sign-in, and keeps what is unsent', async ({ server, open }) => {
  const { ana, ben, group } = await dinnerFor(server);
  const page = await open(ana, `/groups/${group.id}`);
  await expect(shown(page, 'You get back €20.00')).toBeVisible();
  await server.database.query(`delete from sessions where user_id = '${ana.userId}'`);
  await addExpense(page, '9', 'Ferry');

  await button(page, 'Not synced').click();
  await button(page, 'Sign in again').click();
  await input(page, 'Password').fill(ana.password);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Up to date')).toBeVisible();
  await storedExpenses(ben, 2);
});

test('a change that the server refuses is listed with its reason and its content', async ({
  server,
  open,
}) => {
  const { ana, ben, group } = await dinnerFor(server);
  const page = await open(ben, `/groups/${group.id}`);
  await goOffline(page);
  await addExpense(page, '9', 'Ferry');
  await button(page, 'Back').click();
  await depart(
    ana.store,
    (await placesIn(ana, group)).find((place) => place.userId === ben.userId),
  );
  await ana.sync();

  await goOnline(page);
  await button(page, 'Not synced').click();
  await expect(shown(page, 'You are no longer in this group')).toBeVisible();
  await expect(shown(page, /Ferry[^]*€9\.00[^]*Ana €3\.00, Ben €3\.00, Chi €3\.00/)).toBeVisible();
});

test('the author of an edit that lost is told, and can restore it', async ({ server, open }) => {
  const { ana, ben, group, expense } = await dinnerFor(server);
  const page = await open(ana, `/groups/${group.id}/expenses/${expense.id}/edit`);
  await goOffline(page);
  await input(page, 'Amount').fill('36');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await ben.store.edit((edit) => edit.save('expenses', { ...expense, description: 'Lunch' }));
  await ben.sync();

  await goOnline(page);
  await page.goto('/');
  await button(page, 'Review').click();
  await button(page, 'Restore this edit').click();
  await expect(button(page, /^Lisbon.*€24\.00/)).toBeVisible();
});

test('a full disk gives a clear error and keeps the form', async ({ server, open }) => {
  const { ana, ben, group } = await dinnerFor(server);
  const page = await open(ana, `/groups/${group.id}/add`);
  await goOffline(page);
  await enter(page, '9', 'Ferry');

  // SQLite runs in the page's one worker, where a full disk makes each write to its file fail like this.
  const [sqlite] = page.workers();
  await sqlite.evaluate(() => {
    self.realWrite = FileSystemSyncAccessHandle.prototype.write;
    FileSystemSyncAccessHandle.prototype.write = () => {
      throw new DOMException('No space available for this operation', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(shown(page, 'This device is out of storage')).toBeVisible();
  await expect(input(page, 'Description')).toHaveValue('Ferry');

  await sqlite.evaluate(() => void (FileSystemSyncAccessHandle.prototype.write = self.realWrite));
  await saveNew(page);
  await page.goto(`/groups/${group.id}`);
  await expect(shown(page, 'You get back €26.00')).toBeVisible();
  await goOnline(page);
  await storedExpenses(ben, 2);
});
