import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupOverview } from '../../features/groups/overview';
import { useSyncStatus } from '../../features/sync/status';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Button, Column, EmptyState, Loaded, type Action } from '../../shared/ui';
import { PasteInviteSheet } from '../people/PasteInviteSheet';
import { SyncIndicator } from '../sync/SyncIndicator';
import { SyncNotices } from '../sync/SyncNotices';
import { TripReminders } from '../trips/TripReminders';
import { GroupList } from './GroupList';
import { OverallPosition } from './OverallPosition';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [pasting, setPasting] = useState(false);
  const overview = useGroupOverview();
  const kept = overview.data?.filter((group) => !group.deleted) ?? [];
  const stillArriving = useSyncStatus().progress !== undefined;
  const hasNone = overview.data !== undefined && kept.length === 0 && !stillArriving;

  const create: Action = {
    label: t('groups.new'),
    icon: 'plus',
    onPress: () => navigator.navigate('NewGroup'),
  };
  const otherWaysIn = (
    <Column align="center">
      <Button
        kind="text"
        icon="link-variant"
        label={t('people.paste.title')}
        onPress={() => setPasting(true)}
      />
      <Button
        kind="text"
        icon="tray-arrow-down"
        label={t('groups.importSplitwise')}
        onPress={() => navigator.navigate('SplitwiseImport')}
      />
    </Column>
  );

  return (
    <Screen
      title={t('common.tabs.Groups')}
      actions={<SyncIndicator />}
      fab={overview.data && !hasNone ? create : undefined}
    >
      <SyncNotices />
      {hasNone && (
        <EmptyState scene="people" title={t('groups.emptyTitle')} text={t('groups.emptyText')}>
          <Button {...create} />
          {otherWaysIn}
        </EmptyState>
      )}
      {kept.length > 0 && <OverallPosition groups={kept} />}
      <TripReminders groups={kept} />
      <Loaded read={overview}>{(groups) => <GroupList groups={groups} />}</Loaded>
      {kept.length > 0 && otherWaysIn}
      {pasting && <PasteInviteSheet onClose={() => setPasting(false)} />}
    </Screen>
  );
}
