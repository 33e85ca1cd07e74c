import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isInFront = (): boolean => AppState.currentState === 'active';

function subscribe(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

/** False while the user is in another app or browser tab. */
export const useIsInFront = (): boolean => useSyncExternalStore(subscribe, isInFront);
