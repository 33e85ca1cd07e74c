import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import { useBudgets } from '../../features/budget/queries';
import type { Source } from '../../features/imports/source';
import { importRows, undoImport, type Imported } from '../../features/imports/writes';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Bar, Button, Column, EmptyState, notifyWithUndo, Text, useAction } from '../../shared/ui';
import { hasRowDecisions, NO_DECISIONS, type ImportDraft } from './draft';
import { useHandedSource } from './handOver';
import { ImportOutcome } from './ImportOutcome';
import { Preview } from './Preview';
import { counted } from './wording';

type Task = 'importing' | 'undoing';

function Progress({ task, fraction }: { task: Task; fraction: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <Column grow justify="center" gap="lg" pad="xl">
        <Text variant="titleLarge" align="center">
          {t(`imports.${task}`)}
        </Text>
        <Bar fraction={fraction} label={t(`imports.${task}`)} />
      </Column>
    </Screen>
  );
}

interface ImportFlowProps {
  source: Source;
  budgetId: string;
  budgets: Budget[];
}

function ImportFlow({ source, budgetId, budgets }: ImportFlowProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const navigator = useNavigator();
  const [draft, setDraft] = useState<ImportDraft>({ source, budgetId, ...NO_DECISIONS });
  const [imported, setImported] = useState<Imported | null>(null);
  const [fraction, setFraction] = useState(0);
  const work = useAction(async (task: () => Promise<Imported | void>) => {
    setFraction(0);
    const outcome = (await task()) ?? null;
    setImported(outcome);
    // The user may have left while a long import was being stored.
    if (outcome && !navigator.isFocused())
      notifyWithUndo(t('imports.done.title', counted(outcome.transactions.length)), () =>
        undoImport(store, outcome),
      );
  });
  useLeaveGuard({ dirty: !imported && !work.busy && hasRowDecisions(draft) });
  // The user's own budget is always there, and stands in for a household that is deleted meanwhile.
  const budget = budgets.find(({ id }) => id === draft.budgetId) ?? (budgets[0] as Budget);

  if (work.busy) return <Progress task={imported ? 'undoing' : 'importing'} fraction={fraction} />;
  if (imported) {
    const undo = (): void => work.run(() => undoImport(store, imported, setFraction));
    return <ImportOutcome imported={imported} budget={budget} onUndo={undo} />;
  }
  const order = { budgetId: budget.id, origin: source.origin, payerId: draft.payerIds[budget.id] };
  return (
    <Preview
      draft={draft}
      budget={budget}
      budgets={budgets}
      onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      onImport={(rows) => work.run(() => importRows(store, { ...order, rows }, setFraction))}
    />
  );
}

export function PreviewScreen({ budgetId }: { budgetId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const source = useHandedSource(budgetId);
  const read = useBudgets();

  return source ? (
    <LoadedScreen read={read}>
      {(budgets) => <ImportFlow source={source} budgetId={budgetId} budgets={budgets} />}
    </LoadedScreen>
  ) : (
    <Screen title={t('imports.preview.title')}>
      <EmptyState scene="receipt" title={t('imports.preview.goneTitle')} text={t('imports.preview.goneText')}>
        <Button label={t('imports.preview.startAgain')} onPress={navigator.goBack} />
      </EmptyState>
    </Screen>
  );
}
