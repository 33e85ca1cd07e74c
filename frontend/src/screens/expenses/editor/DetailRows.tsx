import { field, GROUP_CATEGORIES } from '@fairpenny/core/tables';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../../features/expenses/categories';
import { nameOf } from '../../../features/groups/names';
import { DayRow } from '../../../shared/forms';
import { useFormat } from '../../../shared/i18n/format';
import { Card, ChoiceRow, Icon, ListRow, SwitchRow } from '../../../shared/ui';
import { PayerSheet } from './PayerSheet';
import { SplitSheet } from './SplitSheet';
import type { ExpenseForm } from './useExpenseForm';

const NAMED_AT_MOST = 2;

export function DetailRows({ form, dateTitle }: { form: ExpenseForm; dateTitle?: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'payers' | 'split'>();
  const { group, people, values, reading, canRepeat } = form;
  const { split, payers } = reading;

  const who = (parts: readonly { memberId: string }[]): string =>
    parts.length > NAMED_AT_MOST
      ? t('expenses.people', { count: parts.length })
      : format.list(parts.map(({ memberId }) => nameOf(group, memberId)));
  const among = split.parts.length === people.length ? t('expenses.split.everyone') : who(split.parts);
  const payersTitle = t(values.refund ? 'expenses.receivedBy' : 'expenses.paidBy');
  const warning = <Icon name="alert-circle-outline" tone="negative" label={t('expenses.problem.mark')} />;
  const close = (): void => setSheet(undefined);

  return (
    <>
      <Card>
        <ListRow
          icon="wallet-outline"
          title={payersTitle}
          value={who(payers.parts) || t('common.choose')}
          right={payers.problem ? warning : undefined}
          onPress={() => setSheet('payers')}
        />
        <ListRow
          icon="call-split"
          title={t('expenses.split.title')}
          value={[t(`expenses.split.modes.${values.splitMode}`), among].filter(Boolean).join(' · ')}
          right={split.problem ? warning : undefined}
          onPress={() => setSheet('split')}
        />
        <DayRow
          title={dateTitle ?? t('common.date')}
          value={values.date}
          onChange={(date) => form.set({ date })}
        />
        <ChoiceRow
          title={t('common.category')}
          choices={GROUP_CATEGORIES.map((value) => ({
            value,
            label: t(`common.categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          value={reading.categoryId}
          onChange={(categoryId) => form.set({ categoryId })}
        />
        {canRepeat && (
          <ChoiceRow
            icon="repeat"
            title={t('expenses.repeat.title')}
            choices={[null, ...field.FREQUENCIES].map((value) => ({
              value,
              label: value ? t(`common.frequencies.${value}`) : t('expenses.repeat.never'),
            }))}
            value={values.frequency}
            onChange={(frequency) => form.set({ frequency })}
          />
        )}
        {canRepeat && values.frequency !== null && (
          <DayRow
            icon="calendar-end-outline"
            title={t('expenses.repeat.ends')}
            value={values.endDate}
            onChange={(endDate) => form.set({ endDate })}
            onClear={() => form.set({ endDate: null })}
          />
        )}
        <SwitchRow
          icon="cash-refund"
          title={t('expenses.refund')}
          subtitle={values.refund && t('expenses.refundText')}
          checked={values.refund}
          onChange={(refund) => form.set({ refund })}
        />
      </Card>
      {sheet === 'payers' && <PayerSheet title={payersTitle} form={form} onClose={close} />}
      {sheet === 'split' && <SplitSheet form={form} onClose={close} />}
    </>
  );
}
