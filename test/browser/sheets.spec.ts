import AxeBuilder from '@axe-core/playwright';
import { button, expect, input, test } from './fixtures';

async function faultsOf(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test('a sheet opened from another takes the focus, hides what it covers, and hands the focus back', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id } = await server.groupOf([ana, 'Ben']);
  const page = await open(ana, `/groups/${id}/settings`);
  await button(page, /^Invite/).click();
  await button(page, /mail/i).click();
  await expect(input(page, /mail/i)).toBeFocused();
  await page.keyboard.type('ben@');
  expect(await faultsOf(page)).toEqual([]);

  await page.keyboard.press('Escape');
  await expect(button(page, 'Discard')).toBeVisible();
  expect(await faultsOf(page)).toEqual([]);
  await button(page, 'Discard').click();
  await expect(button(page, /mail/i)).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap opens a sheet, ready for typing', async ({ server, open }) => {
  const page = await open(await server.signUp('Ana'), '/settings/account');
  await button(page, 'Name Ana').dblclick({ delay: 30 });
  await button(page, 'Save').click({ trial: true });
  await expect(input(page, 'Your name')).toBeFocused();
});
