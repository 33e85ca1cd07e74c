import { monthOf, stepMonth, type BudgetMonth } from '@fairpenny/core/budgeting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import { monthName } from '../../features/budget/names';
import { useToday } from '../../shared/device/useToday';
import { useFormat } from '../../shared/i18n/format';
import { Column, IconButton, Line, Text } from '../../shared/ui';

interface MonthStepperProps {
  budget: Budget;
  month: BudgetMonth;
  /** Gets no key for the current month, which then moves on with the calendar. */
  onStep(monthKey?: string): void;
}

export function MonthStepper({ budget, month, onStep }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const current = monthOf(useToday(), budget.monthStartDay).key;
  function step(months: number): void {
    const { key } = stepMonth(month, months);
    onStep(key === current ? undefined : key);
  }
  return (
    <Line pad="xs">
      <Column grow padX="md">
        <Text role="heading" aria-level={2} aria-live="polite" variant="titleMedium">
          {monthName(month, useFormat())}
        </Text>
      </Column>
      {month.key !== current && (
        <IconButton icon="calendar-today" label={t('budget.thisMonth')} onPress={() => onStep()} />
      )}
      <IconButton icon="chevron-left" label={t('budget.previousMonth')} onPress={() => step(-1)} />
      <IconButton icon="chevron-right" label={t('budget.nextMonth')} onPress={() => step(1)} />
    </Line>
  );
}
