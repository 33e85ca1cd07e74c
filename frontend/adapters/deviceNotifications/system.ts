// Local notifications only. No push token is ever asked for, so no vendor learns of the device.
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Permission, SystemNotifications } from '../../src/shared/notifications/service';

const channelId = 'default';

const ignore = (): void => undefined;

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** iOS counts in whole seconds, and refuses a time that has passed by then. */
const SOONEST_MS = 2000;

function triggerFor(date: Date): Notifications.NotificationTriggerInput {
  if (date.getTime() > Date.now() + SOONEST_MS)
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId };
  return Platform.OS === 'android' ? { channelId } : null;
}

/** Android calls a permission denied before it has ever asked, so the status alone does not tell. */
async function permission(): Promise<Permission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

function onOpen(listener: (path: string) => void): () => void {
  function report(response: Notifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  }
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

export function createSystemNotifications(): SystemNotifications {
  // Without a handler nothing shows while the app is open, and without a sound Android shows no banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Calls take turns, so that a cancellation cannot overtake what it cancels.
  let queue = openChannel().catch(ignore);
  const inTurn = (task: () => Promise<unknown>): Promise<void> =>
    (queue = queue.then(task).then(ignore, ignore));

  return {
    permission,
    onOpen,
    schedule: (identifier, date, { title, body, path }) =>
      inTurn(() =>
        Notifications.scheduleNotificationAsync({
          identifier,
          content: { title, body, data: { path }, sound: true },
          trigger: triggerFor(date),
        }),
      ),
    cancel: (id) =>
      inTurn(() =>
        Promise.all([
          Notifications.cancelScheduledNotificationAsync(id),
          Notifications.dismissNotificationAsync(id),
        ]),
      ),
    cancelAll: () =>
      inTurn(() =>
        Promise.all([
          Notifications.cancelAllScheduledNotificationsAsync(),
          Notifications.dismissAllNotificationsAsync(),
        ]),
      ),
    async requestPermission() {
      // Android asks only once the app has a channel.
      await queue;
      if ((await permission()) === 'undecided') await Notifications.requestPermissionsAsync();
      return (await permission()) === 'granted';
    },
  };
}
