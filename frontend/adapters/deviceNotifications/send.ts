import type { NoticeRequest } from '@fairpenny/core/api/notifications';
import type { Api } from '../../src/shared/api/api';
import type { NotificationService } from '../../src/shared/notifications/service';

export function sendThrough(api: Api): NotificationService['send'] {
  return (userId, text) =>
    api.call({ method: 'POST', url: '/notifications', data: { ...text, userId } satisfies NoticeRequest });
}
