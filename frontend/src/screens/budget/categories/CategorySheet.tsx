import { FALLBACK_IDS, type BudgetMonth, type Category } from '@fairpenny/core/budgeting';
import { CATEGORY_SYMBOLS, field } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { liveCategories, type Budget } from '../../../features/budget/budgets';
import { deleteCategory, saveCategory, setLimit } from '../../../features/budget/categoryWrites';
import { categoryName, monthName, SYMBOL_ICONS, symbolName } from '../../../features/budget/names';
import { amountText, requireAmount, TextField, useForm } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { FormSheet } from '../../../shared/navigation/FormSheet';
import { useSession } from '../../../shared/session/session';
import {
  Card,
  ChoiceRow,
  ChoiceSheet,
  ListRow,
  notifyWithUndo,
  Segments,
  useAction,
} from '../../../shared/ui';
import { categoryChoices } from '../choices';
import { offerNotifications } from '../offerNotifications';

const KINDS = ['spend', 'income'] as const;

interface CategorySheetProps {
  budget: Budget;
  month: BudgetMonth;
  category?: Category;
  limitMinor: number | null;
  onClose(): void;
}

function schemaFor(budget: Budget, currency: string, category?: Category) {
  const others = liveCategories(budget).filter(({ id }) => id !== category?.id);
  const isFree = (name: string): boolean =>
    (category && name === categoryName(category)) ||
    others.every((other) => categoryName(other).toLowerCase() !== name.toLowerCase());
  return z
    .object({
      name: field.name.refine(isFree, 'nameTaken'),
      kind: z.enum(KINDS),
      symbol: z.enum(CATEGORY_SYMBOLS),
      limit: z.string(),
    })
    .transform(({ limit, name, ...details }, context) => ({
      // A starting category that keeps its name goes on following each reader's language.
      details: { ...details, name: category?.starter && name === symbolName(category.starter) ? '' : name },
      limit:
        details.kind === 'spend' && limit.trim() ? requireAmount(context, 'limit', limit, currency) : null,
    }));
}

export function CategorySheet({
  budget,
  month,
  category,
  onClose,
  ...props
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, notifications } = useSession();
  const [deleting, setDeleting] = useState(false);
  // A co-owner may change either while the sheet is open.
  const [{ currency, limitMinor }] = useState({ currency: budget.currency, limitMinor: props.limitMinor });
  const form = useForm({
    initialValues: {
      name: category ? categoryName(category) : '',
      kind: category?.kind ?? 'spend',
      symbol: category?.symbol ?? 'tag',
      limit: limitMinor ? amountText(limitMinor, currency) : '',
    },
    schema: schemaFor(budget, currency, category),
    async onSubmit({ details, limit }) {
      await store.edit(async (edit) => {
        const id = await saveCategory(edit, budget.id, details, category);
        if (limit !== limitMinor) await setLimit(edit, budget.id, id, month.key, limit, currency);
      });
      onClose();
      if (limit && budget.household) offerNotifications(notifications, 'limits');
    },
  });
  const remove = useAction(async (doomed: Category, movedTo: string) => {
    const row = await store.edit((edit) => deleteCategory(edit, doomed, movedTo));
    onClose();
    const target = categoryName(budget.categories.get(movedTo) ?? null);
    notifyWithUndo(t('budget.categories.deleted', { target }), () =>
      store.edit((edit) => edit.restore('categories', [row])),
    );
  });
  const { kind, symbol } = form.values;

  return (
    <FormSheet
      title={category ? categoryName(category) : t('budget.categories.new')}
      form={form}
      onClose={onClose}
    >
      {!category && (
        <Segments
          label={t('budget.kind')}
          options={KINDS.map((value) => ({ value, label: t(`budget.categories.kinds.${value}`) }))}
          value={kind}
          onChange={(next) => form.set({ kind: next })}
        />
      )}
      <TextField
        label={t('common.name')}
        autoFocus={!category}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      {kind === 'spend' && (
        <TextField
          label={t('budget.categories.limitIn', { currency })}
          hint={t('budget.categories.limitHint', { month: monthName(month, format) })}
          inputMode="decimal"
          onSubmitEditing={form.submit}
          {...form.field('limit')}
        />
      )}
      <Card>
        <ChoiceRow
          title={t('budget.categories.symbol')}
          choices={CATEGORY_SYMBOLS.map((value) => ({
            value,
            label: symbolName(value),
            icon: SYMBOL_ICONS[value],
          }))}
          value={symbol}
          onChange={(next) => form.set({ symbol: next })}
        />
        {category && category.id !== FALLBACK_IDS[kind] && (
          <ListRow
            danger
            icon="trash-can-outline"
            title={t('budget.categories.delete')}
            onPress={() => setDeleting(true)}
          />
        )}
      </Card>
      {deleting && category && (
        <ChoiceSheet
          title={t('budget.categories.moveTo')}
          choices={categoryChoices(budget, kind).filter(({ value }) => value !== category.id)}
          value={undefined}
          onChange={(movedTo) => remove.run(category, movedTo)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
