import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup, type Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Card, Icon, IconTile, ListRow } from '../../shared/ui';
import { MuteRow } from '../comments/MuteRow';
import { ShareRouteRow } from '../households/ShareRouteRow';
import { ExportGroupRow } from '../ledger/ExportGroupRow';
import { PeopleSection } from '../people/PeopleSection';
import { DeletedNotice } from './DeletedNotice';
import { PutAwayCard } from './PutAwayCard';
import { summaryOf } from './summaryOf';
import { TYPE_ICONS } from './typeIcons';

function Settings({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const params = { groupId: group.id };
  return (
    <>
      <Card>
        <ListRow
          left={<IconTile name={TYPE_ICONS[group.type]} size={48} />}
          title={group.name}
          subtitle={[t(`groups.types.${group.type}`), group.currency, summaryOf(group, format)].join(' · ')}
          right={<Icon name="pencil-outline" label={t('groups.edit')} />}
          onPress={() => navigator.navigate('EditGroup', params)}
        />
      </Card>
      <PeopleSection scopeId={group.id} />
      <Card>
        <ListRow
          icon="repeat"
          title={t('groups.repeating')}
          onPress={() => navigator.navigate('RepeatingExpenses', params)}
        />
        {group.type === 'trip' && (
          <ListRow
            icon="map-outline"
            title={t('groups.tripSummary')}
            onPress={() => navigator.navigate('TripSummary', params)}
          />
        )}
        <ShareRouteRow group={group} />
        <MuteRow group={group} />
        <ExportGroupRow group={group} />
      </Card>
      <PutAwayCard group={group} />
    </>
  );
}

function SettingsOfDeleted({ group }: { group: Group }): ReactElement {
  return (
    <>
      <DeletedNotice group={group} />
      <PeopleSection scopeId={group.id} />
      <Card>
        <ExportGroupRow group={group} />
      </Card>
    </>
  );
}

export function GroupSettingsScreen({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => (
        <Screen title={t('groups.settings')}>
          {group.deleted ? <SettingsOfDeleted group={group} /> : <Settings group={group} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
