import { monthOf } from '@fairpenny/core/budgeting';
import { today } from '@fairpenny/core/dates';
import { periodOf } from '@fairpenny/core/preview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import { openBudget } from '../../features/budget/chosen';
import { budgetName } from '../../features/budget/names';
import type { Imported } from '../../features/imports/writes';
import { useFormat } from '../../shared/i18n/format';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Button, Card, EmptyState, Icon, layoutStyles, Line, Text } from '../../shared/ui';
import { counted } from './wording';

interface ImportOutcomeProps {
  imported: Imported;
  budget: Budget;
  onUndo(): void;
}

export function ImportOutcome({ imported, budget, onUndo }: ImportOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { transactions, categories } = imported;
  const { from, to } = periodOf(transactions);
  const remarks = (
    [
      { name: 'categories', icon: 'tag-plus-outline', rows: categories },
      { name: 'transfers', icon: 'swap-horizontal', rows: transactions.filter((row) => row.isTransfer) },
      { name: 'repeating', icon: 'repeat', rows: transactions.filter((row) => row.occurrenceId) },
      {
        name: 'rates',
        icon: 'cash-multiple',
        rows: transactions.filter((row) => row.rateKind === 'missing'),
      },
    ] as const
  ).filter(({ rows }) => rows.length > 0);

  function show(): void {
    openBudget(navigator, budget.id);
    // The budget opens on this month, which would show nothing of an older statement.
    if (to < monthOf(today(), budget.monthStartDay).from)
      navigator.navigate('Transactions', { budgetId: budget.id });
  }

  return (
    <Screen title={t('imports.title')} footer={<Button label={t('imports.done.show')} onPress={show} />}>
      <EmptyState
        scene="even"
        title={t('imports.done.title', counted(transactions.length))}
        text={`${budgetName(budget)}\n${format.dayRange(from, to)}`}
      >
        <Button kind="outline" icon="undo" label={t('common.undo')} onPress={onUndo} />
      </EmptyState>
      {remarks.length > 0 && (
        <Card padded>
          {remarks.map(({ name, icon, rows }) => (
            <Line key={name} gap="md">
              <Icon name={icon} />
              <Text style={layoutStyles.grow}>{t(`imports.done.${name}`, counted(rows.length))}</Text>
            </Line>
          ))}
        </Card>
      )}
    </Screen>
  );
}
