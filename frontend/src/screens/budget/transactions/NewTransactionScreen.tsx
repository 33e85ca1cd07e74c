import { monthOf } from '@fairpenny/core/budgeting';
import { today } from '@fairpenny/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { monthName } from '../../../features/budget/names';
import type { Series } from '../../../features/budget/repeating';
import { useSeries } from '../../../features/budget/views';
import { addTransactions, undoMatch, type NewTransaction } from '../../../features/budget/writes';
import { useFormat } from '../../../shared/i18n/format';
import { useSession } from '../../../shared/session/session';
import { notify } from '../../../shared/ui';
import { LoadedEditor } from '../LoadedEditor';
import { TransactionEditor } from './TransactionEditor';

export function NewTransactionScreen({
  budgetId,
  month: monthOnView,
}: {
  budgetId: string;
  month?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();

  async function add({ monthStartDay }: Budget, series: Series[], details: NewTransaction): Promise<void> {
    const [row] = await store.edit((edit) => addTransactions(edit, budgetId, [details]));
    const month = monthOf(details.date, monthStartDay);
    if (row?.occurrenceId) {
      notify(
        t('budget.match.made', { name: series.find(({ id }) => id === row.seriesId)?.rule.description }),
        {
          label: t('budget.match.undo'),
          run: () => store.edit((edit) => undoMatch(edit, row)),
        },
      );
    } else if (month.key !== (monthOnView ?? monthOf(today(), monthStartDay).key)) {
      notify(t('budget.addedTo', { month: monthName(month, format) }));
    }
  }

  return (
    <LoadedEditor read={useSeries(budgetId)}>
      {({ budget, series }) => (
        <TransactionEditor budget={budget} onSave={(details) => add(budget, series, details)} />
      )}
    </LoadedEditor>
  );
}
