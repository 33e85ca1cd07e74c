import { valueOf } from '@fairpenny/core/budgeting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Budget } from '../../../features/budget/budgets';
import { addDeposit, type Pot } from '../../../features/budget/pots';
import { AmountField, readAmount, requireAmount, useForm } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { FormSheet } from '../../../shared/navigation/FormSheet';
import { useSession } from '../../../shared/session/session';
import { Notice, notifyWithUndo, Segments } from '../../../shared/ui';
import { DeletedPotNotice } from './DeletedPotNotice';

const DIRECTIONS = ['add', 'take'] as const;

export function DepositSheet({
  budget,
  pot,
  isGone,
  onClose,
}: {
  budget: Budget;
  pot: Pot;
  isGone: boolean;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  // What is typed stays in the currency that the sheet opened with, even if a co-owner changes it.
  const [{ currency }] = useState(budget);
  const initialValues = { amount: '', direction: 'add' as (typeof DIRECTIONS)[number] };
  const overdraws = ({ amount, direction }: typeof initialValues): boolean =>
    direction === 'take' &&
    (valueOf({ amountMinor: readAmount(amount, currency) ?? 0, currency }, budget) ?? 0) > pot.savedMinor;
  const form = useForm({
    initialValues,
    schema: z
      .object({ amount: z.string(), direction: z.enum(DIRECTIONS) })
      .refine((values) => !overdraws(values), { path: ['direction'] })
      .transform(({ amount }, context) => requireAmount(context, 'amount', amount, currency)),
    async onSubmit(sizeMinor, { direction }) {
      const deposit = await store.edit((edit) =>
        addDeposit(
          edit,
          { id: budget.id, currency },
          pot.row.id,
          direction === 'add' ? sizeMinor : -sizeMinor,
        ),
      );
      onClose();
      notifyWithUndo(t(`budget.pots.${direction}Done`, { amount: format.money(sizeMinor, currency) }), () =>
        store.edit((edit) => edit.remove('potDeposits', [deposit])),
      );
    },
  });
  return (
    <FormSheet title={pot.name} form={form} onClose={onClose}>
      {isGone && <DeletedPotNotice pot={pot} />}
      <Segments
        label={t('budget.kind')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`budget.pots.${value}`) }))}
        value={form.values.direction}
        onChange={(direction) => form.set({ direction })}
      />
      <AmountField
        label={t('common.amount')}
        currency={currency}
        autoFocus
        onSubmitEditing={form.submit}
        submitLabel={t('common.save')}
        {...form.field('amount')}
      />
      {overdraws(form.values) && (
        <Notice
          kind="error"
          text={t('budget.pots.holdsOnly', { amount: format.money(pot.savedMinor, budget.currency) })}
        />
      )}
    </FormSheet>
  );
}
