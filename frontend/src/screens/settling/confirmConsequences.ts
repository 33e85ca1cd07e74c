import { t } from 'i18next';
import { rehearse, type EditTask } from '../../features/settling/consequences';
import { currentFormat } from '../../shared/i18n/format';
import type { Store } from '../../shared/store/store';
import { confirm } from '../../shared/ui';

/** Asks if an edit would delete several expenses, or move the balance of someone who has moved out. */
export async function confirmConsequences(store: Store, groupId: string, task: EditTask): Promise<boolean> {
  const { movedOut, expensesLost } = await rehearse(store, groupId, task);
  const names = currentFormat().list(movedOut.map((member) => member.name));
  const warning = movedOut.length > 0 && {
    title: t('settling.movedOutTitle', { names, count: movedOut.length }),
    text: t('settling.movedOutText'),
    confirmLabel: t('settling.changeAnyway'),
  };
  if (expensesLost <= 1) return !warning || confirm(warning);
  return confirm({
    title: t('expenses.repeat.deleteLaterTitle', { number: expensesLost }),
    text: [t('expenses.repeat.deleteLaterText'), warning && `${warning.title}. ${warning.text}`]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: t('common.delete'),
    danger: true,
  });
}
