import type { ReactElement } from 'react';
import { AppState, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { finishSignOut } from '../features/auth/finishSignOut';
import { usePreferences } from '../shared/device/preferences';
import { watchLinks } from '../shared/device/waitingLink';
import { forgetFormat } from '../shared/i18n/format';
import { currentLanguage, switchLanguage } from '../shared/i18n/language';
import { databaseNameOf, useAccount, type Account } from '../shared/session/account';
import type { Adapters } from '../shared/session/dependencies';

export type Stage = 'signedOut' | 'opening' | 'elsewhere' | { error: unknown } | { app: ReactElement };

export interface StartUp {
  adapters: Adapters;
  progress: StoreApi<{ hasTexts: boolean; stage: Stage }>;
  /** Tries again after a failure, or takes the database back from another tab. */
  reopen(): void;
}

/** The signed-in app is a bundle of its own, so that a first visit loads only what signing in needs. */
async function openDeviceData(adapters: Adapters, account: Account): Promise<Stage> {
  const { instanceLock, databases } = adapters;
  const [sqlite, { startSignedInApp }] = await Promise.all([
    instanceLock.acquire().then((isOurs) => (isOurs ? databases.open(databaseNameOf(account.userId)) : null)),
    import('./SignedInApp'),
  ]);
  return sqlite ? { app: await startSignedInApp(adapters, account, sqlite) } : 'elsewhere';
}

/** Loads the texts, the database and the app's code side by side, ahead of React and without the server. */
export function startUp(adapters: Adapters): StartUp {
  const progress: StartUp['progress'] = createStore(() => ({
    hasTexts: false as boolean,
    stage: 'opening' as Stage,
  }));

  async function followAccount(): Promise<void> {
    const { account } = useAccount.getState();
    progress.setState({ stage: account ? 'opening' : 'signedOut' });
    if (account)
      progress.setState({
        stage: await openDeviceData(adapters, account).catch((error: unknown) => ({ error })),
      });
  }

  async function followLanguage(): Promise<void> {
    forgetFormat();
    await switchLanguage(usePreferences.getState().language);
    if (Platform.OS === 'web') document.documentElement.lang = currentLanguage();
    progress.setState({ hasTexts: true });
  }

  watchLinks();
  void useAccount.loaded.then(() => {
    useAccount.subscribe((now, before) => now.account !== before.account && followAccount());
    return Promise.all([followAccount(), finishSignOut(adapters.tokens)]);
  });
  void usePreferences.loaded.then(() => {
    usePreferences.subscribe((now, before) => now.language !== before.language && followLanguage());
    // Android changes its language without restarting the app.
    if (Platform.OS === 'android')
      AppState.addEventListener('change', (state) => state === 'active' && followLanguage());
    return followLanguage();
  });

  function reopen(): void {
    adapters.instanceLock.reclaim();
    void followAccount();
  }
  return { adapters, progress, reopen };
}
