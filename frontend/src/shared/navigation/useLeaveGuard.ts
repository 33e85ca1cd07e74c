import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from '../forms';

/** Asks before a half-filled screen is left. Its own saving may leave it. */
export function useLeaveGuard(
  { dirty, isUnderWay }: { dirty: boolean; isUnderWay?(): boolean },
  mayLeave: () => Promise<boolean> = confirmDiscard,
): void {
  const navigation = useNavigation();

  usePreventRemove(dirty, async ({ data }) => {
    if (isUnderWay?.() || (await mayLeave())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}
