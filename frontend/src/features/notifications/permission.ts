import { useQuery } from '@tanstack/react-query';
import { storedState } from '../../shared/device/storedState';
import type { NotificationService, Permission } from '../../shared/notifications/service';
import { useNotificationSwitches } from '../../shared/notifications/switches';
import { useSession } from '../../shared/session/session';
import type { Loading } from '../../shared/store/hooks';
import { useIsInFront } from './useIsInFront';

/** Looks again whenever the user comes back, as they do from the system's settings. */
export function usePermission(): Loading<Permission> {
  const { notifications } = useSession();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.permission(),
    enabled: useIsInFront(),
  });
}

const useOffer = storedState('replyNotificationsOffer', { made: false });

/** Asks once, after the user's first comment, when it is plain what the permission is for. */
export async function offerToTellOfReplies(notifications: NotificationService): Promise<void> {
  if (useOffer.getState().made || !useNotificationSwitches.getState().comments) return;
  useOffer.setState({ made: true });
  await notifications.requestPermission();
}
