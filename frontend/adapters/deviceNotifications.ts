import type { Api } from '../src/shared/api/api';
import type { NotificationService } from '../src/shared/notifications/service';

export function createDeviceNotifications(_api: Api): NotificationService {
  const nothing = async (): Promise<void> => undefined;
  return {
    schedule: nothing,
    cancel: nothing,
    cancelAll: nothing,
    send: nothing,
    requestPermission: async () => false,
  };
}
