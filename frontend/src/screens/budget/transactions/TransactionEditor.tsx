import type { Charge } from '@fairpenny/core/budgeting';
import { field } from '@fairpenny/core/tables';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Budget } from '../../../features/budget/budgets';
import type { Entry } from '../../../features/budget/entries';
import { budgetName } from '../../../features/budget/names';
import { useBudgets } from '../../../features/budget/queries';
import type { NewTransaction } from '../../../features/budget/writes';
import { useDayRate } from '../../../features/rates/useDayRate';
import { SubmitButton, TextField, useForm } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { Screen } from '../../../shared/navigation/Screen';
import { useLeaveGuard } from '../../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { ChoiceRow, IconButton, ListRow, useAction } from '../../../shared/ui';
import { budgetChoices } from '../choices';
import { rateText, readRate } from '../rateText';
import { blankTerms, readTerms, termsSchema, termsValuesOf } from '../terms';
import { TermsFields } from '../TermsFields';
import { ConversionField, type RateValues, type StandingRate } from './Conversion';
import { authorName } from './EntryRow';

interface Values extends RateValues {
  note: string;
  budgetId: string;
}

interface TransactionEditorProps {
  budget: Budget;
  /** As it was when the editor opened. Missing for a new one. */
  entry?: Entry;
  notice?: ReactNode;
  onSave(details: Charge & NewTransaction, budgetId: string): Promise<unknown>;
  onDelete?(): Promise<unknown>;
}

const schemaFor = (lacksRate: boolean, entry?: Entry) =>
  termsSchema
    .extend({ note: field.note, budgetId: field.id, typedRates: z.record(z.string(), z.string().optional()) })
    .transform((values, context) => {
      const typed = values.typedRates[values.currency];
      const rate = readRate(typed ?? '');
      if (!rate && (lacksRate || typed !== undefined))
        context.addIssue({ code: 'custom', path: ['typedRates'], message: 'rate' });
      const typedRate =
        rate ?? (entry?.rateKind === 'typed' && values.currency in values.typedRates ? null : undefined);
      return {
        budgetId: values.budgetId,
        details: { ...readTerms(values, context), note: values.note, typedRate },
      };
    });

function initialValuesOf(budget: Budget, entry?: Entry): Values {
  const hasTypedRate = entry?.rateKind === 'typed' && entry.convertedCurrency === budget.currency;
  return {
    ...(entry ? termsValuesOf(entry, budget) : blankTerms(budget)),
    note: entry?.note ?? '',
    budgetId: budget.id,
    typedRates: hasTypedRate ? { [entry.currency]: rateText(entry.rate) } : {},
  };
}

/** The rate that holds unless one is typed: the stored one, the day's, or the budget's own. Undefined while loading. */
function useStandingRate(
  budget: Budget,
  { currency, date, typedRates }: Values,
  entry?: Entry,
): StandingRate | null | undefined {
  const ofDay = useDayRate({ from: currency, to: budget.currency, day: date });
  const own = budget.rates[currency];
  if (currency === budget.currency) return undefined;
  const isRetyped = entry?.rateKind === 'typed' && currency in typedRates;
  const kept = !isRetyped && entry?.currency === currency && entry.date === date ? entry : undefined;
  if (kept?.rate) return { ...kept, rate: kept.rate };
  // It was entered in the currency that the budget had then.
  if (kept?.rateKind === 'same' && own)
    return { rate: own, rateKind: 'same', convertedCurrency: budget.currency };
  if (ofDay)
    return {
      rate: ofDay.rate,
      rateKind: ofDay.estimated ? 'estimated' : 'published',
      convertedCurrency: budget.currency,
    };
  return ofDay === null && own
    ? { rate: own, rateKind: 'estimated', convertedCurrency: budget.currency }
    : ofDay;
}

export function TransactionEditor({
  budget: current,
  entry,
  notice,
  onSave,
  onDelete,
}: TransactionEditorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const budgets = useBudgets().data ?? [];
  const [lacksRate, setLacksRate] = useState(false);
  // A typed rate leads into the currency that the form opened with, even if a co-owner changes it.
  const [{ currency, rates }] = useState(current);
  const budget = { ...current, currency, rates };
  const [initialValues] = useState(() => initialValuesOf(budget, entry));
  const form = useForm({
    initialValues,
    schema: schemaFor(lacksRate, entry),
    async onSubmit({ details, budgetId }, values) {
      // Someone who only looked must not overrule what a co-owner has changed meanwhile.
      if (!isEqual(values, initialValues)) await onSave({ ...details, typedRateInto: currency }, budgetId);
      navigator.goBack();
    },
  });
  const standing = useStandingRate(budget, form.values, entry);
  if (lacksRate !== (standing === null)) setLacksRate(standing === null);
  const remove = useAction(async () => onDelete?.().then(navigator.goBack));
  useLeaveGuard({ ...form, dirty: form.dirty && !remove.busy });

  return (
    <Screen
      title={t(entry ? 'budget.transaction' : 'budget.newTransaction')}
      subtitle={budgetName(budget)}
      actions={
        onDelete && <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove.run} />
      }
      footer={<SubmitButton form={form} />}
    >
      {notice}
      <TermsFields
        budget={budget}
        form={form}
        dateTitle={t('common.date')}
        conversion={
          standing !== undefined && <ConversionField budget={budget} form={form} standing={standing} />
        }
      >
        {entry && budget.household && (
          <ListRow icon="pencil-outline" title={t('budget.enteredBy')} value={authorName(budget, entry)} />
        )}
        {entry && budgets.length > 1 && (
          <ChoiceRow
            title={t('budget.countsIn')}
            choices={budgetChoices(budgets, format)}
            value={form.values.budgetId}
            onChange={(budgetId) => form.set({ budgetId })}
          />
        )}
      </TermsFields>
      <TextField label={t('common.note')} multiline {...form.field('note')} />
    </Screen>
  );
}
