import { monthOf, stepMonth } from '@fairpenny/core/budgeting';
import { unique } from '@fairpenny/core/collections';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { categoryIcon, categoryName, monthName } from '../../../features/budget/names';
import { monthNamed } from '../../../features/budget/views';
import { useToday } from '../../../shared/device/useToday';
import { useFormat } from '../../../shared/i18n/format';
import { Chip, ChipBar, ChoiceSheet, IconTile, type Choice } from '../../../shared/ui';
import { categoryChoices, payerChoices } from '../choices';

const MONTHS_OFFERED = 24;

/** As they stand in the screen's address. `none` is no category, or the joint account. */
export interface FilterParams {
  month?: string;
  category?: string;
  person?: string;
}

export function Filters({
  budget,
  params,
  onChange,
}: {
  budget: Budget;
  params: FilterParams;
  onChange(changes: FilterParams): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [open, setOpen] = useState<keyof FilterParams>();
  const current = monthOf(today, budget.monthStartDay);
  const monthKeys = Array.from({ length: MONTHS_OFFERED }, (_, index) => stepMonth(current, -index).key);

  const choices: Record<keyof FilterParams, Choice<string>[]> = {
    month: unique([...monthKeys, params.month ?? current.key]).map((key) => ({
      value: key,
      label: monthName(monthNamed(budget, key, today), format),
    })),
    category: [
      ...categoryChoices(budget),
      { value: 'none', label: categoryName(null), icon: categoryIcon(null) },
    ],
    person: payerChoices(
      budget,
      budget.members.map(({ id }) => id),
    ).map((choice) => ({ ...choice, value: choice.value ?? 'none' })),
  };
  const looksOfAll = {
    month: {},
    category: { icon: 'shape-outline' },
    person: { left: <IconTile name="account-multiple-outline" /> },
  } as const;
  const names = (['month', 'person', 'category'] as const).filter(
    (name) => name !== 'person' || budget.household,
  );

  return (
    <>
      <ChipBar>
        {names.map((name) => (
          <Chip
            key={name}
            icon="chevron-down"
            label={
              choices[name].find(({ value }) => value === params[name])?.label ?? t(`budget.filters.${name}`)
            }
            selected={Boolean(params[name])}
            onPress={() => setOpen(name)}
          />
        ))}
      </ChipBar>
      {open && (
        <ChoiceSheet
          title={t(`budget.filters.${open}`)}
          choices={[{ value: '', label: t('budget.filters.all'), ...looksOfAll[open] }, ...choices[open]]}
          value={params[open] ?? ''}
          onChange={(value) => onChange({ [open]: value || undefined })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
