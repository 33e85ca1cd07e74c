import { toDecimalText } from '@fairpenny/core/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Budget } from '../../features/budget/budgets';
import type { Spending } from '../../features/budget/month';
import { budgetName, categoryIcon, categoryName } from '../../features/budget/names';
import { useTrend } from '../../features/budget/views';
import { BarChart } from '../../shared/charts';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useColors } from '../../shared/theme';
import { Card, Column, EmptyState, IconTile, Line, ListRow, Section, Sheet } from '../../shared/ui';
import { MonthStepper } from './MonthStepper';
import { averageOf, trendsOf, type Trend } from './trends';

const SPARK_HEIGHT = 32;

function Spark({ amounts }: { amounts: number[] }): ReactElement {
  const colors = useColors();
  const highest = Math.max(1, ...amounts);
  return (
    <Line aria-hidden align="flex-end" style={styles.spark}>
      {amounts.map((amount, index) => {
        const backgroundColor = index === amounts.length - 1 ? colors.primary : colors.inversePrimary;
        return (
          <View
            key={index}
            style={[
              styles.column,
              { height: Math.max(2, (amount / highest) * SPARK_HEIGHT), backgroundColor },
            ]}
          />
        );
      })}
    </Line>
  );
}

function Trends({
  budget,
  months,
  last,
}: {
  budget: Budget;
  months: Spending[];
  last: Spending;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const navigator = useNavigator();
  const [openId, setOpenId] = useState<string>();
  const { currency } = budget;
  const trends = trendsOf(months);
  const opened = trends.find(({ id }) => id === openId);

  // Whole units, so that six months fit side by side.
  const rounded = (amountMinor: number): string =>
    format.number(Number(toDecimalText(amountMinor, currency)), {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });

  const chartOf = (trend?: Trend): ReactElement => (
    <BarChart
      label={t('budget.trends.byMonth')}
      parts={months.map(({ month, spentMinor }, index) => ({
        key: month.key,
        label: format.date(month.from, { month: 'short' }),
        value: trend?.amounts[index] ?? spentMinor,
        valueText: rounded(trend?.amounts[index] ?? spentMinor),
        color: month.key === last.month.key ? colors.primary : colors.inversePrimary,
        onPress() {
          setOpenId(undefined);
          navigator.navigate('Transactions', { budgetId: budget.id, month: month.key, category: trend?.id });
        },
      }))}
    />
  );

  return (
    <Screen title={t('budget.trends.title')} subtitle={budgetName(budget)}>
      <Section title={t('budget.trends.byMonth')}>
        <Card>
          <MonthStepper
            budget={budget}
            month={last.month}
            onStep={(month) => navigator.setParams({ month })}
          />
          {trends.length > 0 ? (
            <Column padY="sm">{chartOf()}</Column>
          ) : (
            <EmptyState
              scene="chart"
              title={t('budget.trends.emptyTitle')}
              text={t('budget.trends.emptyText')}
            />
          )}
        </Card>
      </Section>
      {trends.length > 0 && (
        <Section title={t('budget.trends.byCategory')}>
          <Card>
            {trends.map(({ id, category, amounts }) => (
              <ListRow
                key={id}
                left={<IconTile name={categoryIcon(category)} />}
                title={categoryName(category)}
                subtitle={t('budget.trends.summary', {
                  amount: format.money(amounts.at(-1) ?? 0, currency),
                  average: rounded(averageOf(amounts)),
                })}
                right={<Spark amounts={amounts} />}
                onPress={() => setOpenId(id)}
              />
            ))}
          </Card>
        </Section>
      )}
      {opened && (
        <Sheet title={categoryName(opened.category)} onClose={() => setOpenId(undefined)}>
          {chartOf(opened)}
        </Sheet>
      )}
    </Screen>
  );
}

export function TrendsScreen({ budgetId, month }: { budgetId: string; month?: string }): ReactElement {
  return <LoadedScreen read={useTrend(budgetId, month)}>{(view) => <Trends {...view} />}</LoadedScreen>;
}

const styles = StyleSheet.create({
  spark: { height: SPARK_HEIGHT, gap: 3 },
  column: { width: 8, borderRadius: 2 },
});
