import { t } from 'i18next';
import { currentFormat } from '../../../shared/i18n/format';
import { splitValueText } from '../wording';
import type { ExpenseForm } from './useExpenseForm';

export interface ProblemText {
  /** "Must total 100%" */
  rule: string;
  /** "10% left" */
  gap?: string;
}

const gapText = (left: number, textOf: (size: number) => string): string =>
  t(left > 0 ? 'expenses.problem.left' : 'expenses.problem.over', { amount: textOf(Math.abs(left)) });

/** Why the split or the payers' amounts do not add up, if they do not. */
export function problemText(
  { reading, values, people }: ExpenseForm,
  of: 'split' | 'payers',
): ProblemText | null {
  const { problem } = reading[of];
  const format = currentFormat();
  const money = (minor: number): string => format.money(minor, values.currency);
  const percent = (value: number): string => t('expenses.percent', { value: splitValueText(value) });
  const mustTotal = (total: string): string => t('expenses.problem.mustTotal', { total });

  switch (problem?.kind) {
    case undefined:
      return null;
    case 'exactOff':
      if (reading.amountMinor === 0) return { rule: t('expenses.problem.noAmount') };
      return {
        rule: mustTotal(money(Math.abs(reading.amountMinor))),
        gap: gapText(problem.leftMinor, money),
      };
    case 'percentOff':
      return { rule: mustTotal(percent(100)), gap: gapText(Number(problem.leftPercent), percent) };
    case 'unreadable': {
      const names = people.filter(({ id }) => problem.memberIds.includes(id)).map(({ name }) => name);
      return { rule: t('expenses.problem.unreadable', { names: format.list(names) }) };
    }
    case 'shareNotPositive':
      return { rule: t('expenses.problem.shareNotPositive') };
    default:
      return { rule: t('expenses.problem.nobody') };
  }
}
