import { placeOf } from '@fairpenny/core/members';
import { field } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Budget } from '../../../features/budget/budgets';
import { budgetName } from '../../../features/budget/names';
import { savePot, type Pot } from '../../../features/budget/pots';
import { useBudget } from '../../../features/budget/queries';
import { usePot } from '../../../features/budget/views';
import {
  amountText,
  DayRow,
  FieldMessage,
  readAmount,
  requireAmount,
  SubmitButton,
  TextField,
  useForm,
} from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { Screen } from '../../../shared/navigation/Screen';
import { useLeaveGuard } from '../../../shared/navigation/useLeaveGuard';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { useSession } from '../../../shared/session/session';
import { removeWithUndo } from '../../../shared/store/removeWithUndo';
import { Card, Column, IconButton, ListRow, Money, Notice, Section, useAction } from '../../../shared/ui';
import { ChangedNotice } from '../../activity/ChangedNotice';
import { LoadedEditor } from '../LoadedEditor';
import { DeletedPotNotice } from './DeletedPotNotice';
import { suggestionText } from './suggestionText';

const readSaved = (text: string, currency: string): number | null =>
  text.trim() ? readAmount(text, currency) : 0;

/** Two people who took money out offline may have overdrawn a pot, which must not bar other changes to it. */
const schemaFor = (currency: string, pot?: Pot) =>
  z
    .object({ name: field.name, target: z.string(), saved: z.string(), dueDate: field.day.nullable() })
    .transform(({ target, saved, ...details }, context) => {
      const savedMinor = readSaved(saved, currency);
      if (savedMinor !== 0 && savedMinor !== pot?.savedMinor)
        requireAmount(context, 'saved', saved, currency);
      return {
        ...details,
        savedMinor: savedMinor ?? 0,
        targetMinor: requireAmount(context, 'target', target, currency),
      };
    });

function PotEditor({ budget, pot, isGone }: { budget: Budget; pot?: Pot; isGone?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  // What was typed is in the currency, and on top of the amount, that the form opened with.
  const [opened] = useState({ budget, pot });
  const { currency } = opened.budget;
  const form = useForm({
    initialValues: {
      name: pot?.name ?? '',
      target: pot ? amountText(pot.targetMinor, currency) : '',
      saved: pot ? amountText(pot.savedMinor, currency) : '',
      dueDate: pot?.dueDate ?? null,
    },
    schema: schemaFor(currency, opened.pot),
    onSubmit: (details) =>
      store.edit((edit) => savePot(edit, opened.budget, details, opened.pot)).then(navigator.goBack),
  });
  const remove = useAction(({ row }: Pot) =>
    removeWithUndo(store, 'pots', row, t('budget.pots.deleted')).then(navigator.goBack),
  );
  useLeaveGuard({ ...form, dirty: form.dirty && !remove.busy });

  const { dueDate } = form.values;
  const targetMinor = readAmount(form.values.target, currency) ?? 0;
  const savedMinor = readSaved(form.values.saved, currency) ?? 0;
  const suggestion =
    targetMinor > 0 && suggestionText({ targetMinor, savedMinor, dueDate }, opened.budget, format);

  return (
    <Screen
      title={pot?.name ?? t('budget.pots.new')}
      subtitle={budgetName(budget)}
      actions={
        pot && (
          <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={() => remove.run(pot)} />
        )
      }
      footer={<SubmitButton form={form} />}
    >
      {pot &&
        opened.pot &&
        (isGone ? (
          <DeletedPotNotice pot={pot} />
        ) : (
          <ChangedNotice row={pot.row} since={opened.pot.row.version} />
        ))}
      <TextField label={t('common.name')} autoFocus={!pot} {...form.field('name')} />
      <TextField
        label={t('budget.pots.targetIn', { currency })}
        inputMode="decimal"
        {...form.field('target')}
      />
      <TextField
        label={t('budget.pots.savedIn', { currency })}
        inputMode="decimal"
        {...form.field('saved')}
      />
      <Column gap="xs">
        <Card>
          <DayRow
            title={t('budget.pots.dueDate')}
            value={dueDate}
            onChange={(day) => form.set({ dueDate: day })}
            onClear={() => form.set({ dueDate: null })}
          />
        </Card>
        <FieldMessage error={form.errorOf('dueDate')} hint={dueDate ? undefined : t('budget.pots.dueHint')} />
      </Column>
      {suggestion ? <Notice kind="good" icon="piggy-bank-outline" text={suggestion} /> : null}
      {pot && pot.deposits.length > 0 && (
        <Section title={t('budget.pots.history')}>
          <Card>
            {pot.deposits.map((deposit) => (
              <ListRow
                key={deposit.id}
                title={format.relativeDay(deposit.date)}
                subtitle={placeOf(deposit.createdBy, budget.members)?.name}
                right={<Money signed amountMinor={deposit.amountMinor} currency={deposit.currency} />}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}

export function NewPotScreen({ budgetId }: { budgetId: string }): ReactElement {
  return <LoadedEditor read={useBudget(budgetId)}>{(budget) => <PotEditor budget={budget} />}</LoadedEditor>;
}

export function PotScreen({ budgetId, potId }: { budgetId: string; potId: string }): ReactElement {
  return (
    <LoadedEditor read={usePot(budgetId, potId)}>
      {(view, isGone) => <PotEditor key={view.pot.row.id} {...view} isGone={isGone} />}
    </LoadedEditor>
  );
}
