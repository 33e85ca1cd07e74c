import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../../shared/session/session';

/** Opens the screen of any notification that the user taps. */
export function useNotificationTaps(): void {
  const { notifications } = useSession();
  const linkTo = useLinkTo();
  useEffect(() => notifications.onOpen(linkTo), [notifications, linkTo]);
}
