import { STARTING_IDS } from '@fairpenny/core/budgeting';
import { Suggestions } from '@fairpenny/core/expenses';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Budget } from '../../features/budget/budgets';
import { useRecentEntries } from '../../features/budget/views';
import { AmountField, DayRow, FieldMessage, TextField, type Form } from '../../shared/forms';
import { Card, ChoiceRow, Column, Segments, SwitchRow } from '../../shared/ui';
import { categoryChoices, payerChoices } from './choices';
import { categoryKindOf, KINDS, withKind, type TermsValues } from './terms';

interface TermsFieldsProps {
  budget: Budget;
  form: Form<TermsValues>;
  dateTitle: string;
  /** Goes under the amount. */
  conversion?: ReactNode;
  /** More rows for the card. */
  children?: ReactNode;
  error?: string;
}

export function TermsFields({
  budget,
  form,
  dateTitle,
  conversion,
  children,
  error,
}: TermsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values } = form;
  const { kind } = values;
  const descriptionField = useRef<TextInput>(null);
  const recent = useRecentEntries(budget.id).data?.entries ?? [];
  const keywords = useMemo(() => new Suggestions([], t('expenses.keywords', { returnObjects: true })), [t]);
  const [isNew] = useState(!values.amount);
  const [choseCategory, setChoseCategory] = useState(!isNew);

  /** Until the person picks a category, a description brings the one that it had last time, or that its words suggest. */
  function describe(description: string): void {
    const wanted = description.trim().toLowerCase();
    const earlier = recent.find(
      (entry) =>
        wanted && entry.description.toLowerCase() === wanted && entry.category?.kind === categoryKindOf(kind),
    );
    const guess = {
      ...values,
      categoryId: earlier?.category?.id ?? STARTING_IDS[keywords.category(description)],
    };
    form.set({
      description,
      ...(!choseCategory && { categoryId: guess.categoryId, ...withKind(guess, kind, budget) }),
    });
  }

  return (
    <>
      <Segments
        label={t('budget.kind')}
        options={KINDS.map((value) => ({ value, label: t(`budget.kinds.${value}`) }))}
        value={kind}
        onChange={(next) => form.set(withKind(values, next, budget))}
      />
      <Column gap="xs">
        <AmountField
          label={t('common.amount')}
          currency={values.currency}
          onChangeCurrency={(currency) => form.set({ currency })}
          autoFocus={isNew}
          onSubmitEditing={() => descriptionField.current?.focus()}
          {...form.field('amount')}
        />
        {conversion}
      </Column>
      <TextField
        ref={descriptionField}
        label={t('common.description')}
        onSubmitEditing={form.submit}
        {...form.field('description')}
        onChangeText={describe}
      />
      <Column gap="xs">
        <Card>
          {kind === 'transfer' ? (
            <SwitchRow
              icon="swap-horizontal"
              title={t('budget.incoming')}
              checked={values.incoming}
              onChange={(incoming) => form.set({ incoming })}
            />
          ) : (
            <ChoiceRow
              icon={values.categoryId ? undefined : 'tag-off-outline'}
              title={t('common.category')}
              choices={categoryChoices(budget, categoryKindOf(kind), values.categoryId)}
              value={values.categoryId ?? undefined}
              onChange={(categoryId) => {
                setChoseCategory(true);
                form.set({ categoryId });
              }}
            />
          )}
          <DayRow title={dateTitle} value={values.date} onChange={(date) => form.set({ date })} />
          {budget.household && (
            <ChoiceRow
              icon="account-outline"
              title={t(kind === 'income' || kind === 'refund' ? 'budget.receivedBy' : 'budget.paidBy')}
              choices={payerChoices(budget, [values.payerId])}
              value={values.payerId}
              onChange={(payerId) => form.set({ payerId })}
            />
          )}
          {children}
        </Card>
        <FieldMessage
          error={form.errorOf('date') ?? error}
          hint={kind === 'refund' || kind === 'transfer' ? t(`budget.kindHints.${kind}`) : undefined}
        />
      </Column>
    </>
  );
}
