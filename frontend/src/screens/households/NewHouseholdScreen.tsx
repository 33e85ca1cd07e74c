import { householdFields } from '@fairpenny/core/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import { chooseBudget } from '../../features/budget/chosen';
import { createHousehold } from '../../features/households/writes';
import { CurrencyRow, SubmitButton, TextField, useForm } from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Card, Notice } from '../../shared/ui';
import { StartDayRow } from '../budget/StartDayRow';

export function NewHouseholdScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store } = useSession();
  const { baseCurrency, monthStartDay } = useProfile();
  const form = useForm({
    initialValues: { name: '', baseCurrency, monthStartDay },
    schema: householdFields,
    async onSubmit(content) {
      const { id } = await store.edit((edit) => createHousehold(edit, content));
      chooseBudget(id);
      navigator.replace('Household', { householdId: id });
    },
  });
  useLeaveGuard(form);
  return (
    <Screen title={t('households.new')} footer={<SubmitButton form={form} label={t('households.create')} />}>
      <TextField
        label={t('common.name')}
        placeholder={t('households.nameExample')}
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Card>
        <StartDayRow value={form.values.monthStartDay} onChange={(day) => form.set({ monthStartDay: day })} />
        <CurrencyRow
          value={form.values.baseCurrency}
          onChange={(currency) => form.set({ baseCurrency: currency })}
        />
      </Card>
      <Notice icon="home-heart" text={t('households.intro')} />
    </Screen>
  );
}
