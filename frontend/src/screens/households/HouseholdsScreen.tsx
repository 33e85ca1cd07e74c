import type { Row } from '@fairpenny/core/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openBudget } from '../../features/budget/chosen';
import { audienceOf, budgetIcon, budgetName } from '../../features/budget/names';
import { useBudgets } from '../../features/budget/queries';
import { useDeletedHouseholds } from '../../features/households/queries';
import { useFormat } from '../../shared/i18n/format';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Button, Card, EmptyState, IconTile, ListRow, Loaded, Section, useAction } from '../../shared/ui';

export function HouseholdsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const deleted = useDeletedHouseholds().data ?? [];
  const restore = useAction((row: Row<'households'>) =>
    store.edit((edit) => edit.restore('households', [row])),
  );
  return (
    <Screen
      title={t('households.title')}
      fab={{ label: t('households.new'), onPress: () => navigator.navigate('NewHousehold') }}
    >
      <Loaded read={useBudgets()}>
        {([, ...households]) =>
          households.length === 0 ? (
            <EmptyState scene="people" title={t('households.emptyTitle')} text={t('households.intro')} />
          ) : (
            households.map((budget) => (
              <Card key={budget.id}>
                <ListRow
                  left={<IconTile name={budgetIcon(budget)} />}
                  title={budgetName(budget)}
                  subtitle={audienceOf(budget, format)}
                  onPress={() => navigator.navigate('Household', { householdId: budget.id })}
                />
                <Button
                  kind="text"
                  label={t('households.open')}
                  fullLabel={`${t('households.open')}: ${budgetName(budget)}`}
                  onPress={() => openBudget(navigator, budget.id)}
                />
              </Card>
            ))
          )
        }
      </Loaded>
      {deleted.length > 0 && (
        <Section title={t('households.deletedTitle')}>
          <Card>
            {deleted.map((row) => (
              <ListRow
                key={row.id}
                title={row.name}
                subtitle={row.mayRestore ? undefined : t('households.ownerRestores')}
                right={
                  row.mayRestore && (
                    <Button
                      kind="text"
                      label={t('common.restore')}
                      fullLabel={`${t('common.restore')}: ${row.name}`}
                      onPress={() => restore.run(row)}
                    />
                  )
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
