import { plusDays, today } from '@fairpenny/core/dates';
import { expenseDraft } from '../../dev/drafts';
import { setGroupPreference } from '../../frontend/src/features/groups/writes';
import { recordPayment } from '../../frontend/src/features/settling/writes';
import { button, expect, goOffline, shown, test } from './fixtures';

const inDays = (days) => plusDays(today(), days);
const trip = (name, start, end) => ({ name, type: 'trip', startDate: inDays(start), endDate: inDays(end) });

const alarmsOf = (page) =>
  page.evaluate(() => Object.keys(JSON.parse(localStorage.trips ?? '{}').state?.alarms ?? {}));

async function change(device, { id }, changes) {
  await device.store.edit(async (edit) =>
    edit.save('groups', { ...(await edit.get('groups', id, id)), ...changes }),
  );
  await device.sync();
}

test('a trip ends in a last call, and then in its summary', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const group = await server.groupOf([ana, 'Ben'], trip('Porto', -4, -1));
  const [toMemberId, ben] = group.memberIds;
  await ana.store.edit((edit) =>
    edit.saveAll('expenses', [
      ...[1, 2, 3, 4, 5].map((n) => expenseDraft(group, n * 1000, { description: `Meal ${n}` })),
      expenseDraft(group, 25_000, { description: 'Surf course', shares: [{ memberId: ben, value: '1' }] }),
    ]),
  );
  await recordPayment(ana.store, group, { fromMemberId: ben, toMemberId, amountMinor: 32_500 });
  await ana.sync();

  const page = await open(ana, `/groups/${group.id}/summary`);
  await expect(shown(page, 'Ready on')).toBeVisible();
  await page.goto('/');
  await expect(button(page, /Last call for expenses/)).toBeVisible();
  await button(page, 'Dismiss reminder').click();
  await expect(button(page, /Last call for expenses/)).toBeHidden();

  await change(ana, group, trip('Porto', -5, -2));
  await button(page, /Its summary is ready/).click();
  for (const name of ['Total €400.00', 'Per day €100.00'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await expect(button(page, 'Ben €325.00')).toBeVisible();
  await expect(button(page, 'You €75.00')).toBeVisible();
  await expect(button(page, / paid /)).toContainText(['Surf course', 'Meal 5', 'Meal 4', 'Meal 3', 'Meal 2']);
  await expect(button(page, / paid /)).toHaveCount(5);
});

test('another member’s reminders move with the trip, and stop when it is muted or deleted', async ({
  server,
  open,
}) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const groups = [];
  for (const name of ['Moved', 'Muted', 'Deleted'])
    groups.push(await server.groupOf([ana, ben], trip(name, 5, 20)));
  const [moved, muted, deleted] = groups;

  const page = await open(ben);
  await page.clock.install();
  await page.addInitScript(() => {
    window.notified = [];
    window.Notification = class extends EventTarget {
      constructor(title, { body }) {
        super();
        window.notified.push(`${title}: ${body}`);
      }
    };
    window.Notification.permission = 'granted';
  });
  await page.goto(`/groups/${moved.id}`);
  await expect(shown(page, 'Starts in 5 days')).toBeVisible();
  const alarms = () => alarmsOf(page);
  await expect.poll(alarms).toHaveLength(12);

  await setGroupPreference(ben.store, muted.id, { muted: true });
  await ben.sync();
  await ana.store.edit(async (edit) =>
    edit.remove('groups', [await edit.get('groups', deleted.id, deleted.id)]),
  );
  await change(ana, moved, { startDate: inDays(7), endDate: null });
  await expect(shown(page, 'Starts in 7 days')).toBeVisible();
  await expect.poll(alarms).toHaveLength(2);

  await page.clock.setSystemTime(new Date(`${inDays(5)}T12:00`));
  await page.clock.fastForward('02:00');
  await expect
    .poll(() => page.evaluate(() => window.notified))
    .toEqual(['Moved: Starts in 3 days. Add what you have booked so far.']);
});

test('leaving a trip ends its reminders, also offline', async ({ server, open }) => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await server.groupOf([ana, ben], trip('Porto', 5, 20));
  const page = await open(ben, `/groups/${group.id}/settings`);
  await expect.poll(() => alarmsOf(page)).toHaveLength(4);
  await goOffline(page);
  await button(page, /^Ben/).click();
  await page.getByRole('dialog').getByText('Leave group').click();
  await button(page, 'Leave').click();
  await expect.poll(() => alarmsOf(page)).toHaveLength(0);
});
