import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rateText } from '../../../features/rates/rateText';
import { FieldMessage, TextField } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { Button, Card, Column, Icon, Line, ListRow, Segments, Sheet, Tag } from '../../../shared/ui';
import { rateOrigin } from '../wording';
import { RateField } from './RateField';
import type { ExpenseForm } from './useExpenseForm';

const RATE_MODES = ['day', 'typed', 'charged'] as const;

function Result({ form, onPress }: { form: ExpenseForm; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { amountMinor, groupAmountMinor, pricing, rateMode } = form.reading;
  const { currency } = form.group;
  const title =
    amountMinor !== 0 && groupAmountMinor !== null
      ? `= ${format.money(Math.abs(groupAmountMinor), currency)}`
      : t('expenses.rate.title');
  const missing = t(rateMode === 'day' ? 'common.loading' : 'expenses.rate.needed');
  return (
    <Card>
      <ListRow
        title={title}
        subtitle={
          pricing
            ? `${rateText(pricing.rate, form.values.currency, currency)} · ${rateOrigin(pricing)}`
            : missing
        }
        right={
          <Line>
            {pricing?.rateKind === 'estimated' && <Tag label={t('expenses.rate.estimated')} />}
            {onPress && <Icon name="chevron-right" size={20} />}
          </Line>
        }
        onPress={onPress}
      />
    </Card>
  );
}

function RateSheet({ form, onClose }: { form: ExpenseForm; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { rateMode, lacksDayRate, pricing } = form.reading;
  const modes = RATE_MODES.filter((mode) => mode !== 'day' || !lacksDayRate);
  const kind = pricing?.rateKind;
  return (
    <Sheet
      title={t('expenses.rate.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Segments
        label={t('expenses.rate.title')}
        options={modes.map((value) => ({ value, label: t(`expenses.rate.modes.${value}`) }))}
        value={rateMode}
        onChange={(mode) => form.set({ rateMode: mode })}
      />
      {rateMode === 'day' && (
        <FieldMessage
          hint={t(`expenses.rate.about.${kind === 'estimated' || kind === 'pinned' ? kind : 'published'}`)}
        />
      )}
      {rateMode === 'typed' && <RateField form={form} hint={t('expenses.rate.about.typed')} />}
      {rateMode === 'charged' && (
        <TextField
          label={t('expenses.rate.charged', { currency: form.group.currency })}
          inputMode="decimal"
          autoComplete="off"
          hint={t('expenses.rate.about.charged')}
          {...form.field('charged')}
        />
      )}
      <Result form={form} />
    </Sheet>
  );
}

/** What a foreign amount comes to in the group's currency. A tap chooses the rate. */
export function Conversion({ form }: { form: ExpenseForm }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Column gap="xs">
      <Result form={form} onPress={() => setOpen(true)} />
      <FieldMessage
        error={form.errorOf('charged') ?? (form.reading.lacksDayRate ? undefined : form.errorOf('rate'))}
      />
      {open && <RateSheet form={form} onClose={() => setOpen(false)} />}
    </Column>
  );
}
