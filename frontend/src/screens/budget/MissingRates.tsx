import { groupBy } from '@fairpenny/core/collections';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import { Notice } from '../../shared/ui';
import { OwnRateSheet } from './OwnRates';

/** `currencies` has one entry for each amount that is left out for want of a rate. */
export function MissingRates({
  budget,
  currencies,
}: {
  budget: Budget;
  currencies: readonly string[];
}): ReactElement {
  const { t } = useTranslation();
  const [fromCurrency, setFromCurrency] = useState<string>();
  return (
    <>
      {[...groupBy(currencies, (currency) => currency)].map(([currency, { length: count }]) => (
        <Notice
          key={currency}
          icon="swap-horizontal"
          text={t('budget.rates.missing', { count, currency })}
          actions={[{ label: t('budget.rates.set'), onPress: () => setFromCurrency(currency) }]}
        />
      ))}
      {fromCurrency ? (
        <OwnRateSheet
          budget={budget}
          fromCurrency={fromCurrency}
          onClose={() => setFromCurrency(undefined)}
        />
      ) : null}
    </>
  );
}
