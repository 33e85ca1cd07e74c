import { createSystemNotifications } from '../../frontend/adapters/deviceNotifications/system';
import type { NotificationService } from '../../frontend/src/shared/notifications/service';

/** The device's own notifications. What is sent to another user is only printed. */
export function createLocalNotifications(): NotificationService {
  return {
    ...createSystemNotifications(),
    send: async (userId, { title, body }) => console.info(`Notification for ${userId}: ${title}\n${body}`),
  };
}
