import { plusDays, today } from '@fairpenny/core/dates';
import { occurrencesBetween } from '@fairpenny/core/repeating';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AmountField, FieldMessage, SubmitButton, TextField } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { Screen } from '../../../shared/navigation/Screen';
import { useLeaveGuard } from '../../../shared/navigation/useLeaveGuard';
import { Column, useFeedback } from '../../../shared/ui';
import type { EditorReceipts } from '../../receipts/useEditorReceipts';
import { Conversion } from './Conversion';
import { DescriptionField } from './DescriptionField';
import { DetailRows } from './DetailRows';
import { ProblemLine } from './ProblemLine';
import { problemText } from './problemText';
import { RateField } from './RateField';
import { useExpenseForm, type ExpenseFormOptions } from './useExpenseForm';
import { inCurrency, type ExpenseValues } from './values';

interface ExpenseEditorProps extends ExpenseFormOptions {
  title: string;
  dateTitle?: string;
  receipts?: EditorReceipts;
  /** Above the amount. */
  notice?: ReactNode;
  /** Above Save. */
  question?: ReactNode;
}

/** How many more expenses a series that starts in the past adds at once. */
function backlogOf({ frequency, date, endDate }: ExpenseValues): number {
  if (!frequency) return 0;
  const schedule = { seriesId: '', frequency, startDate: date, endDate, dayOfMonth: null };
  return occurrencesBetween(schedule, plusDays(date, 1), today()).length;
}

export function ExpenseEditor({
  title,
  receipts,
  notice,
  question,
  dateTitle,
  ...options
}: ExpenseEditorProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const form = useExpenseForm(options);
  const { values, reading, group } = form;
  const description = useRef<TextInput>(null);
  useLeaveGuard({ ...form, dirty: form.dirty || Boolean(receipts?.dirty) });
  // The last expense's snackbar would lie across the form.
  useEffect(() => useFeedback.setState({ snack: null }), []);

  const problem = problemText(form, 'split') ?? problemText(form, 'payers');
  const readingRate = reading.rateMode === 'day' && !reading.pricing;
  const blocked = Boolean(problem ?? receipts?.busy) || readingRate;
  const inRunningSeries = options.original && options.initialValues.frequency === values.frequency;
  const backlog = inRunningSeries || !form.canRepeat ? 0 : backlogOf(values);

  return (
    <Screen
      title={title}
      subtitle={group.name}
      footer={
        <>
          {problem && <ProblemLine {...problem} />}
          <FieldMessage error={form.errorOf('date') ?? form.errorOf('endDate')} />
          {question}
          <SubmitButton form={form} disabled={blocked} />
        </>
      }
    >
      {notice}
      <Column gap="md">
        <AmountField
          label={t('common.amount')}
          currency={values.currency}
          onChangeCurrency={(currency) => form.set(inCurrency(values, currency, locale))}
          autoFocus={!options.initialValues.amount}
          onSubmitEditing={() => description.current?.focus()}
          {...form.field('amount')}
        />
        {values.currency !== group.currency && <Conversion form={form} />}
        <DescriptionField ref={description} form={form} onSubmit={() => blocked || form.submit()} />
        {reading.lacksDayRate && reading.rateMode === 'typed' && (
          <RateField form={form} hint={t('expenses.rate.ask', { currency: values.currency })} />
        )}
      </Column>
      <Column gap="xs">
        <DetailRows form={form} dateTitle={dateTitle} />
        <FieldMessage hint={backlog > 0 ? t('expenses.repeat.backlog', { count: backlog }) : undefined} />
      </Column>
      {receipts?.section}
      <TextField label={t('common.note')} multiline {...form.field('note')} />
    </Screen>
  );
}
