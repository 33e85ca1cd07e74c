import { conversionOf, valueOf, type Conversion } from '@fairpenny/core/budgeting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { readAmount, TextField, type Form } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { Button, Column, Line, Text } from '../../../shared/ui';
import { rateText, readRate } from '../rateText';
import type { TermsValues } from '../terms';

export interface RateValues extends TermsValues {
  /** By currency, so that a rate typed for one is never applied to another. */
  typedRates: Record<string, string | undefined>;
}

export type StandingRate = Pick<Conversion, 'rateKind' | 'convertedCurrency'> & { rate: string };

/** What a foreign amount comes to. With no `standing` rate it asks for one. */
export function ConversionField({
  budget,
  form,
  standing,
}: {
  budget: Budget;
  form: Form<RateValues>;
  standing: StandingRate | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, currency, typedRates } = form.values;
  const typed = typedRates[currency];
  const type = (text: string | undefined): void => form.set({ typedRates: { [currency]: text } });

  function resultAt({ rate, rateKind, convertedCurrency }: StandingRate): string | undefined {
    const entered = { amountMinor: readAmount(amount, currency) ?? 0, currency };
    const valueMinor = valueOf(
      { ...entered, ...conversionOf(entered, convertedCurrency, { rate, rateKind }) },
      budget,
    );
    return valueMinor === null ? undefined : `= ${format.money(valueMinor, budget.currency)}`;
  }

  if (standing && typed === undefined) {
    const rate = format.rate(standing.rate, currency, standing.convertedCurrency);
    return (
      <Line padX="xs">
        <Column grow>
          <Text variant="titleSmall" figures>
            {resultAt(standing)}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {standing.rateKind === 'estimated' ? t('budget.rates.estimated', { rate }) : rate}
          </Text>
        </Column>
        <Button
          kind="text"
          label={t('budget.rates.change')}
          onPress={() => type(standing.convertedCurrency === budget.currency ? rateText(standing.rate) : '')}
        />
      </Line>
    );
  }
  const rate = readRate(typed ?? '');
  const prompt = standing ? undefined : t('budget.rates.none', { currency });
  return (
    <TextField
      label={t('budget.rates.label', { from: currency, to: budget.currency })}
      inputMode="decimal"
      value={typed ?? ''}
      onChangeText={type}
      error={form.errorOf('typedRates')}
      hint={rate ? resultAt({ rate, rateKind: 'typed', convertedCurrency: budget.currency }) : prompt}
      action={
        standing
          ? { icon: 'restore', label: t('budget.rates.useDay'), onPress: () => type(undefined) }
          : undefined
      }
    />
  );
}
