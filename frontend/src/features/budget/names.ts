import type { Category } from '@fairpenny/core/budgeting';
import type { CategorySymbol } from '@fairpenny/core/tables';
import { t } from 'i18next';
import type { IconName } from '../../shared/ui';
import { CATEGORY_ICONS } from '../expenses/categories';
import type { Budget } from './budgets';

export const SYMBOL_ICONS: Record<CategorySymbol, IconName> = {
  ...CATEGORY_ICONS,
  tag: 'tag-outline',
  subscriptions: 'play-box-multiple-outline',
  salary: 'briefcase-outline',
  otherIncome: 'cash-plus',
  car: 'car-outline',
  travel: 'airplane',
  children: 'baby-carriage',
  pets: 'paw-outline',
  sport: 'run',
  education: 'school-outline',
  insurance: 'shield-check-outline',
  coffee: 'coffee-outline',
  clothes: 'tshirt-crew-outline',
};

export const categoryIcon = (category: Category | null): IconName =>
  category ? SYMBOL_ICONS[category.symbol] : 'tag-off-outline';

export function categoryName(category: Pick<Category, 'name' | 'starter'> | null): string {
  if (!category) return t('budget.noCategory');
  const { name, starter } = category;
  if (name || !starter) return name;
  return starter === 'subscriptions' || starter === 'salary' || starter === 'otherIncome'
    ? t(`budget.symbols.${starter}`)
    : t(`common.categories.${starter}`);
}

export const budgetName = ({ household }: Budget): string => household?.name ?? t('budget.mine');

export const budgetIcon = ({ household }: Budget): IconName =>
  household ? 'home-heart' : 'account-lock-outline';
