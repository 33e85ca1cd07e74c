import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../features/activity/directory';
import { Screen } from '../../shared/navigation/Screen';
import { ActivityFeed } from './ActivityFeed';

export function ScopeActivityScreen({ scopeId }: { scopeId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Activity')} subtitle={useDirectory()?.scopeName(scopeId)} scrolls={false}>
      <ActivityFeed scopeId={scopeId} />
    </Screen>
  );
}
