import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { chooseBudget, useChosenBudget } from '../../../features/budget/chosen';
import { audienceOf, budgetIcon, budgetName } from '../../../features/budget/names';
import { useBudgets } from '../../../features/budget/queries';
import { useFormat } from '../../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { Chip, ChipBar, Column, IconButton, Scroller } from '../../../shared/ui';
import { SyncIndicator } from '../../sync/SyncIndicator';
import { MonthView } from './MonthView';

function ChosenBudget({ budget, budgets }: { budget: Budget; budgets: Budget[] }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id: budgetId } = budget;
  const inRoute: { month?: string } | undefined = useRoute().params;
  const [month, setMonth] = useState(inRoute?.month);
  function step(key: string | undefined): void {
    setMonth(key);
    navigator.setParams({ month: key });
  }
  return (
    <Screen
      title={budgetName(budget)}
      subtitle={audienceOf(budget, useFormat())}
      scrolls={false}
      fab={{
        label: t('budget.add'),
        onPress: () => navigator.navigate('NewTransaction', { budgetId, month }),
      }}
      actions={
        <>
          <SyncIndicator compact />
          <IconButton
            icon="magnify"
            label={t('common.search')}
            onPress={() => navigator.navigate('Transactions', { budgetId, focus: 'search' })}
          />
          {budget.household && (
            <IconButton
              icon="cog-outline"
              label={t('households.settings')}
              onPress={() => navigator.navigate('Household', { householdId: budgetId })}
            />
          )}
        </>
      }
    >
      <Column padX="lg" role="group" aria-label={t('budget.switcher')}>
        <ChipBar>
          {budgets.map((other) => (
            <Chip
              key={other.id}
              label={budgetName(other)}
              icon={budgetIcon(other)}
              selected={other.id === budgetId}
              onPress={() => chooseBudget(other.id)}
            />
          ))}
          <Chip icon="plus" label={t('households.new')} onPress={() => navigator.navigate('NewHousehold')} />
        </ChipBar>
      </Column>
      <Scroller key={budgetId} clearOfFab>
        <MonthView budgetId={budgetId} monthKey={month} onStep={step} />
      </Scroller>
    </Screen>
  );
}

export function BudgetTab(): ReactElement {
  const { budgetId } = useChosenBudget();
  return (
    <LoadedScreen read={useBudgets()}>
      {(budgets) => {
        const budget = budgets.find(({ id }) => id === budgetId) ?? budgets[0];
        return budget && <ChosenBudget budget={budget} budgets={budgets} />;
      }}
    </LoadedScreen>
  );
}
