import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { createGroup } from '../../features/groups/writes';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { GroupEditor } from './GroupEditor';

export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store, userId } = useSession();
  const { displayName, baseCurrency } = useProfile();
  const me = { name: displayName, userId };
  return (
    <GroupEditor
      title={t('groups.new')}
      saveLabel={t('groups.create')}
      group={{
        name: '',
        type: 'trip',
        currency: baseCurrency,
        openUntilRepaid: false,
        startDate: null,
        endDate: null,
        defaultSplit: null,
      }}
      present={[me]}
      onSave={async (content, added) => {
        const { groupId } = await store.edit((edit) => createGroup(edit, content, [me, ...added]));
        navigator.replace('Group', { groupId });
      }}
    />
  );
}
