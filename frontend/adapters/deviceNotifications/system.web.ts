// A browser cannot wake a closed page without a push vendor, so these show only while the app is open.
import type {
  NotificationText,
  Permission,
  SystemNotifications,
} from '../../src/shared/notifications/service';

/** One long timer would overflow after 24 days, and stand still while the computer sleeps. */
const LONGEST_WAIT_MS = 60_000;

function currentPermission(): Permission {
  if (!('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

async function withWorker(task: (worker: ServiceWorkerRegistration) => Promise<void>): Promise<void> {
  await navigator.serviceWorker
    ?.getRegistration()
    .then((worker) => worker && task(worker))
    .catch(() => undefined);
}

const closeInWorker = (filter?: GetNotificationOptions): Promise<void> =>
  withWorker(async (worker) => (await worker.getNotifications(filter)).forEach((shown) => shown.close()));

export function createSystemNotifications(): SystemNotifications {
  /** By id, the way to stop a notification's timer or to close it. */
  const endings = new Map<string, () => unknown>();
  const listeners = new Set<(path: string) => void>();
  const report = (path: string): void => listeners.forEach((listener) => listener(path));

  async function show(tag: string, { title, body, path }: NotificationText): Promise<void> {
    if (currentPermission() !== 'granted') return;
    const options = { tag, body, icon: '/icons/192.png', data: { path } };
    try {
      const shown = new Notification(title, options);
      endings.set(tag, () => shown.close());
      shown.addEventListener('click', () => {
        window.focus();
        shown.close();
        report(path);
      });
    } catch {
      // Browsers on phones show notifications only through the service worker.
      endings.set(tag, () => closeInWorker({ tag }));
      await withWorker((worker) => worker.showNotification(title, options));
    }
  }

  async function cancel(id: string): Promise<void> {
    const end = endings.get(id);
    endings.delete(id);
    await end?.();
  }

  function showWhenDue(id: string, date: Date, text: NotificationText, replaced: Promise<void>): void {
    const wait = Math.min(date.getTime() - Date.now(), LONGEST_WAIT_MS);
    const timer = setTimeout(
      () =>
        date.getTime() > Date.now()
          ? showWhenDue(id, date, text, replaced)
          : replaced.then(() => show(id, text)),
      Math.max(wait, 0),
    );
    endings.set(id, () => clearTimeout(timer));
  }

  return {
    cancel,
    schedule: async (id, date, text) => showWhenDue(id, date, text, cancel(id)),
    async cancelAll() {
      await Promise.all([...[...endings.keys()].map(cancel), closeInWorker()]);
    },
    permission: async () => currentPermission(),
    async requestPermission() {
      if (currentPermission() === 'undecided') await Notification.requestPermission();
      return currentPermission() === 'granted';
    },
    onOpen(listener) {
      function hearWorker({ data }: MessageEvent): void {
        if (typeof data?.openPath === 'string') listener(data.openPath);
      }
      listeners.add(listener);
      navigator.serviceWorker?.addEventListener('message', hearWorker);
      return () => {
        listeners.delete(listener);
        navigator.serviceWorker?.removeEventListener('message', hearWorker);
      };
    },
  };
}
