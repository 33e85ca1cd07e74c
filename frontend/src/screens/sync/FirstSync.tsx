import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../features/auth/signOut';
import { useSyncStatus } from '../../features/sync/status';
import { errorText } from '../../shared/i18n/errorText';
import { useAdapters } from '../../shared/session/dependencies';
import { useSession } from '../../shared/session/session';
import { Bar, Button, Column, EmptyState, Page, Spinner, Text, useAction } from '../../shared/ui';

/** Stands in for the app until the user's profile has arrived on this device. */
export function FirstSync(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const session = useSession();
  const { error, progress } = useSyncStatus();
  const leave = useAction(() => signOut(adapters, session));

  if (error) {
    return (
      <Page>
        <EmptyState scene="search" title={t('sync.firstFailed')} text={errorText(error)}>
          <Button label={t('common.retry')} onPress={() => void session.sync.syncNow()} />
          <Button kind="text" label={t('sync.backToSignIn')} onPress={leave.run} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page>
      {progress === undefined ? (
        <Spinner />
      ) : (
        <Column grow justify="center" gap="md" pad="xxl">
          <Text variant="titleMedium" align="center">
            {t('sync.fetching')}
          </Text>
          <Bar fraction={progress} label={t('sync.fetching')} />
        </Column>
      )}
    </Page>
  );
}
