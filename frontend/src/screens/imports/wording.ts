import type { Filing, Finding, PreviewRow } from '@fairpenny/core/preview';
import { t } from 'i18next';
import type { Budget } from '../../features/budget/budgets';
import { budgetName, categoryName } from '../../features/budget/names';
import { currentFormat } from '../../shared/i18n/format';

/** The values for a text that chooses its plural by `count`, and shows it grouped as `number`. */
export const counted = (count: number): { count: number; number: string } => ({
  count,
  number: currentFormat().number(count),
});

export const titleOf = ({ description }: Pick<PreviewRow, 'description'>): string =>
  description || t('imports.noDescription');

export function filingText(filing: Filing): string {
  if (filing.kind === 'new') return t('imports.newCategory', { name: filing.name });
  if (filing.kind === 'transfer') return t('imports.transfer');
  return categoryName(filing.kind === 'existing' ? filing.category : null);
}

export function reasonText(finding: Finding | undefined, budget: Budget, budgets: Budget[]): string | null {
  if (!finding) return null;
  if (finding.kind === 'group') {
    const { kind, label, groupName } = finding.move;
    return t(`imports.${finding.exact ? 'matches' : 'mayMatch'}.${kind}`, { label, groupName });
  }
  if (finding.kind === 'lookalike') return t('imports.lookalike', { description: titleOf(finding.stored) });
  const other = budgets.find(({ id }) => id === finding.stored.scopeId && id !== budget.id);
  return other ? t('imports.duplicateIn', { budget: budgetName(other) }) : t('imports.duplicate');
}
