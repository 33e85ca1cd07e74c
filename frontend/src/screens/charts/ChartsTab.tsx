import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpending } from '../../features/charts/queries';
import type { Group } from '../../features/groups/queries';
import type { Period } from '../../features/ledger/entries';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Column, EmptyState, Line, Loaded, Money, Scroller, Text } from '../../shared/ui';
import { PeriodChip } from '../ledger/PeriodChip';
import type { SearchParams } from '../ledger/searchParams';
import { CategoryChart } from './CategoryChart';
import { PayerChart } from './PayerChart';

export function ChartsTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const [period, setPeriod] = useState<Period>({});
  const allTime = !period.from && !period.to;
  const showExpenses = (filter: SearchParams): void =>
    navigator.navigate('ExpenseSearch', { groupId: group.id, ...period, ...filter });

  return (
    <Loaded read={useSpending(group, period)}>
      {({ totalMinor, myShareMinor, categories, payers }) => (
        <Scroller clearOfFab>
          {(categories.length > 0 || !allTime) && (
            <Line wrap justify="space-between" align="flex-start" padX="xs">
              <Column padY="xs">
                <Text variant="bodySmall" tone="muted">
                  {t('charts.total')}
                </Text>
                <Money variant="headlineSmall" amountMinor={totalMinor} currency={group.currency} />
                <Text tone="muted">
                  {t('charts.myShare', { amount: format.money(myShareMinor, group.currency) })}
                </Text>
              </Column>
              <PeriodChip period={period} onChange={setPeriod} />
            </Line>
          )}
          {categories.length > 0 ? (
            <>
              <PayerChart
                group={group}
                payers={payers}
                onPress={(paidBy) => showExpenses({ paidBy, kind: 'expense' })}
              />
              <CategoryChart
                currency={group.currency}
                categories={categories}
                onPress={(category) => showExpenses({ category })}
              />
            </>
          ) : (
            <EmptyState
              scene="chart"
              title={t('charts.emptyTitle')}
              text={t(allTime ? 'charts.emptyText' : 'charts.emptyPeriod')}
            />
          )}
        </Scroller>
      )}
    </Loaded>
  );
}
