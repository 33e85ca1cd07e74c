import { monthlySuggestion } from '@fairpenny/core/budgeting';
import { today } from '@fairpenny/core/dates';
import { t } from 'i18next';
import type { Budget } from '../../../features/budget/budgets';
import type { PotDetails } from '../../../features/budget/pots';
import type { Format } from '../../../shared/i18n/format';

export function suggestionText(
  pot: Omit<PotDetails, 'name'>,
  { currency, monthStartDay }: Budget,
  format: Format,
): string | undefined {
  if (pot.savedMinor >= pot.targetMinor) return t('budget.pots.full');
  const suggestedMinor = monthlySuggestion(pot, today(), monthStartDay);
  if (suggestedMinor === null) return undefined;
  const isOverdue = pot.dueDate !== null && pot.dueDate < today();
  return t(isOverdue ? 'budget.pots.overdue' : 'budget.pots.perMonth', {
    amount: format.money(suggestedMinor, currency),
  });
}
