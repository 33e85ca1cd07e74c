import { sumMinor } from '@fairpenny/core/money';
import { GROUP_CATEGORIES, type GroupCategory } from '@fairpenny/core/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Spending } from '../../features/charts/spending';
import { CATEGORY_ICONS } from '../../features/expenses/categories';
import { PieChart } from '../../shared/charts';
import { useFormat } from '../../shared/i18n/format';
import { radius, useColors } from '../../shared/theme';
import { Card, Column, Icon, ListRow, Section, seriesColor, Text } from '../../shared/ui';
import { countText } from '../ledger/wording';

const SMALLEST_PORTION = 0.01;

interface CategoryChartProps {
  currency: string;
  categories: Spending['categories'];
  onPress(category: GroupCategory): void;
}

export function CategoryChart({ currency, categories, onPress }: CategoryChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const parts = categories.map(({ categoryId, spentMinor, expenseCount }) => ({
    key: categoryId,
    label: t(`common.categories.${categoryId}`),
    value: spentMinor,
    valueText: format.money(spentMinor, currency),
    color: seriesColor(colors, GROUP_CATEGORIES.indexOf(categoryId)),
    onPress: () => onPress(categoryId),
    count: expenseCount,
  }));
  const count = parts.reduce((sum, part) => sum + part.count, 0);
  // A category with more refunded than spent has no slice, so it is no part of the whole either.
  const whole = sumMinor(parts.map((part) => Math.max(0, part.value)));
  function portionOf(value: number): string {
    if (value <= 0) return value < 0 ? t('charts.refunded') : format.number(0, { style: 'percent' });
    const percent = format.number(Math.max(value / whole, SMALLEST_PORTION), { style: 'percent' });
    return value / whole < SMALLEST_PORTION ? `<${percent}` : percent;
  }

  return (
    <Section title={t('charts.byCategory')}>
      <Card>
        <Column pad="lg">
          <PieChart label={t('charts.byCategory')} parts={parts}>
            <Text variant="headlineSmall" maxFontSizeMultiplier={1.2}>
              {format.number(count)}
            </Text>
            <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={1.2}>
              {t('charts.expenses', { count })}
            </Text>
          </PieChart>
        </Column>
        {parts.map((part) => (
          <ListRow
            key={part.key}
            left={
              <View style={[styles.swatch, { backgroundColor: part.color }]}>
                <Icon name={CATEGORY_ICONS[part.key]} size={18} color={colors.onSeries} />
              </View>
            }
            title={part.label}
            subtitle={`${portionOf(part.value)} · ${countText('expense', part.count, format)}`}
            right={
              <Text variant="titleSmall" figures>
                {part.valueText}
              </Text>
            }
            onPress={part.onPress}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 32, height: 32, borderRadius: radius.sm, alignItems: 'center', justifyContent: 'center' },
});
