import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../features/groups/queries';
import { useEntries } from '../../features/ledger/queries';
import { usePlan } from '../../features/settling/queries';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useTrailingParam } from '../../shared/navigation/useTrailingParam';
import { Column, IconButton, Segments } from '../../shared/ui';
import { ActivityFeed } from '../activity/ActivityFeed';
import { ChartsTab } from '../charts/ChartsTab';
import { LedgerTab } from '../ledger/LedgerTab';
import { BalancesTab } from '../settling/BalancesTab';
import { PositionCard } from '../settling/PositionCard';
import { SyncIndicator } from '../sync/SyncIndicator';
import { TripNotice } from '../trips/TripNotice';
import { DeletedNotice } from './DeletedNotice';
import { InviteNudge } from './InviteNudge';

const TABS = ['expenses', 'balances', 'charts', 'activity'] as const;

export function GroupScreen({
  groupId,
  tab: wanted,
}: {
  groupId: string;
  tab?: (typeof TABS)[number];
}): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  // An address can name any tab.
  const [tab, setTab] = useState(TABS.find((name) => name === wanted) ?? 'expenses');
  useTrailingParam('tab', tab, wanted ?? 'expenses');
  // Read ahead, so that the list arrives with the group, and the Balances tab and Settle up open whole.
  useEntries(groupId);
  usePlan(groupId);
  const addExpense = {
    label: t('groups.addExpense'),
    onPress: () => navigator.navigate('NewExpense', { groupId }),
  };
  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => (
        <Screen
          title={group.name}
          scrolls={false}
          fab={group.deleted ? undefined : addExpense}
          actions={
            <>
              <SyncIndicator compact />
              <IconButton
                icon="magnify"
                label={t('common.search')}
                onPress={() => navigator.navigate('ExpenseSearch', { groupId })}
              />
              <IconButton
                icon="cog-outline"
                label={t('groups.settings')}
                onPress={() => navigator.navigate('GroupSettings', { groupId })}
              />
            </>
          }
        >
          <Column padX="lg" gap="sm">
            {group.deleted ? (
              <DeletedNotice group={group} />
            ) : (
              <>
                <PositionCard group={group} />
                <TripNotice group={group} />
                <InviteNudge group={group} />
              </>
            )}
          </Column>
          <Segments
            tabs
            label={group.name}
            value={tab}
            onChange={setTab}
            options={TABS.map((value) => ({ value, label: t(`groups.tabs.${value}`) }))}
          />
          {tab === 'expenses' && <LedgerTab group={group} />}
          {tab === 'balances' && <BalancesTab group={group} />}
          {tab === 'charts' && <ChartsTab group={group} />}
          {tab === 'activity' && <ActivityFeed scopeId={groupId} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
