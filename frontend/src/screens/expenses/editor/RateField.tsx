import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../shared/forms';
import type { TypedRate } from './typedRate';
import type { ExpenseForm } from './useExpenseForm';

/** A rate that is on its way to being typed, such as `0.00`. */
const UNFINISHED = /^[0.,\s]*$/;

/** Takes a rate either way round. */
export function RateField({ form, hint }: { form: ExpenseForm; hint: string }): ReactElement {
  const { t } = useTranslation();
  const { typedRate, pricing } = form.reading;
  const currencies = [form.values.currency, form.group.currency];
  const [unit, quote] = typedRate.inverted ? currencies.reverse() : currencies;
  const change = (part: Partial<TypedRate>): void =>
    form.set({ rateMode: 'typed', rate: { ...typedRate, ...part } });
  return (
    <TextField
      label={t('expenses.rate.field', { unit, quote })}
      inputMode="decimal"
      autoComplete="off"
      value={typedRate.text}
      onChangeText={(text) => change({ text })}
      error={
        pricing || UNFINISHED.test(typedRate.text) ? form.errorOf('rate') : t('expenses.rate.unreadable')
      }
      hint={hint}
      action={{
        icon: 'swap-horizontal',
        label: t('expenses.rate.swap'),
        onPress: () => change({ inverted: !typedRate.inverted }),
      }}
    />
  );
}
