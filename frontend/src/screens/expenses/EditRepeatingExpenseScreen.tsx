import { today } from '@fairpenny/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveUpcoming } from '../../features/expenses/series';
import { useLastPosted, useUpcoming, type Upcoming } from '../../features/expenses/upcoming';
import { useGroup, type Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Notice } from '../../shared/ui';
import { ChangedNotice } from '../activity/ChangedNotice';
import { ExpenseEditor } from './editor/ExpenseEditor';
import type { Entry } from './editor/useExpenseForm';
import { copiedValues } from './editor/values';
import { stopWithUndo } from './stopWithUndo';

interface EditUpcomingProps {
  group: Group;
  /** The edit is made on the version that the form opened with, whatever arrives meanwhile. */
  opened: Upcoming;
  /** Missing once the series has ended. */
  current: Upcoming | undefined;
}

function EditUpcoming({ group, opened: { rule, date }, current }: EditUpcomingProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const lastPosted = useLastPosted(group.id, rule.id);

  async function save({ expense, repeat }: Entry): Promise<void> {
    if (repeat) await store.edit((edit) => saveUpcoming(edit, expense, repeat, today(), rule));
    else await stopWithUndo(store, rule);
    navigator.goBack();
  }

  return (
    <ExpenseEditor
      title={t('expenses.repeat.editTitle')}
      group={group}
      initialValues={{
        ...copiedValues(group, { ...rule, date }, date, locale),
        frequency: rule.frequency,
        endDate: rule.endDate,
      }}
      after={lastPosted.data?.date}
      dateTitle={t('expenses.repeat.nextDate')}
      notice={
        <>
          <Notice text={t(current ? 'expenses.repeat.editText' : 'expenses.repeat.stoppedMeanwhile')} />
          {current && <ChangedNotice row={current.rule} since={rule.version} />}
        </>
      }
      onSave={save}
    />
  );
}

export function EditRepeatingExpenseScreen({
  groupId,
  seriesId,
}: {
  groupId: string;
  seriesId: string;
}): ReactElement {
  const all = useUpcoming(groupId);
  const current = all.data?.find(({ rule }) => rule.id === seriesId);
  const [opened, setOpened] = useState(current);
  if (current && !opened) setOpened(current);
  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => (
        <LoadedScreen read={{ ...all, data: all.data && (opened ?? null) }}>
          {(upcoming) => <EditUpcoming group={group} opened={upcoming} current={current} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
