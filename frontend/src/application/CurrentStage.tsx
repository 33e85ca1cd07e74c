import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { Button, EmptyState, ErrorState, Page, Spinner } from '../shared/ui';
import type { Stage } from './startUp';

export function CurrentStage({ stage, onReopen }: { stage: Stage; onReopen(): void }): ReactElement {
  const { t } = useTranslation();
  if (stage === 'signedOut') return <WelcomeScreen />;
  if (stage === 'opening')
    return (
      <Page>
        <Spinner />
      </Page>
    );
  if (stage === 'elsewhere') {
    return (
      <Page>
        <EmptyState scene="even" title={t('sync.otherTabTitle')} text={t('sync.otherTabText')}>
          <Button label={t('sync.continueHere')} onPress={onReopen} />
        </EmptyState>
      </Page>
    );
  }
  if ('error' in stage)
    return (
      <Page>
        <ErrorState error={stage.error} onRetry={onReopen} />
      </Page>
    );
  return stage.app;
}
