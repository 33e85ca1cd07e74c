import { resolveCategory } from '@fairpenny/core/budgeting';
import { groupBy } from '@fairpenny/core/collections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { budgetName, categoryIcon } from '../../../features/budget/names';
import type { Series } from '../../../features/budget/repeating';
import { useSeries } from '../../../features/budget/views';
import { useFormat } from '../../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { Card, EmptyState, IconTile, ListRow, Section } from '../../../shared/ui';
import { EntryAmount } from '../transactions/EntryRow';

function SeriesRow({ budget, series: { id, rule, next } }: { budget: Budget; series: Series }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const terms = next ?? rule;
  const details = [
    t(`common.frequencies.${rule.frequency}`),
    next && t('budget.repeating.next', { day: format.day(next.date) }),
  ];
  return (
    <ListRow
      left={
        <IconTile
          name={
            rule.isTransfer
              ? 'swap-horizontal'
              : categoryIcon(resolveCategory(budget.categories, rule.categoryId))
          }
        />
      }
      title={rule.description}
      subtitle={details.filter(Boolean).join(' · ')}
      right={<EntryAmount entry={{ ...terms, valueMinor: terms.amountMinor }} currency={terms.currency} />}
      onPress={() => navigator.navigate('RepeatingItem', { budgetId: budget.id, seriesId: id })}
    />
  );
}

export function RepeatingScreen({ budgetId }: { budgetId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <LoadedScreen read={useSeries(budgetId)}>
      {({ budget, series }) => (
        <Screen
          title={t('budget.repeating.title')}
          subtitle={budgetName(budget)}
          fab={{
            label: t('budget.repeating.new'),
            onPress: () => navigator.navigate('NewRepeatingItem', { budgetId }),
          }}
        >
          {series.length === 0 && (
            <EmptyState
              scene="calendar"
              title={t('budget.repeating.emptyTitle')}
              text={t('budget.repeating.emptyText')}
            />
          )}
          {[...groupBy(series, ({ next }) => (next ? 'upcoming' : 'ended'))].map(([stage, inStage]) => (
            <Section key={stage} title={t(`budget.repeating.${stage}`)}>
              <Card>
                {inStage.map((one) => (
                  <SeriesRow key={one.id} budget={budget} series={one} />
                ))}
              </Card>
            </Section>
          ))}
        </Screen>
      )}
    </LoadedScreen>
  );
}
