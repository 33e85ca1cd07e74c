import type { Api } from '../../src/shared/api/api';
import type { NotificationService } from '../../src/shared/notifications/service';
import { sendThrough } from './send';
import { createSystemNotifications } from './system';

export function createDeviceNotifications(api: Api): NotificationService {
  return { ...createSystemNotifications(), send: sendThrough(api) };
}
