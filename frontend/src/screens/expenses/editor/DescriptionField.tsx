import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { CATEGORY_ICONS } from '../../../features/expenses/categories';
import { TextField } from '../../../shared/forms';
import { Chip, ChipBar, Column } from '../../../shared/ui';
import type { ExpenseForm } from './useExpenseForm';

const SUGGESTED = 6;

interface DescriptionFieldProps {
  form: ExpenseForm;
  onSubmit(): void;
  ref: Ref<TextInput>;
}

export function DescriptionField({ form, onSubmit, ref }: DescriptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { suggestions, original } = form.context;
  const { description } = form.values;
  const habits = description === original?.description ? [] : suggestions.descriptions(description);
  return (
    <Column gap="xs">
      <TextField
        ref={ref}
        label={t('common.description')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        {...form.field('description')}
      />
      {habits.length > 0 && (
        <ChipBar>
          {habits.slice(0, SUGGESTED).map((habit) => (
            <Chip
              key={habit.description}
              icon={CATEGORY_ICONS[habit.categoryId]}
              label={habit.description}
              onPress={() => form.set({ description: habit.description })}
            />
          ))}
        </ChipBar>
      )}
    </Column>
  );
}
