import { AppError } from '@fairpenny/core/errors';
import { field } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import type { Payment } from '../../features/settling/queries';
import type { PaymentDetails } from '../../features/settling/writes';
import {
  AmountField,
  DayRow,
  FieldMessage,
  requireAmount,
  SubmitButton,
  TextField,
  useForm,
} from '../../shared/forms';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Avatar, Card, ChoiceRow, Column, IconButton, useAction } from '../../shared/ui';

interface PaymentEditorProps {
  title: string;
  group: Group;
  initialValues: Pick<Payment, 'fromMemberId' | 'toMemberId' | 'date' | 'note'> & { amount: string };
  /** Each resolves to false when the user thought better of it. */
  onSave(details: PaymentDetails): Promise<boolean>;
  onDelete?(): Promise<boolean>;
  notice?: ReactElement;
}

const schemaFor = (currency: string) =>
  z
    .object({
      amount: z.string(),
      fromMemberId: z.string(),
      toMemberId: z.string(),
      date: field.day,
      note: field.description,
    })
    .transform(({ amount, ...details }, context) => {
      if (details.fromMemberId === details.toMemberId)
        context.addIssue({ code: 'custom', path: ['toMemberId'], message: 'samePerson' });
      return { ...details, amountMinor: requireAmount(context, 'amount', amount, currency) };
    });

export function PaymentEditor({
  title,
  group,
  initialValues,
  onSave,
  onDelete,
  notice,
}: PaymentEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  function leaveIf(done: boolean | undefined): void {
    if (done) navigator.goBack();
  }
  // Someone else may change an empty group's currency while this form is open.
  const [currency] = useState(group.currency);
  const form = useForm({
    initialValues,
    schema: schemaFor(currency),
    onSubmit: async (details) => {
      if (currency !== group.currency) throw new AppError('currency_changed');
      leaveIf(await onSave(details));
    },
  });
  const remove = useAction(async () => leaveIf(await onDelete?.()));
  useLeaveGuard({ ...form, dirty: form.dirty && !remove.busy });
  const people = group.members.map((member) => ({
    value: member.id,
    label: nameOf(group, member.id),
    left: <Avatar person={member} />,
  }));

  return (
    <Screen
      title={title}
      subtitle={group.name}
      actions={
        onDelete && <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove.run} />
      }
      footer={<SubmitButton form={form} />}
    >
      {notice}
      <AmountField
        label={t('common.amount')}
        currency={currency}
        autoFocus={!initialValues.amount}
        onSubmitEditing={form.submit}
        submitLabel={t('common.save')}
        {...form.field('amount')}
      />
      <Column gap="xs">
        <Card>
          <ChoiceRow
            icon="account-arrow-right-outline"
            title={t('settling.from')}
            choices={people}
            value={form.values.fromMemberId}
            onChange={(fromMemberId) => form.set({ fromMemberId })}
          />
          <ChoiceRow
            icon="account-arrow-left-outline"
            title={t('settling.to')}
            choices={people}
            value={form.values.toMemberId}
            onChange={(toMemberId) => form.set({ toMemberId })}
          />
          <DayRow title={t('common.date')} value={form.values.date} onChange={(date) => form.set({ date })} />
        </Card>
        <FieldMessage error={form.errorOf('toMemberId')} />
      </Column>
      <TextField label={t('common.note')} {...form.field('note')} />
    </Screen>
  );
}
