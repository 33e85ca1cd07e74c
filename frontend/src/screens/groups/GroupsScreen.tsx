import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups } from '../../features/groups/queries';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Card, IconTile, ListRow, Loaded, Money, Screen } from '../../shared/ui';
import { SyncIndicator } from '../sync/SyncIndicator';
import { SyncNotices } from '../sync/SyncNotices';
import { TripReminders } from '../trips/TripReminders';

export default function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Screen
      title={t('common.tabs.Groups')}
      actions={<SyncIndicator />}
      fab={{ label: t('groups.new'), onPress: () => navigator.navigate('NewGroup') }}
    >
      <SyncNotices />
      <Loaded read={useGroups()}>
        {(groups) => (
          <>
            <TripReminders groups={groups} />
            <Card>
              {groups.map((group) => (
                <ListRow
                  key={group.id}
                  left={<IconTile name="airplane" />}
                  title={group.name}
                  right={<Money signed amountMinor={group.me.balanceMinor} currency={group.currency} />}
                  onPress={() => navigator.navigate('Group', { groupId: group.id })}
                />
              ))}
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
