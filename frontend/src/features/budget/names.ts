import type { BudgetMonth, Category } from '@fairpenny/core/budgeting';
import type { CategorySymbol, GroupCategory } from '@fairpenny/core/tables';
import { t } from 'i18next';
import type { Format } from '../../shared/i18n/format';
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

const isGroupCategory = (symbol: CategorySymbol): symbol is GroupCategory => symbol in CATEGORY_ICONS;

/** Also the name of the starting category that has this symbol. */
export const symbolName = (symbol: CategorySymbol): string =>
  isGroupCategory(symbol) ? t(`common.categories.${symbol}`) : t(`budget.symbols.${symbol}`);

export const categoryName = (category: Pick<Category, 'name' | 'starter'> | null): string =>
  category ? category.name || symbolName(category.starter ?? 'tag') : t('budget.noCategory');

export const budgetName = ({ household }: Budget): string => household?.name ?? t('budget.mine');

export const budgetIcon = ({ household }: Budget): IconName =>
  household ? 'home-heart' : 'account-lock-outline';

/** Who can see the budget. */
export function audienceOf({ household, members, myMemberId }: Budget, format: Format): string {
  const others = members.filter(({ id, userId }) => userId && id !== myMemberId).map(({ name }) => name);
  if (others.length > 0) return t('budget.sharedWith', { names: format.list(others) });
  return t(household ? 'budget.notShared' : 'budget.private');
}

export function payerName({ members, myMemberId }: Budget, memberId: string | null): string {
  if (!memberId) return t('budget.joint');
  return memberId === myMemberId
    ? t('common.you')
    : (members.find(({ id }) => id === memberId)?.name ?? t('common.someone'));
}

export const monthName = ({ from, to }: BudgetMonth, format: Format): string =>
  from.endsWith('-01') ? format.month(from) : format.dayRange(from, to);
