import { Decimal } from '@fairpenny/core/money';
import { shareOut, SPLIT_MODES, type SplitMode } from '@fairpenny/core/splitting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow, Segments, Sheet } from '../../../shared/ui';
import { DefaultSplitRow } from './DefaultSplitRow';
import { PartsFooter } from './PartsFooter';
import type { Reading } from './readExpense';
import { SplitRow } from './SplitRow';
import type { ExpenseForm } from './useExpenseForm';
import { usePartFields } from './usePartFields';
import { oneEach } from './values';

/** From this many people on, ticking all or none saves taps. */
const MANY = 4;

/** Each person's share so far. A percentage has its worth even while the others are still missing. */
function liveShares({ amountMinor, split: { parts, problem } }: Reading): Map<string, number> {
  const total = Math.abs(amountMinor);
  if (total === 0 || (problem && problem.kind !== 'percentOff')) return new Map();
  return new Map(
    problem
      ? parts.map(({ memberId, value }) => [memberId, Number(Decimal(value).times(total).div(100).round())])
      : shareOut(total, parts).map((share) => [share.memberId, share.amountMinor]),
  );
}

export function SplitSheet({ form, onClose }: { form: ExpenseForm; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { values, reading, people, context } = form;
  const fields = usePartFields(form, 'split');
  const shares = liveShares(reading);

  function chooseMode(splitMode: SplitMode): void {
    const { parts, problem } = reading.split;
    const counts = splitMode === 'equal' || splitMode === 'shares';
    const start = counts ? oneEach(problem ? context.memberIds : parts.map((part) => part.memberId)) : {};
    form.set({ splitMode, parts: { [splitMode]: start, ...values.parts } });
  }

  return (
    <Sheet
      tall
      title={t('expenses.split.title')}
      onClose={onClose}
      footer={<PartsFooter form={form} fields={fields} onClose={onClose} />}
    >
      <Segments
        label={t('expenses.split.how')}
        options={SPLIT_MODES.map((value) => ({ value, label: t(`expenses.split.modes.${value}`) }))}
        value={values.splitMode}
        onChange={chooseMode}
      />
      <Card>
        {values.splitMode === 'equal' && people.length >= MANY && (
          <CheckRow
            title={t('expenses.split.everyone')}
            checked={reading.split.parts.length === people.length}
            onChange={(all) => fields.setTexts(oneEach(all ? context.memberIds : []))}
          />
        )}
        {people.map((member) => (
          <SplitRow
            key={member.id}
            form={form}
            member={member}
            shareMinor={shares.get(member.id)}
            fields={fields}
          />
        ))}
      </Card>
      <DefaultSplitRow form={form} />
    </Sheet>
  );
}
