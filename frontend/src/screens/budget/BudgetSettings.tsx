import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../features/account/profile';
import type { Budget } from '../../features/budget/budgets';
import { changeCurrency, setMonthStartDay } from '../../features/budget/settings';
import { CurrencyRow } from '../../shared/forms';
import { useSession } from '../../shared/session/session';
import { Card, useAction } from '../../shared/ui';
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
  const [wanted, setWanted] = useState<string>();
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
          onChange={(currency) => setWanted(currency === budget.currency ? undefined : currency)}
        />
      </Card>
      {wanted ? (
        <RateSheet
          title={t('budget.settings.convertTitle', { currency: wanted })}
          text={t('budget.settings.convertText')}
          submitLabel={t('budget.settings.convert')}
          from={budget.currency}
          to={wanted}
          onSave={(rate) => store.edit((edit) => changeCurrency(edit, budget.id, wanted, rate))}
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
