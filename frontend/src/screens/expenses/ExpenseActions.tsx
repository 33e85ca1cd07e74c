import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { removeWithUndo } from '../../shared/store/removeWithUndo';
import { IconButton, useAction } from '../../shared/ui';
import { confirmConsequences } from '../settling/confirmConsequences';

export function ExpenseActions({ group, expense }: ExpenseInGroup): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store } = useSession();
  const groupId = group.id;
  const remove = useAction(async () => {
    if (!(await confirmConsequences(store, groupId, (edit) => edit.remove('expenses', [expense])))) return;
    await removeWithUndo(store, 'expenses', expense, t('expenses.deleted'));
    navigator.goBack();
  });

  if (expense.deleted || group.deleted) return null;
  return (
    <>
      <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove.run} />
      <IconButton
        icon="content-copy"
        label={t('expenses.duplicate')}
        onPress={() => navigator.navigate('NewExpense', { groupId, copyOf: expense.id })}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigator.navigate('EditExpense', { groupId, expenseId: expense.id })}
      />
    </>
  );
}
