import { looksFlipped } from '@fairpenny/core/preview';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import type { Reading, Source } from '../../features/imports/source';
import { CurrencyRow } from '../../shared/forms';
import { errorText } from '../../shared/i18n/errorText';
import { useFormat } from '../../shared/i18n/format';
import { Card, ChoiceRow, ListRow, Notice, notify, SwitchRow } from '../../shared/ui';
import { budgetChoices, payerChoices } from '../budget/choices';
import { BalanceNotice } from './BalanceNotice';
import { movedTo, type DraftProps } from './draft';
import { LeftOutRow } from './LeftOutRow';
import { RetryNotice } from './RetryNotice';
import { useFileReading } from './useFileReading';

const usesAssumedCurrency = ({ rows, reading }: Source): boolean =>
  rows.some(({ currency }) => currency === reading?.options.currency);

interface PreviewSettingsProps extends DraftProps {
  budget: Budget;
  budgets: Budget[];
}

/** What holds for all the rows, and what the user should know about how they were read. */
export function PreviewSettings({ draft, budget, budgets, onChange }: PreviewSettingsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { source, signs, payerIds } = draft;
  const { [budget.id]: payerId = budget.myMemberId } = payerIds;
  const { reading, dateOrder, balanceCheck, leftOut } = source;
  const suspectSigns = useMemo(() => !source.balanceCheck?.addsUp && looksFlipped(source.rows), [source]);
  const again = useFileReading((next) => {
    if (next.reading?.options.currency !== reading?.options.currency && !usesAssumedCurrency(next))
      notify(t('imports.settings.ownCurrency'));
    onChange({ source: next });
  });

  const readWith = (options: Partial<Reading['options']>): void =>
    reading && again.start({ ...reading, options: { ...reading.options, ...options } });

  return (
    <>
      <Card>
        <ChoiceRow
          title={t('imports.settings.into')}
          choices={budgetChoices(budgets, format)}
          value={budget.id}
          onChange={(budgetId) =>
            onChange(movedTo(budgets.find(({ id }) => id === budgetId) ?? budget, draft))
          }
        />
        {budget.household && (
          <ChoiceRow
            icon="account-outline"
            title={t('budget.paidBy')}
            choices={payerChoices(budget, [payerId])}
            value={payerId}
            onChange={(chosen) => onChange({ payerIds: { ...payerIds, [budget.id]: chosen } })}
          />
        )}
        {reading && usesAssumedCurrency(source) && (
          <CurrencyRow value={reading.options.currency} onChange={(currency) => readWith({ currency })} />
        )}
        {dateOrder && (
          <ListRow
            icon="calendar-outline"
            title={t('imports.settings.dates')}
            value={t(`imports.dateOrders.${dateOrder}`)}
            // With nothing to go by, the reader asks.
            onPress={() => readWith({ dateOrder: undefined, locale: undefined })}
          />
        )}
        <SwitchRow
          icon="plus-minus-variant"
          title={t('imports.settings.flip')}
          checked={signs.allFlipped}
          onChange={(allFlipped) => onChange({ signs: { allFlipped, exceptions: new Set() } })}
        />
        {leftOut.length > 0 && <LeftOutRow leftOut={leftOut} />}
      </Card>
      {again.busy && <Notice icon="timer-sand" text={t('imports.reading')} />}
      {again.failure && <RetryNotice text={errorText(again.failure)} retry={again.retry} />}
      {suspectSigns && !signs.allFlipped && <Notice text={t('imports.settings.flipHint')} />}
      {balanceCheck && <BalanceNotice {...balanceCheck} />}
      {again.questionSheet}
    </>
  );
}
