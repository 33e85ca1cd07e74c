import type { Day } from '@fairpenny/core/dates';
import { Suggestions, type DatedExpense } from '@fairpenny/core/expenses';
import { expenseFields } from '@fairpenny/core/tables';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useHabits, useLastTypedRate } from '../../../features/expenses/habits';
import type { Repeat } from '../../../features/expenses/series';
import type { Group } from '../../../features/groups/queries';
import { useDayRate } from '../../../features/rates/useDayRate';
import { readAmount, requireAmount, useForm, type Form } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { readExpense, type Reading, type ReadingContext } from './readExpense';
import { peopleFor, type ExpenseValues } from './values';

export interface Entry {
  expense: DatedExpense & { scopeId: string };
  repeat: Repeat | null;
}

export interface ExpenseFormOptions {
  group: Group;
  initialValues: ExpenseValues;
  /** The expense that is being edited, whose rate and cents are kept. */
  original?: DatedExpense;
  /** False where a change is to one occurrence alone. */
  canRepeat?: boolean;
  /** The date of a series' latest expense, which its next date must follow. */
  after?: Day | null;
  onSave(entry: Entry): Promise<unknown>;
}

export interface ExpenseForm extends Form<ExpenseValues> {
  group: Group;
  people: Group['members'];
  context: ReadingContext;
  reading: Reading;
  canRepeat: boolean;
}

const details = expenseFields.pick({ description: true, note: true, date: true });

const schemaFor = (
  scopeId: string,
  context: ReadingContext,
  canRepeat: boolean,
  after: Day | null,
): z.ZodType<Entry> =>
  z.custom<ExpenseValues>().transform((values, check) => {
    const refuse = (name: PropertyKey, message: string): void =>
      check.addIssue({ code: 'custom', path: [name], message });
    const { expense, pricing, groupAmountMinor } = readExpense(values, context);
    const { endDate } = values;
    const frequency = canRepeat ? values.frequency : null;

    if ((readAmount(values.amount, values.currency) ?? 0) < 0) refuse('amount', 'amountNegative');
    requireAmount(check, 'amount', values.amount, values.currency);
    if (values.rateMode === 'charged') requireAmount(check, 'charged', values.charged, context.groupCurrency);
    else if (!pricing) refuse('rate', 'rate');
    if (pricing && groupAmountMinor === null) refuse('amount', 'amountTooLarge');
    if (frequency && after && values.date <= after) refuse('date', 'alreadyAdded');
    if (frequency && endDate && endDate < values.date) refuse('endDate', 'endBeforeStart');
    for (const { path, message } of details.safeParse(values).error?.issues ?? [])
      refuse(path.join(), message);

    if (!expense) refuse('parts', 'invalid');
    return expense
      ? { expense: { ...expense, scopeId }, repeat: frequency && { frequency, endDate } }
      : z.NEVER;
  });

export function useExpenseForm({
  group,
  original,
  canRepeat = true,
  after = null,
  onSave,
  ...options
}: ExpenseFormOptions): ExpenseForm {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [initialValues] = useState(options.initialValues);
  const people = peopleFor(group, initialValues);
  const habits = useHabits(group.id);
  const suggestions = useMemo(
    () => new Suggestions(habits ?? [], t('expenses.keywords', { returnObjects: true })),
    [habits, t],
  );

  // The form's rules depend on the rate, so what the rate depends on is known before the form.
  const [{ currency, date }, setRateTerms] = useState(initialValues);
  const dayRate = useDayRate({ from: currency, to: group.currency, day: date });
  const lastTypedRate = useLastTypedRate(group.id, currency === group.currency ? null : currency);
  const memberIds = people.map((member) => member.id);
  const context = {
    groupCurrency: group.currency,
    original,
    dayRate,
    lastTypedRate,
    suggestions,
    memberIds,
    locale,
  };

  const form = useForm({
    initialValues,
    schema: schemaFor(group.id, context, canRepeat, after),
    onSubmit: (entry) => onSave(entry),
  });
  function set(changes: Partial<ExpenseValues>): void {
    form.set(changes);
    if (changes.currency ?? changes.date) setRateTerms((terms) => ({ ...terms, ...changes }));
  }
  return { ...form, set, group, people, context, canRepeat, reading: readExpense(form.values, context) };
}
