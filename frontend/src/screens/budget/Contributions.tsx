import { totalOf } from '@fairpenny/core/budgeting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import type { Spending } from '../../features/budget/month';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useColors } from '../../shared/theme';
import { Card, Section, seriesColor } from '../../shared/ui';
import { payerChoices } from './choices';
import { MeterRow } from './MeterRow';

/** Who paid for a household's month, and who brought its income in. */
export function Contributions({ budget, spending }: { budget: Budget; spending: Spending }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const navigator = useNavigator();
  const { flows, month } = spending;
  if (!budget.household || flows.length === 0) return null;

  return (
    <Section title={t('budget.contributions.title')}>
      <Card>
        {payerChoices(
          budget,
          flows.map((flow) => flow.payerId),
        ).map(({ value, label, left }) => {
          const { spentMinor, incomeMinor } = totalOf(flows.filter((flow) => flow.payerId === value));
          const member = budget.members.find(({ id }) => id === value);
          const fraction = spending.spentMinor > 0 ? spentMinor / spending.spentMinor : 0;
          return (
            <MeterRow
              key={value ?? 'joint'}
              left={left}
              title={label}
              amount={format.money(spentMinor, budget.currency)}
              fraction={fraction}
              color={member ? seriesColor(colors, member.position) : colors.outline}
              note={t('budget.contributions.part', {
                percent: format.number(fraction, { style: 'percent' }),
              })}
              aside={
                incomeMinor
                  ? t('budget.contributions.income', { amount: format.money(incomeMinor, budget.currency) })
                  : undefined
              }
              onPress={() =>
                navigator.navigate('Transactions', {
                  budgetId: budget.id,
                  month: month.key,
                  person: value ?? 'none',
                })
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
