import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { databaseNameOf, type Account } from '../shared/session/account';
import { useAdapters, type Adapters } from '../shared/session/dependencies';
import { Button, EmptyState, ErrorState, Page, Spinner } from '../shared/ui';

type Opening = { app: ReactElement } | { error: unknown } | 'opening' | 'elsewhere';

/** The signed-in app is a bundle of its own, so that a first visit loads only what signing in needs. */
async function open(adapters: Adapters, account: Account): Promise<Opening> {
  if (!(await adapters.instanceLock.acquire())) return 'elsewhere';
  const [sqlite, { startSignedInApp }] = await Promise.all([
    adapters.databases.open(databaseNameOf(account.userId)),
    import('./SignedInApp'),
  ]);
  return { app: await startSignedInApp(adapters, account, sqlite) };
}

/** Opens the device's own copy of the user's data, and then shows the app. It never waits for the server. */
export function DeviceData({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const [state, setState] = useState<Opening>('opening');

  useEffect(() => {
    if (state === 'opening') open(adapters, account).then(setState, (error: unknown) => setState({ error }));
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
  return state.app;
}
