import { today } from '@fairpenny/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RepeatingExpense } from '../../features/expenses/posting';
import { useExpense, type Expense, type ExpenseInGroup } from '../../features/expenses/queries';
import { saveWithFuture } from '../../features/expenses/series';
import { useUpcoming } from '../../features/expenses/upcoming';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import type { Edit } from '../../shared/store/edit';
import { Segments } from '../../shared/ui';
import { ChangedNotice } from '../activity/ChangedNotice';
import { useEditorReceipts } from '../receipts/useEditorReceipts';
import { confirmConsequences } from '../settling/confirmConsequences';
import { DeletedNotice } from './DeletedNotice';
import { ExpenseEditor } from './editor/ExpenseEditor';
import type { Entry } from './editor/useExpenseForm';
import { valuesOf } from './editor/values';

const REACHES = ['one', 'future'] as const;

function EditExpense({
  group,
  expense,
  ...series
}: ExpenseInGroup & { rule?: RepeatingExpense }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const receipts = useEditorReceipts(expense);
  // The edit is made on the version that the form opened with, whatever arrives meanwhile.
  const [{ version, rule }] = useState({ ...series, version: expense.version });
  const [reach, setReach] = useState<(typeof REACHES)[number]>('one');
  const canRepeat = expense.seriesId === null || reach === 'future';

  async function save(entry: Entry): Promise<void> {
    const draft = { ...expense, ...entry.expense, version };
    const write = (edit: Edit): Promise<Expense> =>
      canRepeat ? saveWithFuture(edit, draft, entry.repeat, today()) : edit.save('expenses', draft);
    if (!(await confirmConsequences(store, group.id, write))) return;
    await store.edit(async (edit) => receipts.attach(edit, await write(edit)));
    navigator.goBack();
  }

  return (
    <ExpenseEditor
      title={t('expenses.editTitle')}
      group={group}
      original={expense}
      initialValues={{
        ...valuesOf(expense, locale),
        ...(rule && { frequency: rule.frequency, endDate: rule.endDate }),
      }}
      receipts={receipts}
      canRepeat={canRepeat}
      notice={
        expense.deleted ? (
          <DeletedNotice group={group} expense={expense} />
        ) : (
          <ChangedNotice row={expense} since={version} />
        )
      }
      question={
        rule && (
          <Segments
            label={t('expenses.repeat.reach')}
            options={REACHES.map((value) => ({ value, label: t(`expenses.repeat.reaches.${value}`) }))}
            value={reach}
            onChange={setReach}
          />
        )
      }
      onSave={save}
    />
  );
}

export function EditExpenseScreen({
  groupId,
  expenseId,
}: {
  groupId: string;
  expenseId: string;
}): ReactElement {
  const read = useExpense(groupId, expenseId);
  return (
    <LoadedScreen read={useUpcoming(groupId)}>
      {(upcoming) => (
        <LoadedScreen read={read}>
          {(subject) => (
            <EditExpense
              {...subject}
              rule={upcoming.find(({ rule }) => rule.id === subject.expense.seriesId)?.rule}
            />
          )}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
