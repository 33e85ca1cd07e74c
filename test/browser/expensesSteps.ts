import { button, expect, input, shown } from './fixtures';

/** Ana, with Ben and Chi as placeholders, and the address of their group's editor. */
export async function trio(server, content?) {
  const ana = await server.signUp('Ana');
  const group = await server.groupOf([ana, 'Ben', 'Chi'], content);
  return { ana, group, add: `/groups/${group.id}/add` };
}

export const radio = (page, name) => page.getByRole('radio', { name });

/** Opens a row's sheet and chooses one of its options. */
export async function pick(page, row, option) {
  await button(page, row).click();
  await radio(page, option).click();
}

export async function enter(page, amount, description) {
  await input(page, 'Amount').fill(amount);
  await input(page, 'Description').fill(description);
}

export async function saveNew(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(shown(page, 'Expense added')).toBeVisible();
}

/** Waits until that many expenses have reached another device, and gives them oldest first. */
export async function storedExpenses(device, count) {
  const all = device.store.db.selectFrom('expenses').selectAll().orderBy('date').orderBy('createdAt');
  await expect.poll(() => device.sync().then(() => all.execute())).toHaveLength(count);
  return all.execute();
}
