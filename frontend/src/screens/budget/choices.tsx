import type { CategoryKind } from '@fairpenny/core/budgeting';
import { liveCategories, type Budget } from '../../features/budget/budgets';
import {
  audienceOf,
  budgetIcon,
  budgetName,
  categoryIcon,
  categoryName,
  payerName,
} from '../../features/budget/names';
import type { Format } from '../../shared/i18n/format';
import { Avatar, IconTile, type Choice } from '../../shared/ui';

export function categoryChoices(
  budget: Budget,
  kind?: CategoryKind,
  alsoId?: string | null,
): Choice<string>[] {
  return liveCategories(budget)
    .filter((category) => !kind || category.kind === kind || category.id === alsoId)
    .map((category) => ({ value: category.id, label: categoryName(category), icon: categoryIcon(category) }));
}

/** The co-owners and the joint account. Someone who has left is offered only if `alsoIds` names them. */
export function payerChoices(budget: Budget, alsoIds: readonly (string | null)[]): Choice<string | null>[] {
  const people = budget.members.filter(
    ({ id, active, deleted, erased, formerUserId }) =>
      (active && !deleted && !erased && !formerUserId) || alsoIds.includes(id),
  );
  return [
    ...people.map((member) => ({
      value: member.id,
      label: payerName(budget, member.id),
      left: <Avatar person={member} size={40} />,
    })),
    { value: null, label: payerName(budget, null), left: <IconTile name="bank-outline" /> },
  ];
}

export function budgetChoices(budgets: readonly Budget[], format: Format): Choice<string>[] {
  return budgets.map((budget) => ({
    value: budget.id,
    label: budgetName(budget),
    detail: audienceOf(budget, format),
    icon: budgetIcon(budget),
  }));
}
