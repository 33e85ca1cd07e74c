import { valueOf } from '@fairpenny/core/budgeting';
import { toMinor } from '@fairpenny/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDayRate } from '../../features/rates/useDayRate';
import { useToday } from '../../shared/device/useToday';
import { TextField, useForm } from '../../shared/forms';
import { useFormat } from '../../shared/i18n/format';
import { FormSheet } from '../../shared/navigation/FormSheet';
import { Text } from '../../shared/ui';
import { rateText, readRate } from './rateText';

interface RateSheetProps {
  title: string;
  text: string;
  submitLabel?: string;
  from: string;
  to: string;
  /** Offered in place of today's rate. */
  current?: string;
  onSave(rate: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for a rate, and offers today's until the person types their own. */
export function RateSheet({ text, from, to, current, onSave, ...sheet }: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const ofDay = useDayRate({ from, to, day: useToday() });
  const offered = rateText(current ?? ofDay?.rate);
  const form = useForm({
    initialValues: { typed: null as string | null },
    schema: z.object({
      typed: z
        .string()
        .nullable()
        .transform((typed) => readRate(typed ?? offered))
        .pipe(z.string('rate')),
    }),
    onSubmit: ({ typed }) => onSave(typed).then(sheet.onClose),
  });
  const shown = form.values.typed ?? offered;
  const example = { amountMinor: toMinor('100', from), currency: from };
  const result = valueOf(example, { currency: to, rates: { [from]: readRate(shown) ?? '' } });

  return (
    <FormSheet {...sheet} form={form}>
      <Text variant="bodyLarge">{text}</Text>
      <TextField
        label={t('budget.rates.label', { from, to })}
        inputMode="decimal"
        value={shown}
        onChangeText={(typed) => form.set({ typed })}
        onSubmitEditing={form.submit}
        error={form.errorOf('typed')}
        hint={
          result === null
            ? undefined
            : `${format.money(example.amountMinor, from)} = ${format.money(result, to)}`
        }
      />
    </FormSheet>
  );
}
