import type { Category } from '@fairpenny/core/budgeting';
import { sumMinor } from '@fairpenny/core/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { liveCategories } from '../../../features/budget/budgets';
import { budgetName, categoryIcon, categoryName } from '../../../features/budget/names';
import { useLimits } from '../../../features/budget/views';
import { useFormat } from '../../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { Card, IconTile, ListRow, Section } from '../../../shared/ui';
import { MonthStepper } from '../MonthStepper';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen({
  budgetId,
  month: monthKey,
}: {
  budgetId: string;
  month?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const [editing, setEditing] = useState<{ category?: Category }>();
  return (
    <LoadedScreen read={useLimits(budgetId, monthKey)}>
      {({ budget, month, limits }) => {
        const categories = liveCategories(budget);
        const totalMinor = sumMinor(categories.map(({ id }) => limits[id] ?? 0));
        const rowOf = (category: Category): ReactElement => {
          const limitMinor = limits[category.id];
          return (
            <ListRow
              key={category.id}
              left={<IconTile name={categoryIcon(category)} />}
              title={categoryName(category)}
              value={limitMinor ? format.money(limitMinor, budget.currency) : undefined}
              onPress={() => setEditing({ category })}
            />
          );
        };
        return (
          <Screen
            title={t('budget.categories.manage')}
            subtitle={budgetName(budget)}
            fab={{ label: t('budget.categories.new'), onPress: () => setEditing({}) }}
          >
            <Card>
              <MonthStepper
                budget={budget}
                month={month}
                onStep={(key) => navigator.setParams({ month: key })}
              />
              {totalMinor > 0 ? (
                <ListRow
                  title={t('budget.categories.total')}
                  value={format.money(totalMinor, budget.currency)}
                />
              ) : (
                <ListRow title={t('budget.categories.noLimits')} />
              )}
            </Card>
            {(['spend', 'income'] as const).map((kind) => (
              <Section key={kind} title={t(`budget.categories.kinds.${kind}`)}>
                <Card>{categories.filter((category) => category.kind === kind).map(rowOf)}</Card>
              </Section>
            ))}
            {editing && (
              <CategorySheet
                budget={budget}
                month={month}
                category={editing.category}
                limitMinor={limits[editing.category?.id ?? ''] ?? null}
                onClose={() => setEditing(undefined)}
              />
            )}
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
