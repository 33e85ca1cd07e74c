import { sumMinor } from '@fairpenny/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonth } from '../../../features/budget/views';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { Button, Card, Column, EmptyState, Loaded, Section } from '../../../shared/ui';
import { Contributions } from '../Contributions';
import { MissingRates } from '../MissingRates';
import { MonthStepper } from '../MonthStepper';
import { EntryRow } from '../transactions/EntryRow';
import { Alerts } from './Alerts';
import { BudgetLinks, Shortcuts } from './BudgetLinks';
import { CategoryBar } from './CategoryBar';
import { ForecastCard } from './ForecastCard';

export function MonthView({
  budgetId,
  monthKey,
  onStep,
}: {
  budgetId: string;
  monthKey: string | undefined;
  onStep(monthKey: string | undefined): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Loaded read={useMonth(budgetId, monthKey)}>
      {(report) => {
        if (!report) return null;
        const { budget, lines, latest } = report;
        const place = { budgetId, month: report.month.key };
        return (
          <>
            <Alerts budgetId={budgetId} />
            <MissingRates budget={budget} currencies={report.unrated} />
            <Column gap="sm">
              <Card>
                <MonthStepper budget={budget} month={report.month} onStep={onStep} />
                {report.count + report.dueItems.length > 0 ? (
                  <ForecastCard budget={budget} report={report} />
                ) : (
                  <EmptyState
                    scene="chart"
                    title={t('budget.emptyTitle')}
                    text={t(budget.household ? 'budget.emptyHousehold' : 'budget.emptyText')}
                  >
                    <Button
                      kind="soft"
                      icon="tray-arrow-down"
                      label={t('budget.import')}
                      onPress={() => navigator.navigate('Import', { budgetId })}
                    />
                  </EmptyState>
                )}
              </Card>
              <Shortcuts {...place} />
            </Column>
            {lines.length > 0 && (
              <Section
                title={t('budget.categories.title')}
                aside={
                  <Button
                    kind="text"
                    label={t('budget.categories.editLimits')}
                    onPress={() => navigator.navigate('Categories', place)}
                  />
                }
              >
                <Card>
                  {lines.map((line) => (
                    <CategoryBar
                      key={line.category?.id ?? 'none'}
                      line={line}
                      totalMinor={sumMinor(lines.map(({ spentMinor }) => Math.max(0, spentMinor)))}
                      currency={budget.currency}
                      onPress={() =>
                        navigator.navigate('Transactions', {
                          ...place,
                          category: line.category?.id ?? 'none',
                        })
                      }
                    />
                  ))}
                </Card>
              </Section>
            )}
            <Contributions budget={budget} spending={report} />
            {latest.length > 0 && (
              <Section
                title={t('budget.latest')}
                aside={
                  <Button
                    kind="text"
                    label={t('budget.seeAll')}
                    onPress={() => navigator.navigate('Transactions', place)}
                  />
                }
              >
                <Card>
                  {latest.map((entry) => (
                    <EntryRow key={entry.id} budget={budget} entry={entry} dated />
                  ))}
                </Card>
              </Section>
            )}
            <BudgetLinks budget={budget} month={place.month} />
          </>
        );
      }}
    </Loaded>
  );
}
