import { computedId } from '@fairpenny/core/ids';
import type { Content } from '@fairpenny/core/tables';
import type { Edit } from '../../shared/store/edit';
import { requireBudget } from './budgets';
import { saveOver } from './rowWrites';

type Settings = Pick<Content<'households'>, 'baseCurrency' | 'monthStartDay'>;

async function saveSettings(edit: Edit, budgetId: string, changes: Partial<Settings>): Promise<void> {
  const table = budgetId === edit.userId ? 'profiles' : 'households';
  const root = await edit.get(table, budgetId, budgetId);
  if (root) await edit.save(table, { ...root, ...changes });
}

export const setMonthStartDay = (edit: Edit, budgetId: string, monthStartDay: number): Promise<void> =>
  saveSettings(edit, budgetId, { monthStartDay });

export async function setOwnRate(edit: Edit, budgetId: string, own: Content<'budgetRates'>): Promise<void> {
  await saveOver(edit, 'budgetRates', {
    ...own,
    scopeId: budgetId,
    id: computedId('rate', own.fromCurrency, own.toCurrency),
  });
}

/** `rate` leads from the old currency to the new. It converts limits, pots and past entries alike, so they keep their proportions. */
export async function changeCurrency(
  edit: Edit,
  budgetId: string,
  toCurrency: string,
  rate: string,
): Promise<void> {
  const { currency: fromCurrency } = await requireBudget(edit, budgetId);
  await setOwnRate(edit, budgetId, { fromCurrency, toCurrency, rate });
  await saveSettings(edit, budgetId, { baseCurrency: toCurrency });
}
