import { dinnerFor, placesIn, spend } from '../support/membership';
import { rowsOf } from '../support/people';
import { button, expect, goOffline, goOnline, input, shown, tab, test } from './fixtures';

test('a first group is made, edited, archived, deleted and restored offline', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana);
  await expect(shown(page, 'Create your first group')).toBeVisible();
  await goOffline(page);

  await button(page, 'New group').click();
  await button(page, 'Create group').click();
  await expect(shown(page, 'Please fill this in.')).toBeVisible();
  await input(page, 'Group name').fill('Mill Lane');
  await page.getByRole('radio', { name: 'Housemates' }).click();
  await input(page, 'Add people by name').fill('Ben, Chi');
  await page.keyboard.press('Enter');
  await page.keyboard.type('ben');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'This name is already in use.')).toBeVisible();
  await input(page, 'Add people by name').fill('Dev');
  await button(page, 'Create group').click();

  await button(page, 'Group settings').click();
  await button(page, /Housemates · EUR · You and 3 others/).click();
  await input(page, 'Group name').fill('12 Mill Lane');
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: /^Archive/ }).click();
  await expect(page.getByRole('switch', { name: /^Archive/ })).toBeChecked();

  await page.goto('/');
  await button(page, 'Archived (1)').click();
  await button(page, /^12 Mill Lane/).click();
  await button(page, 'Group settings').click();
  await button(page, /^Delete group/).click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Deleted (1)').click();
  await button(page, /^12 Mill Lane/).click();
  await expect(shown(page, 'This group is deleted')).toBeVisible();
  await expect(button(page, 'Add expense')).toHaveCount(0);
  await button(page, 'Restore').click();
  await expect(button(page, 'Add expense')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => ana.sync().then(() => rowsOf(ana, 'groups')))
    .toMatchObject([{ name: '12 Mill Lane', type: 'housemates', deleted: false }]);
});

test('the list keeps currencies apart, and someone known is added without an invite', async ({
  server,
  open,
}) => {
  const { ana, ben } = await dinnerFor(server);
  const tokyo = await server.groupOf([ana, 'Dev'], { name: 'Tokyo', currency: 'JPY' });
  await spend(ana, tokyo, 6000, { paidBy: tokyo.memberIds[1] });
  await ana.sync();
  const page = await open(ana);
  await expect(shown(page, 'You get back €20.00', { exact: true })).toBeVisible();
  await expect(shown(page, 'You owe JP¥3,000', { exact: true })).toBeVisible();
  await expect(button(page, /^(Tokyo|Lisbon)/)).toHaveText([/Tokyo.*you owe/, /Lisbon.*you get back/]);

  await button(page, 'New group').click();
  await input(page, 'Group name').fill('Rome');
  await button(page, 'Ben').click();
  await button(page, 'Create group').click();
  await expect
    .poll(() => ben.sync().then(() => rowsOf(ben, 'groups')))
    .toContainEqual(expect.objectContaining({ name: 'Rome' }));
});

test('people are added, renamed, moved out and removed offline, and the last one is warned', async ({
  server,
  open,
}) => {
  const { ana, ben, group } = await dinnerFor(server);
  const page = await open(ana, `/groups/${group.id}/settings`);
  await expect(button(page, 'Add people')).toBeVisible();
  await goOffline(page);

  await button(page, 'Add people').click();
  await input(page, 'Add people by name').fill('Dev, Eli');
  await button(page, 'Save').click();
  await button(page, /^Dev/).click();
  await button(page, 'Rename').click();
  await input(page, 'Name').fill('Devi');
  await button(page, 'Save').click();
  await button(page, /^Devi Not joined/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Devi deleted')).toBeVisible();
  for (const name of ['Chi', 'Eli']) {
    await button(page, `${name} Not joined yet`).click();
    await button(page, /^Mark as moved out/).click();
  }
  await button(page, 'Ben').click();
  await button(page, 'Remove from group').click();
  await expect(shown(page, 'Ben still owes €10.00.')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(button(page, 'Ben No longer has access')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Balances').click();
  await expect(button(page, /^Chi.*-€10\.00/)).toBeVisible();
  await expect(button(page, /^Eli/)).toHaveCount(0);
  await goOnline(page);
  await expect.poll(() => ben.sync().then(() => placesIn(ben, group))).toEqual([]);

  await goOffline(page);
  await button(page, 'Group settings').click();
  await button(page, 'Leave group').click();
  await button(page, 'Leave and erase').click();
  await expect(shown(page, 'Create your first group')).toBeVisible();
  await goOnline(page);
  await expect.poll(() => ana.sync().then(() => rowsOf(ana, 'groups'))).toEqual([]);
});
