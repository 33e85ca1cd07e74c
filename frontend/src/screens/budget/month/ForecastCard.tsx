import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Budget } from '../../../features/budget/budgets';
import type { MonthReport } from '../../../features/budget/month';
import { useToday } from '../../../shared/device/useToday';
import { useFormat } from '../../../shared/i18n/format';
import { radius, useColors } from '../../../shared/theme';
import { Column, Icon, layoutStyles, Line, Money, Tappable, Text } from '../../../shared/ui';
import { ForecastSheet } from './ForecastSheet';

const LONG_AMOUNT = 13;

/** What will be left, over a bar that shows how much of the month's income is gone or spoken for. */
export function ForecastCard({ budget, report }: { budget: Budget; report: MonthReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const [explaining, setExplaining] = useState(false);
  const { month, incomeMinor, spentMinor, due, forecastMinor } = report;
  const title =
    month.to < useToday()
      ? t('budget.forecast.past')
      : t('budget.forecast.title', { day: format.day(month.to) });
  const forecast = format.money(forecastMinor, budget.currency);

  const parts = [
    { color: colors.primary, size: spentMinor },
    { color: colors.inversePrimary, size: due.spentMinor },
    { color: colors.positive, size: forecastMinor },
  ].filter(({ size }) => size > 0);
  const figures = [
    { label: t('budget.income'), amountMinor: incomeMinor },
    { label: t('budget.spent'), amountMinor: spentMinor, color: colors.primary },
    ...(due.spentMinor
      ? [{ label: t('budget.forecast.dueOut'), amountMinor: due.spentMinor, color: colors.inversePrimary }]
      : []),
    ...(due.incomeMinor ? [{ label: t('budget.forecast.dueIn'), amountMinor: due.incomeMinor }] : []),
  ];

  return (
    <>
      <Tappable onPress={() => setExplaining(true)}>
        <Column pad="lg" gap="md">
          <Column>
            <Line gap="sm">
              <Text tone="muted" style={layoutStyles.grow}>
                {title}
              </Text>
              <Icon name="information-outline" size={20} />
            </Line>
            <Text
              figures
              variant={forecast.length > LONG_AMOUNT ? 'headlineSmall' : 'displaySmall'}
              tone={forecastMinor < 0 ? 'negative' : 'positive'}
            >
              {forecast}
            </Text>
          </Column>
          <Line aria-hidden style={styles.bar}>
            {parts.map(({ color, size }) => (
              <View key={color} style={[styles.part, { flexGrow: size, backgroundColor: color }]} />
            ))}
          </Line>
          <Line wrap gap="sm" justify="space-between">
            {figures.map(({ label, amountMinor, color }) => (
              <Column key={label} style={figures.length % 2 === 0 && styles.half}>
                <Line gap="xs">
                  {color ? <View style={[styles.dot, { backgroundColor: color }]} /> : null}
                  <Text variant="bodySmall" tone="muted">
                    {label}
                  </Text>
                </Line>
                <Money amountMinor={amountMinor} currency={budget.currency} />
              </Column>
            ))}
          </Line>
        </Column>
      </Tappable>
      {explaining && (
        <ForecastSheet title={title} budget={budget} report={report} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, borderRadius: radius.full, overflow: 'hidden' },
  part: { height: 10, minWidth: 3 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  half: { minWidth: '47%' },
});
