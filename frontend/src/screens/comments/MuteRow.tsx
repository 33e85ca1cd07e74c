import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupPreference, type Group } from '../../features/groups/queries';
import { setGroupPreference } from '../../features/groups/writes';
import { useSession } from '../../shared/session/session';
import { SwitchRow, useAction } from '../../shared/ui';

export function MuteRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const mute = useAction((muted: boolean) => setGroupPreference(store, group.id, { muted }));
  return (
    <SwitchRow
      icon="bell-off-outline"
      title={t('comments.mute')}
      subtitle={t('comments.muteText')}
      checked={useGroupPreference(group.id).muted}
      onChange={mute.run}
    />
  );
}
