import { ownerOf } from '@fairpenny/core/members';
import { householdFields, type Row } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import { openBudget } from '../../features/budget/chosen';
import { useBudget } from '../../features/budget/queries';
import { useGroups } from '../../features/groups/queries';
import { TextField, useForm } from '../../shared/forms';
import { FormSheet } from '../../shared/navigation/FormSheet';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { removeWithUndo } from '../../shared/store/removeWithUndo';
import { Button, Card, ListRow, Section, useAction } from '../../shared/ui';
import { BudgetSettingsCard } from '../budget/BudgetSettings';
import { useExport } from '../budget/useExport';
import { PeopleSection } from '../people/PeopleSection';
import { ShareRouteRow } from './ShareRouteRow';

type Household = Row<'households'>;

function RenameSheet({ household, onClose }: { household: Household; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useForm({
    initialValues: { name: household.name },
    schema: householdFields.pick({ name: true }),
    onSubmit: ({ name }) =>
      store.edit((edit) => edit.save('households', { ...household, name })).then(onClose),
  });
  return (
    <FormSheet title={t('households.rename')} form={form} onClose={onClose}>
      <TextField label={t('common.name')} autoFocus onSubmitEditing={form.submit} {...form.field('name')} />
    </FormSheet>
  );
}

function HouseholdSettings({ budget, household }: { budget: Budget; household: Household }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store, userId } = useSession();
  const [renaming, setRenaming] = useState(false);
  const groups = useGroups().data?.filter((group) => !group.deleted) ?? [];
  const remove = useAction(() =>
    removeWithUndo(store, 'households', household, t('households.deleted')).then(navigator.goBack),
  );

  return (
    <Screen
      title={household.name}
      subtitle={t('households.settings')}
      footer={<Button label={t('households.open')} onPress={() => openBudget(navigator, budget.id)} />}
    >
      <PeopleSection scopeId={budget.id} />
      {groups.length > 0 && (
        <Section title={t('households.route.section')}>
          <Card>
            {groups.map((group) => (
              <ShareRouteRow key={group.id} group={group} title={group.name} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('households.forEveryone')}>
        <BudgetSettingsCard budget={budget}>
          <ListRow
            icon="pencil-outline"
            title={t('common.name')}
            value={household.name}
            onPress={() => setRenaming(true)}
          />
        </BudgetSettingsCard>
      </Section>
      <Card>
        <ListRow
          icon="history"
          title={t('households.activity')}
          onPress={() => navigator.navigate('ScopeActivity', { scopeId: budget.id })}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t('budget.csv.export')}
          right={null}
          onPress={useExport(budget)}
        />
        {ownerOf(household, budget.members) === userId && (
          <ListRow
            danger
            icon="trash-can-outline"
            title={t('households.delete')}
            subtitle={t('households.deleteHint')}
            right={null}
            onPress={remove.run}
          />
        )}
      </Card>
      {renaming && <RenameSheet household={household} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}

export function HouseholdScreen({ householdId }: { householdId: string }): ReactElement {
  const read = useBudget(householdId);
  const { data: budget } = read;
  const data = budget && budget.household && { budget, household: budget.household };
  return <LoadedScreen read={{ ...read, data }}>{(view) => <HouseholdSettings {...view} />}</LoadedScreen>;
}
