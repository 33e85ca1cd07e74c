import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissAlert, type Alert } from '../../../features/budget/alerts';
import { alertText } from '../../../features/budget/alertText';
import { adoptPrice } from '../../../features/budget/repeatingWrites';
import { useAlerts } from '../../../features/budget/views';
import type { Transaction } from '../../../features/budget/writes';
import { useFormat } from '../../../shared/i18n/format';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { useSession } from '../../../shared/session/session';
import { Column, Notice, notify, useAction } from '../../../shared/ui';

/** More would push the month off the screen. The next comes up as each is put away. */
const SHOWN_AT_ONCE = 2;

const ICONS = { limits: 'gauge-full', priceRises: 'trending-up', lapses: 'stop-circle-outline' } as const;

/** Also shows those of the user's other budgets, since notifications may be off. */
export function Alerts({ budgetId }: { budgetId: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const isElsewhere = ({ budget }: Alert): boolean => budget.id !== budgetId;
  // A private alert stays off a household's screen, which two people may be looking at.
  const alerts = useAlerts()
    .filter((alert) => alert.budget.household || !isElsewhere(alert))
    .sort((a, b) => Number(isElsewhere(a)) - Number(isElsewhere(b)));

  const dismiss = useAction((alert: Alert) => dismissAlert(store, alert));
  const adopt = useAction(async (alert: Alert, charge: Transaction) => {
    await store.edit((edit) => adoptPrice(edit, charge));
    await dismissAlert(store, alert);
    notify(t('budget.alerts.adopted'));
  });
  if (alerts.length === 0) return null;

  return (
    <Column gap="sm">
      {alerts.slice(0, SHOWN_AT_ONCE).map((alert) => {
        const { body } = alertText(alert, format);
        return (
          <Notice
            key={alert.budget.id + alert.id}
            icon={ICONS[alert.kind]}
            text={isElsewhere(alert) ? `${alert.budget.household?.name}: ${body}` : body}
            actions={[
              ...(alert.kind === 'priceRises'
                ? [{ label: t('budget.alerts.adopt'), onPress: () => adopt.run(alert, alert.charge) }]
                : []),
              ...(alert.kind === 'lapses'
                ? [
                    {
                      label: t('sync.review'),
                      onPress: () => navigator.navigate('ScopeActivity', { scopeId: alert.budget.id }),
                    },
                  ]
                : []),
              { label: t('budget.alerts.dismiss'), onPress: () => dismiss.run(alert) },
            ]}
          />
        );
      })}
    </Column>
  );
}
