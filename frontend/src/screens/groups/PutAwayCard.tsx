import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInCharge, useGroupPreference, type Group } from '../../features/groups/queries';
import { setGroupPreference } from '../../features/groups/writes';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { removeWithUndo } from '../../shared/store/removeWithUndo';
import { Card, ListRow, SwitchRow, useAction } from '../../shared/ui';

export function PutAwayCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store } = useSession();
  const { archived } = useGroupPreference(group.id);
  const settled = group.members.every((member) => member.balanceMinor === 0);
  const archive = useAction((next: boolean) => setGroupPreference(store, group.id, { archived: next }));
  const remove = useAction(async () => {
    await removeWithUndo(store, 'groups', group, t('groups.deletedDone', { name: group.name }));
    navigator.popTo('Home', { screen: 'Groups' });
  });

  return (
    <Card>
      <SwitchRow
        icon="archive-outline"
        title={t('groups.archive')}
        subtitle={t('groups.archiveHint')}
        checked={archived}
        onChange={archive.run}
      />
      {isInCharge(group) && (
        <ListRow
          icon="trash-can-outline"
          title={t('groups.delete')}
          subtitle={t(settled ? 'groups.deleteHint' : 'errors.group_not_settled')}
          danger={settled}
          right={null}
          onPress={settled ? remove.run : undefined}
        />
      )}
    </Card>
  );
}
