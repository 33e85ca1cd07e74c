import { groupFields, type Content } from '@fairpenny/core/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../features/groups/writes';
import { CurrencyRow, DayRow, FieldMessage, SubmitButton, TextField, useForm } from '../../shared/forms';
import { useFormat } from '../../shared/i18n/format';
import { Screen } from '../../shared/navigation/Screen';
import { useLeaveGuard } from '../../shared/navigation/useLeaveGuard';
import { useSession } from '../../shared/session/session';
import { Card, Column, notifyError, Section, SwitchRow, Text } from '../../shared/ui';
import { newcomersBeside, NOBODY } from '../people/newcomers';
import { NewcomersField } from '../people/NewcomersField';
import { TypePicker } from './TypePicker';

interface GroupEditorProps {
  title: string;
  saveLabel?: string;
  group: Content<'groups'>;
  present: readonly Person[];
  currencyFixed?: boolean;
  onSave(group: Content<'groups'>, added: Person[]): Promise<void>;
}

export function GroupEditor({
  title,
  saveLabel,
  group,
  present,
  currencyFixed,
  onSave,
}: GroupEditorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifications } = useSession();
  const form = useForm({
    initialValues: { ...group, newcomers: NOBODY },
    schema: groupFields.safeExtend({ newcomers: newcomersBeside(present) }),
    onSubmit({ newcomers, ...entered }) {
      const content = entered.type === 'trip' ? entered : { ...entered, startDate: null, endDate: null };
      if (content.startDate || content.endDate) notifications.requestPermission().catch(notifyError);
      return onSave(content, newcomers);
    },
  });
  useLeaveGuard(form);
  const { type, currency, startDate, endDate, openUntilRepaid, newcomers } = form.values;

  return (
    <Screen title={title} footer={<SubmitButton form={form} label={saveLabel} />}>
      <TextField
        label={t('groups.name')}
        placeholder={t(`groups.examples.${type}`)}
        autoFocus={!group.name}
        {...form.field('name')}
      />
      <TypePicker value={type} onChange={(next) => form.set({ type: next })} />
      <Section
        title={t('people.title')}
        aside={
          <Text variant="bodySmall" tone="muted">
            {t('groups.headcount', { count: present.length + newcomers.listed.length - 1 })}
          </Text>
        }
      >
        {present.length > 1 && <FieldMessage hint={format.list(present.map(({ name }) => name))} />}
        <NewcomersField
          present={present}
          value={newcomers}
          onChange={(next) => form.set({ newcomers: next })}
          error={form.errorOf('newcomers')}
        />
      </Section>
      <Column gap="xs">
        <Card>
          <CurrencyRow
            value={currency}
            // An expense may arrive while another currency is chosen here, and the user must be able to go back.
            disabled={currencyFixed && currency === group.currency}
            onChange={(code) => form.set({ currency: code })}
          />
          <SwitchRow
            icon="progress-check"
            title={t('groups.openUntilRepaid')}
            subtitle={t('groups.openUntilRepaidHint')}
            checked={openUntilRepaid}
            onChange={(checked) => form.set({ openUntilRepaid: checked })}
          />
        </Card>
        <FieldMessage hint={t(currencyFixed ? 'errors.currency_fixed' : 'groups.currencyHint')} />
      </Column>
      {type === 'trip' && (
        <Column gap="xs">
          <Card>
            <DayRow
              icon="airplane-takeoff"
              title={t('groups.startDate')}
              value={startDate}
              onChange={(day) =>
                form.set({ startDate: day, endDate: endDate && endDate < day ? day : endDate })
              }
              onClear={() => form.set({ startDate: null })}
            />
            <DayRow
              icon="airplane-landing"
              title={t('groups.endDate')}
              value={endDate}
              onChange={(day) => form.set({ endDate: day })}
              onClear={() => form.set({ endDate: null })}
            />
          </Card>
          <FieldMessage error={form.errorOf('endDate')} hint={t('groups.datesHint')} />
        </Column>
      )}
    </Screen>
  );
}
