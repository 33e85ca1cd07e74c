import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../features/budget/budgets';
import { useBudget } from '../../features/budget/queries';
import { setOwnRate } from '../../features/budget/settings';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import { Card, ListRow } from '../../shared/ui';
import { RateSheet } from './RateSheet';

interface OwnRateSheetProps {
  budget: Budget;
  fromCurrency: string;
  onClose(): void;
}

export function OwnRateSheet({ budget, fromCurrency, onClose }: OwnRateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const { id, currency: toCurrency, rates } = budget;
  return (
    <RateSheet
      key={toCurrency}
      title={t('budget.rates.own', { currency: fromCurrency })}
      text={t('budget.rates.ownText', { currency: fromCurrency })}
      from={fromCurrency}
      to={toCurrency}
      current={rates[fromCurrency]}
      onSave={(rate) => store.edit((edit) => setOwnRate(edit, id, { fromCurrency, toCurrency, rate }))}
      onClose={onClose}
    />
  );
}

/** The rates that somebody typed for a budget, so that a slip can be put right. */
export function OwnRates({ budgetId }: { budgetId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const budget = useBudget(budgetId).data;
  const [changing, setChanging] = useState<string>();
  const rates = Object.entries(budget?.rates ?? {}).filter(([currency]) => currency !== budget?.currency);
  if (!budget || rates.length === 0) return null;
  return (
    <>
      <Card>
        {rates.map(([currency, rate]) => (
          <ListRow
            key={currency}
            icon="swap-horizontal"
            title={t('budget.rates.own', { currency })}
            subtitle={format.rate(rate, currency, budget.currency)}
            onPress={() => setChanging(currency)}
          />
        ))}
      </Card>
      {changing ? (
        <OwnRateSheet budget={budget} fromCurrency={changing} onClose={() => setChanging(undefined)} />
      ) : null}
    </>
  );
}
