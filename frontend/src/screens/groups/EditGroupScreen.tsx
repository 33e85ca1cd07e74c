import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup, useHasEntries, type Group } from '../../features/groups/queries';
import { updateGroup } from '../../features/groups/writes';
import { LoadedScreen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { GroupEditor } from './GroupEditor';

function EditGroup({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store } = useSession();
  // The version that the editor opened on tells the server whether somebody else has saved meanwhile.
  const [opened] = useState(group);
  return (
    <GroupEditor
      title={t('groups.edit')}
      group={opened}
      present={group.members}
      currencyFixed={useHasEntries(group.id)}
      onSave={async (content, added) => {
        await store.edit((edit) => updateGroup(edit, { ...opened, ...content }, added));
        navigator.goBack();
      }}
    />
  );
}

export function EditGroupScreen({ groupId }: { groupId: string }): ReactElement {
  return <LoadedScreen read={useGroup(groupId)}>{(group) => <EditGroup group={group} />}</LoadedScreen>;
}
