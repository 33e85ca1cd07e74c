import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInCharge, type Group } from '../../features/groups/queries';
import { useSession } from '../../shared/session/session';
import { Notice, useAction } from '../../shared/ui';

export function DeletedNotice({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const restore = useAction(() => store.edit((edit) => edit.restore('groups', [group])));
  const mayRestore = isInCharge(group);
  return (
    <Notice
      icon="trash-can-outline"
      text={t(mayRestore ? 'groups.deletedNotice' : 'groups.deletedByOwner')}
      actions={mayRestore ? [{ label: t('common.restore'), onPress: restore.run }] : []}
    />
  );
}
