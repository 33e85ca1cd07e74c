import { sendThrough } from '../../frontend/adapters/deviceNotifications/send';
import { dinnerForTwo } from '../support/threads';
import { button, expect, shown, tab, test } from './fixtures';

/** Keeps hold of the browser's real notifications, which a test can neither see nor tap. */
async function watchNotifications(page) {
  await page.evaluate(() => {
    const raised = (window.raised = []);
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        raised.push(this);
      }
    };
  });
  return {
    bodies: () => page.evaluate(() => window.raised.map(({ body }) => body)),
    tapLatest: () => page.evaluate(() => window.raised.at(-1).dispatchEvent(new Event('click'))),
  };
}

const ALLOWED = { permissions: ['notifications'] };
const unreadIn = (place) => place.getByRole('img', { name: /unread/ });

test('a mention notifies, the tap opens the thread, and the marks clear on another device', async ({
  server,
  open,
}) => {
  const { ana, chi, say } = await dinnerForTwo(server);
  const phone = await open(chi, '/', ALLOWED);
  await expect(button(phone, /Lisbon/)).toBeVisible();
  const notifications = await watchNotifications(phone);
  await say(ana, 'Between Ben and me');
  await expect(unreadIn(tab(phone, 'Activity'))).toHaveText('1');
  await say(ana, '@Chi were you there?');
  await expect.poll(notifications.bodies).toEqual(['Ana mentioned you: @Chi Nguyễn were you there?']);

  const tablet = await open(chi);
  await expect(unreadIn(tab(tablet, 'Activity'))).toHaveText('2');
  await expect(unreadIn(button(tablet, /Lisbon/))).toHaveText('2');
  await button(tablet, /Lisbon/).click();
  await expect(unreadIn(button(tablet, /Dinner/))).toHaveText('2');

  await notifications.tapLatest();
  await expect(shown(phone, 'were you there?')).toBeInViewport();
  await expect(unreadIn(tablet)).toHaveCount(0);
  await button(tablet, 'Back').click();
  await expect(button(tablet, /Lisbon/)).toBeVisible();
  await expect(unreadIn(tablet)).toHaveCount(0);
});

test('muting and the switch keep comments quiet, while a reminder still arrives', async ({
  server,
  open,
}) => {
  const { ana, ben, group, say } = await dinnerForTwo(server);
  const page = await open(ben, `/groups/${group.id}/settings`, ALLOWED);
  const mute = page.getByRole('switch', { name: /Mute this group/ });
  await expect(mute).toBeVisible();
  const notifications = await watchNotifications(page);
  await mute.click();
  await expect(mute).toBeChecked();
  await say(ana, 'Muted');
  await button(page, 'Back').click();
  await expect(unreadIn(button(page, /Dinner/))).toHaveText('1');
  await button(page, /settings/i).click();
  await expect(mute).toBeChecked();
  await mute.click();
  await expect(mute).not.toBeChecked();
  await say(ana, 'Heard');
  await expect.poll(notifications.bodies).toEqual(['Ana: Heard']);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, /^Notifications/).click();
  await expect(shown(page, 'Notifications are allowed')).toBeVisible();
  await page.getByRole('switch', { name: /^Comments/ }).click();
  await button(page, 'Back').click();
  await say(ana, 'Switched off');
  await tab(page, 'Activity').click();
  await expect(unreadIn(tab(page, 'Activity'))).toHaveText('3');
  await button(page, 'Mark all comments as read').click();
  await expect(unreadIn(tab(page, 'Activity'))).toHaveCount(0);

  const reminder = { title: 'Lisbon', body: 'Please settle up', path: `/groups/${group.id}/settle` };
  await sendThrough(ana.api)(ben.userId, reminder);
  await expect.poll(notifications.bodies).toEqual(['Ana: Heard', 'Please settle up']);
  await tab(page, 'Groups').click();
  await button(page, /Please settle up/).click();
  await expect(button(page, 'You pay Ana €15.00')).toBeVisible();
});
