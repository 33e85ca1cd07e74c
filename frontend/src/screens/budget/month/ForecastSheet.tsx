import { negate } from '@fairpenny/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import type { MonthReport } from '../../../features/budget/month';
import { categoryIcon } from '../../../features/budget/names';
import { useFormat } from '../../../shared/i18n/format';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { Card, IconTile, ListRow, Money, Section, Sheet, Text, toneOfAmount } from '../../../shared/ui';
import { EntryAmount } from '../transactions/EntryRow';

interface ForecastSheetProps {
  title: string;
  budget: Budget;
  report: MonthReport;
  onClose(): void;
}

export function ForecastSheet({ title, budget, report, onClose }: ForecastSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { currency } = budget;
  const { due, dueItems, forecastMinor } = report;
  const steps = [
    [t('budget.income'), report.incomeMinor],
    [t('budget.spent'), negate(report.spentMinor)],
    [t('budget.forecast.dueIn'), due.incomeMinor],
    [t('budget.forecast.dueOut'), negate(due.spentMinor)],
  ] as const;
  return (
    <Sheet title={t('budget.forecast.how')} onClose={onClose}>
      <Card>
        {steps.map(([label, amountMinor]) => (
          <ListRow
            key={label}
            title={label}
            right={<Money signed tone="plain" amountMinor={amountMinor} currency={currency} />}
          />
        ))}
        <ListRow
          title={title}
          right={
            <Money
              variant="titleLarge"
              tone={toneOfAmount(forecastMinor)}
              amountMinor={forecastMinor}
              currency={currency}
            />
          }
        />
      </Card>
      <Text tone="muted">{t('budget.forecast.note')}</Text>
      {dueItems.length > 0 && (
        <Section title={t('budget.forecast.items')}>
          <Card>
            {dueItems.map((item) => (
              <ListRow
                key={item.id}
                left={<IconTile name={categoryIcon(item.category)} />}
                title={item.description}
                subtitle={format.relativeDay(item.date)}
                right={<EntryAmount entry={item} currency={currency} />}
                onPress={() => {
                  onClose();
                  navigator.navigate('RepeatingItem', { budgetId: budget.id, seriesId: item.rule.seriesId });
                }}
              />
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
