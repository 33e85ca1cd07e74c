import { today } from '@fairpenny/core/dates';
import { field } from '@fairpenny/core/tables';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastCurrency } from '../../features/expenses/habits';
import { handOverExpense, useExpense } from '../../features/expenses/queries';
import { saveUpcoming, saveWithFuture } from '../../features/expenses/series';
import { useGroup, type Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen } from '../../shared/navigation/Screen';
import { navigationRef, useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { notify } from '../../shared/ui';
import { useEditorReceipts } from '../receipts/useEditorReceipts';
import { ExpenseEditor } from './editor/ExpenseEditor';
import type { Entry } from './editor/useExpenseForm';
import { blankValues, copiedValues, type ExpenseValues } from './editor/values';

/** Takes the saved expense's place, so that Back leads to the group however many are entered in a row. */
function addAnother(groupId: string): void {
  const go = navigationRef.getCurrentRoute()?.name === 'Expense' ? StackActions.replace : StackActions.push;
  navigationRef.dispatch(go('NewExpense', { groupId }));
}

function NewExpense({ group, initialValues }: { group: Group; initialValues: ExpenseValues }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store, reads } = useSession();
  const receipts = useEditorReceipts(undefined);
  const groupId = group.id;

  async function save({ expense, repeat }: Entry): Promise<void> {
    // A series that starts later counts from its day, unless there is a receipt that needs its expense now.
    if (repeat && expense.date > today() && !receipts.dirty) {
      await store.edit((edit) => saveUpcoming(edit, expense, repeat, today()));
      navigator.popTo('RepeatingExpenses', { groupId });
      return notify(t('expenses.repeat.scheduled', { day: format.day(expense.date) }));
    }
    const added = await store.edit(async (edit) => {
      const saved = await saveWithFuture(
        edit,
        { ...expense, seriesId: null, imported: false },
        repeat,
        today(),
      );
      await receipts.attach(edit, saved);
      return saved;
    });
    handOverExpense(reads, { group, expense: added });
    navigator.replace('Expense', { groupId, expenseId: added.id });
    return notify(t('expenses.added'), { label: t('expenses.addAnother'), run: () => addAnother(groupId) });
  }

  return (
    <ExpenseEditor
      title={t('expenses.newTitle')}
      group={group}
      initialValues={initialValues}
      receipts={receipts}
      onSave={save}
    />
  );
}

function Duplicate({ groupId, expenseId }: { groupId: string; expenseId: string }): ReactElement {
  const { locale } = useFormat();
  return (
    <LoadedScreen read={useExpense(groupId, expenseId)}>
      {({ group, expense }) => (
        <NewExpense group={group} initialValues={copiedValues(group, expense, today(), locale)} />
      )}
    </LoadedScreen>
  );
}

function Blank({ groupId, repeats }: { groupId: string; repeats?: string }): ReactElement {
  const { locale } = useFormat();
  const read = useGroup(groupId);
  const last = useLastCurrency(groupId);
  const ready = last.data !== undefined || Boolean(last.error);
  const frequency = field.FREQUENCIES.find((known) => known === repeats) ?? null;
  return (
    <LoadedScreen read={ready ? read : { ...read, data: undefined }}>
      {(group) => {
        const currency = (group.type === 'trip' && last.data) || group.currency;
        return (
          <NewExpense
            group={group}
            initialValues={{ ...blankValues(group, currency, today(), locale), frequency }}
          />
        );
      }}
    </LoadedScreen>
  );
}

export function NewExpenseScreen({
  copyOf,
  ...params
}: {
  groupId: string;
  /** The id of an expense to start from. */
  copyOf?: string;
  /** A frequency to start with. */
  repeats?: string;
}): ReactElement {
  return copyOf ? <Duplicate groupId={params.groupId} expenseId={copyOf} /> : <Blank {...params} />;
}
