import { hasMovedOut } from '@fairpenny/core/sync';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requireBudget, type Budget } from '../../../features/budget/budgets';
import type { Entry } from '../../../features/budget/entries';
import { budgetName } from '../../../features/budget/names';
import { useEntry, useSeries } from '../../../features/budget/views';
import {
  moveTransaction,
  removeTransactions,
  restoreTransactions,
  undoMatch,
  updateTransaction,
  type NewTransaction,
  type Transaction,
} from '../../../features/budget/writes';
import { useFormat } from '../../../shared/i18n/format';
import { Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { useSession } from '../../../shared/session/session';
import { Card, Notice, notify, notifyWithUndo, useAction } from '../../../shared/ui';
import { ChangedNotice } from '../../activity/ChangedNotice';
import { LoadedEditor } from '../LoadedEditor';
import { EntryRow } from './EntryRow';
import { ShareDetails } from './ShareDetails';
import { TransactionEditor } from './TransactionEditor';

interface Subject {
  budget: Budget;
  entry: Entry;
}

function SeriesNotice({
  entry,
  onUnmatched,
}: {
  entry: Entry;
  onUnmatched(row: Transaction): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const { scopeId: budgetId, source, risenFromMinor } = entry;
  const series = useSeries(budgetId).data?.series.find(({ id }) => id === entry.seriesId);
  const unmatch = useAction(() => store.edit((edit) => undoMatch(edit, entry)).then(onUnmatched));
  if (!series) return null;

  const matched = entry.occurrenceId ? 'budget.match.tookPlace' : 'budget.match.extra';
  const sentences = [
    t(source === 'recurring' ? 'budget.match.posted' : matched, { name: series.rule.description }),
    risenFromMinor && t('budget.match.rose', { amount: format.money(-risenFromMinor, entry.currency) }),
  ];
  const action =
    source === 'recurring'
      ? {
          label: t('budget.match.future'),
          onPress: () => navigator.navigate('RepeatingItem', { budgetId, seriesId: series.id }),
        }
      : { label: t('budget.match.undo'), onPress: unmatch.run };
  return <Notice icon="repeat" text={sentences.filter(Boolean).join(' ')} actions={[action]} />;
}

function DeletedNotice({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const restore = useAction(() => store.edit((edit) => restoreTransactions(edit, [entry])));
  if (hasMovedOut(entry)) return <Notice icon="swap-horizontal" text={t('budget.isMoved')} />;
  return (
    <Notice
      icon="trash-can-outline"
      text={t('budget.isDeleted')}
      actions={[{ label: t('common.restore'), onPress: restore.run }]}
    />
  );
}

function StoredTransaction({ budget, entry }: Subject): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  // The edit is made on the version that the form opened with, whatever arrives meanwhile.
  const [seen, setSeen] = useState(entry);

  async function save(details: NewTransaction, budgetId: string): Promise<unknown> {
    if (budgetId === budget.id) return store.edit((edit) => updateTransaction(edit, seen, details));
    await store.edit((edit) => moveTransaction(edit, seen, budgetId, details));
    return notify(t('budget.moved', { budget: budgetName(await requireBudget(store, budgetId)) }));
  }

  async function remove(): Promise<void> {
    await store.edit((edit) => removeTransactions(edit, [entry]));
    notifyWithUndo(t('budget.deleted'), () => store.edit((edit) => restoreTransactions(edit, [entry])));
  }

  if (entry.deleted && seen.deleted) {
    return (
      <Screen title={t('budget.transaction')} subtitle={budgetName(budget)}>
        <DeletedNotice entry={entry} />
        <Card>
          <EntryRow budget={budget} entry={entry} dated />
        </Card>
      </Screen>
    );
  }
  const notice = entry.deleted ? (
    <DeletedNotice entry={entry} />
  ) : (
    <>
      <SeriesNotice entry={seen} onUnmatched={(row) => setSeen({ ...seen, ...row })} />
      <ChangedNotice row={entry} since={seen.version} />
    </>
  );
  return <TransactionEditor budget={budget} entry={seen} notice={notice} onSave={save} onDelete={remove} />;
}

export function TransactionScreen({
  budgetId,
  transactionId,
}: {
  budgetId: string;
  transactionId: string;
}): ReactElement {
  return (
    <LoadedEditor
      read={useEntry(budgetId, transactionId)}
      isEdited={({ entry }) => entry.id === transactionId && !entry.share}
    >
      {({ budget, entry }) =>
        entry.share ? (
          <ShareDetails budget={budget} entry={entry} share={entry.share} />
        ) : (
          <StoredTransaction key={entry.id} budget={budget} entry={entry} />
        )
      }
    </LoadedEditor>
  );
}
