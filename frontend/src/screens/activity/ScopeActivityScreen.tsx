import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '../../features/activity/directory';
import { ActivityFeed } from './ActivityFeed';
import { Screen } from '../../shared/navigation/Screen';

export function ScopeActivityScreen({ scopeId }: { scopeId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Activity')} subtitle={useDirectory()?.scopeName(scopeId)} scrolls={false}>
      <ActivityFeed scopeId={scopeId} />
    </Screen>
  );
}
