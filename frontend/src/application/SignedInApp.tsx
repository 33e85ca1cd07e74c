import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileContext, useStoredProfile } from '../features/account/profile';
import { FirstSync } from '../screens/sync/FirstSync';
import type { Account } from '../shared/session/account';
import { useAdapters } from '../shared/session/dependencies';
import { openSession, SessionContext, type Session } from '../shared/session/session';
import { Button, EmptyState, ErrorState, Loaded, Page, Spinner } from '../shared/ui';
import { DERIVERS } from './derivers';
import { Navigation } from './Navigation';
import { useSyncTriggers } from './useSyncTriggers';

function WithProfile(): ReactElement {
  useSyncTriggers();
  return (
    <Loaded read={useStoredProfile()}>
      {(profile) =>
        profile ? (
          <ProfileContext value={profile}>
            <Navigation />
          </ProfileContext>
        ) : (
          <FirstSync />
        )
      }
    </Loaded>
  );
}

type Opening = { session: Session } | { error: unknown } | 'opening' | 'elsewhere';

/** Opens the device's own copy of the user's data. It never waits for the network. */
export function SignedInApp({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const [state, setState] = useState<Opening>('opening');

  useEffect(() => {
    if (state !== 'opening') return;
    adapters.instanceLock
      .acquire()
      .then(async (ours) =>
        setState(ours ? { session: await openSession(adapters, account, DERIVERS) } : 'elsewhere'),
      )
      .catch((error: unknown) => setState({ error }));
  }, [state, adapters, account]);

  function continueHere(): void {
    adapters.instanceLock.reclaim();
    setState('opening');
  }

  if (state === 'opening')
    return (
      <Page>
        <Spinner />
      </Page>
    );
  if (state === 'elsewhere') {
    return (
      <Page>
        <EmptyState scene="even" title={t('sync.otherTabTitle')} text={t('sync.otherTabText')}>
          <Button label={t('sync.continueHere')} onPress={continueHere} />
        </EmptyState>
      </Page>
    );
  }
  if ('error' in state)
    return (
      <Page>
        <ErrorState error={state.error} onRetry={continueHere} />
      </Page>
    );
  return (
    <SessionContext value={state.session}>
      <QueryClientProvider client={state.session.queryClient}>
        <WithProfile />
      </QueryClientProvider>
    </SessionContext>
  );
}
