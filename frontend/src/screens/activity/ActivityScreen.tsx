import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../shared/navigation/Screen';
import { MarkAllRead } from '../comments/MarkAllRead';
import { SyncIndicator } from '../sync/SyncIndicator';
import { ActivityFeed } from './ActivityFeed';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.tabs.Activity')}
      actions={
        <>
          <SyncIndicator />
          <MarkAllRead />
        </>
      }
      scrolls={false}
    >
      <ActivityFeed />
    </Screen>
  );
}
