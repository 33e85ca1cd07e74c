import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../shared/session/session';

/** Runs the sync engine, and prods it when the connection changes or the app comes to the front. */
export function useSyncTriggers(): void {
  const { sync, api } = useSession();
  useEffect(() => {
    // By default NetInfo would probe a third party's address. The sync itself is the test that matters.
    NetInfo.configure({ reachabilityUrl: `${api.serverUrl}/health`, reachabilityShouldRun: () => false });
    let connected = true;
    const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || isConnected === connected) return;
      connected = isConnected;
      void sync.syncNow();
    });
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void sync.syncNow(),
    );
    sync.start();
    return () => {
      sync.stop();
      appState.remove();
      stopWatching();
    };
  }, [sync, api]);
}
