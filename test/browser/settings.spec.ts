import { button, expect, goOffline, goOnline, input, shown, tab, test } from './fixtures';
import { signIn } from './signing';

const choose = async (page, row, choice) => {
  await button(page, row).click();
  await page.getByRole('radio', { name: choice }).click();
};

test('theme and language change at once and outlast a reload', async ({ server, open }) => {
  const page = await open(await server.signUp('Ana'), '/settings');
  await choose(page, /^Appearance/, 'Dark');
  await choose(page, /^Language/, 'Deutsch');
  await expect(tab(page, 'Einstellungen')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Darstellung Dunkel')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(19, 20, 24)');
});

test('About tells the version, what is stored and the licences, offline too', async ({ server, open }) => {
  const page = await open(await server.signUp('Ana'), '/settings');
  await button(page, 'About Fairpenny').click();
  await goOffline(page);
  await expect(shown(page, /^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(shown(page, 'Nothing tracks you')).toBeVisible();
  await button(page, 'Licences').click();
  await button(page, 'Figtree OFL-1.1').click();
  await expect(shown(page, 'SIL Open Font License')).toBeVisible();
});

test('signing out offline warns of what is unsent, wipes it, and ends the session later', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const sessions = async () =>
    (await server.database.query(`select from sessions where user_id = '${ana.userId}'`)).rowCount;
  const page = await open(ana, '/settings');
  await expect(button(page, 'Sync Up to date')).toBeVisible();
  await goOffline(page);
  await button(page, /^Download all my data/).click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await button(page, /^Account/).click();
  await button(page, 'Name Ana').click();
  await input(page, 'Your name').fill('Ana Silva');
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await button(page, 'Sign out').click();
  await expect(shown(page, 'you lose one change')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await expect(shown(page, 'Ana Silva')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(tab(page, 'Sign in')).toBeVisible();

  const before = await sessions();
  await goOnline(page);
  await page.reload();
  await expect.poll(sessions).toBe(before - 1);
  await signIn(page, ana);
  await tab(page, 'Settings').click();
  await expect(button(page, /^Account: Ana,/)).toBeVisible();
});
