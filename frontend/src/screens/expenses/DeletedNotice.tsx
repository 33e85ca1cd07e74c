import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { useSession } from '../../shared/session/session';
import type { Edit } from '../../shared/store/edit';
import { Notice, useAction } from '../../shared/ui';
import { confirmConsequences } from '../settling/confirmConsequences';

export function DeletedNotice({ group, expense }: ExpenseInGroup): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const restore = useAction(async () => {
    const write = (edit: Edit): Promise<void> => edit.restore('expenses', [expense]);
    if (await confirmConsequences(store, group.id, write)) await store.edit(write);
  });
  return (
    <Notice
      icon="trash-can-outline"
      text={t('expenses.isDeleted')}
      actions={[{ label: t('common.restore'), onPress: restore.run }]}
    />
  );
}
