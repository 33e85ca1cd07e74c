import { groupBy } from '@fairpenny/core/collections';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import { setOwnRate } from '../../features/budget/settings';
import { useSession } from '../../shared/session/session';
import { Notice } from '../../shared/ui';
import { RateSheet } from './RateSheet';

/** `currencies` has one entry for each amount that is left out for want of a rate. */
export function MissingRates({
  budget,
  currencies,
}: {
  budget: Budget;
  currencies: readonly string[];
}): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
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
        <RateSheet
          title={t('budget.rates.set')}
          text={t('budget.rates.ownText', { currency: fromCurrency })}
          from={fromCurrency}
          to={budget.currency}
          onSave={(rate) =>
            store.edit((edit) =>
              setOwnRate(edit, budget.id, { fromCurrency, toCurrency: budget.currency, rate }),
            )
          }
          onClose={() => setFromCurrency(undefined)}
        />
      ) : null}
    </>
  );
}
