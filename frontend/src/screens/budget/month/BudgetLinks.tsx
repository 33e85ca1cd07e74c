import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Budget } from '../../../features/budget/budgets';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { radius, space } from '../../../shared/theme';
import { Card, IconTile, Line, ListRow, Tappable, Text, type Action } from '../../../shared/ui';
import { useExport } from '../useExport';

export function Shortcuts({ budgetId, month }: { budgetId: string; month: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const shortcuts: Required<Action>[] = [
    {
      icon: 'format-list-bulleted',
      label: t('budget.transactions'),
      onPress: () => navigator.navigate('Transactions', { budgetId }),
    },
    {
      icon: 'calendar-sync-outline',
      label: t('budget.repeating.title'),
      onPress: () => navigator.navigate('RepeatingItems', { budgetId }),
    },
    {
      icon: 'piggy-bank-outline',
      label: t('budget.pots.title'),
      onPress: () => navigator.navigate('Pots', { budgetId }),
    },
    {
      icon: 'chart-bar',
      label: t('budget.trends.title'),
      onPress: () => navigator.navigate('Trends', { budgetId, month }),
    },
  ];
  return (
    <Line align="flex-start">
      {shortcuts.map(({ icon, label, onPress }) => (
        <Tappable key={icon} onPress={onPress} style={styles.shortcut}>
          <IconTile name={icon} size={44} />
          <Text variant="labelMedium" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Line>
  );
}

export function BudgetLinks({ budget, month }: { budget: Budget; month: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { id: budgetId } = budget;
  return (
    <Card>
      {budget.household && (
        <ListRow
          icon="history"
          title={t('households.activity')}
          onPress={() => navigator.navigate('ScopeActivity', { scopeId: budgetId })}
        />
      )}
      <ListRow
        icon="shape-outline"
        title={t('budget.categories.manage')}
        onPress={() => navigator.navigate('Categories', { budgetId, month })}
      />
      <ListRow
        icon="tray-arrow-down"
        title={t('budget.importMore')}
        onPress={() => navigator.navigate('Import', { budgetId })}
      />
      <ListRow icon="tray-arrow-up" title={t('budget.csv.export')} right={null} onPress={useExport(budget)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
