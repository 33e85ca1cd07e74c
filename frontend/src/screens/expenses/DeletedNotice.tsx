import { totalsOf } from '@fairpenny/core/settling';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { useSession } from '../../shared/session/session';
import { Notice, useAction } from '../../shared/ui';
import { confirmForMovedOut } from '../settling/movedOutWarning';

export function DeletedNotice({ group, expense }: ExpenseInGroup): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const restore = useAction(async () => {
    if (await confirmForMovedOut(group, [], totalsOf([expense], [])))
      await store.edit((edit) => edit.restore('expenses', [expense]));
  });
  return (
    <Notice
      icon="trash-can-outline"
      text={t('expenses.isDeleted')}
      actions={[{ label: t('common.restore'), onPress: restore.run }]}
    />
  );
}
