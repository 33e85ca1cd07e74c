import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import type { Budget } from '../../features/budget/budgets';
import { changeCurrency, setMonthStartDay } from '../../features/budget/settings';
import { CurrencyRow } from '../../shared/forms';
import { useSession } from '../../shared/session/session';
import { Card, useAction } from '../../shared/ui';
import { OwnRates } from './OwnRates';
import { RateSheet } from './RateSheet';
import { StartDayRow } from './StartDayRow';

export function BudgetSettingsCard({
  budget,
  children,
}: {
  budget: Pick<Budget, 'id' | 'currency' | 'monthStartDay'>;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const [wanted, setWanted] = useState<{ from: string; to: string }>();
  const setStartDay = useAction((day: number) =>
    store.edit((edit) => setMonthStartDay(edit, budget.id, day)),
  );
  return (
    <>
      <Card>
        {children}
        <StartDayRow value={budget.monthStartDay} onChange={setStartDay.run} />
        <CurrencyRow
          title={t('budget.settings.currency')}
          value={budget.currency}
          onChange={(currency) => setWanted({ from: budget.currency, to: currency })}
        />
      </Card>
      <OwnRates budgetId={budget.id} />
      {wanted?.from === budget.currency && wanted.to !== wanted.from ? (
        <RateSheet
          title={t('budget.settings.convertTitle', { currency: wanted.to })}
          text={t('budget.settings.convertText')}
          submitLabel={t('budget.settings.convert')}
          {...wanted}
          onSave={(rate) => store.edit((edit) => changeCurrency(edit, budget.id, wanted.to, rate))}
          onClose={() => setWanted(undefined)}
        />
      ) : null}
    </>
  );
}

export function BudgetSettings(): ReactElement {
  const { id, baseCurrency, monthStartDay } = useProfile();
  return <BudgetSettingsCard budget={{ id, currency: baseCurrency, monthStartDay }} />;
}
