import type { NotificationService } from '../../shared/notifications/service';
import { useNotificationSwitches } from '../../shared/notifications/switches';

/** Asks for permission when it is plain what for. Whatever the answer, the alerts show in the app. */
export function offerNotifications(notifications: NotificationService, kind: 'limits' | 'priceRises'): void {
  if (useNotificationSwitches.getState()[kind]) notifications.requestPermission().catch(() => undefined);
}
