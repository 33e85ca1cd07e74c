import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSystemNotifications } from './system.web';

const DAY = 86_400_000;
const textOf = (title: string) => ({ title, body: '', path: '/budget' });
const inDays = (days: number) => new Date(Date.now() + days * DAY);

/** A phone's browser, which refuses `new Notification()`. Gives the titles that its service worker showed. */
function phoneBrowser(permission: NotificationPermission) {
  const titles: string[] = [];
  const worker = {
    showNotification: async (title: string) => void titles.push(title),
    getNotifications: async () => [],
  };
  function Notification() {
    throw new TypeError('Illegal constructor');
  }
  vi.stubGlobal('window', globalThis);
  vi.stubGlobal('Notification', Object.assign(Notification, { permission }));
  vi.stubGlobal('navigator', { serviceWorker: { getRegistration: async () => worker } });
  return titles;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().unstubAllGlobals());

it('waits longer than one timer can, and shows nothing that was replaced or cancelled', async () => {
  const titles = phoneBrowser('granted');
  const notifications = createSystemNotifications();
  await notifications.schedule('trip', inDays(1), textOf('Replaced'));
  await notifications.schedule('trip', inDays(30), textOf('Time to pack'));
  await notifications.schedule('other', inDays(1), textOf('Cancelled'));
  await notifications.cancel('other');

  vi.advanceTimersByTime(29 * DAY);
  await vi.advanceTimersByTimeAsync(0);
  expect(titles).toEqual([]);
  await vi.advanceTimersByTimeAsync(DAY);
  expect(titles).toEqual(['Time to pack']);
});

it.each([
  ['granted', ['Price rise']],
  ['default', []],
] as const)('treats a time gone by as now, with the permission %s', async (permission, shown) => {
  const titles = phoneBrowser(permission);
  await createSystemNotifications().schedule('rise', inDays(-1), textOf('Price rise'));
  await vi.runAllTimersAsync();
  expect(titles).toEqual(shown);
});
