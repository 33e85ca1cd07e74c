import { today } from '@fairpenny/core/dates';
import { t } from 'i18next';
import type { RepeatingExpense } from '../../features/expenses/posting';
import { endSeries } from '../../features/expenses/series';
import type { Store } from '../../shared/store/store';
import { notifyWithUndo } from '../../shared/ui';

export async function stopWithUndo(store: Store, rule: RepeatingExpense): Promise<void> {
  await store.edit((edit) => endSeries(edit, rule, today(), today()));
  notifyWithUndo(t('expenses.repeat.stopped'), () =>
    store.edit((edit) => endSeries(edit, rule, rule.endDate, today())),
  );
}
