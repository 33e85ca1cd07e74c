import { t } from 'i18next';
import type { Format } from '../../shared/i18n/format';
import type { NotificationText } from '../../shared/notifications/service';
import { quoted } from '../activity/groupWordings';
import type { Alert } from './alerts';
import { budgetName, categoryName } from './names';

export function alertText(alert: Alert, format: Format): NotificationText {
  const { budget } = alert;
  const title = t(`budget.alerts.${alert.kind}Title`, { budget: budgetName(budget) });
  const transactions = `/budget/${budget.id}/transactions`;
  if (alert.kind === 'lapses') {
    const body = t('budget.alerts.lapses', {
      name: budget.members.find(({ id }) => id === alert.payerId)?.name,
      items: format.list(alert.descriptions.map(quoted)),
      count: alert.descriptions.length,
    });
    return { title, body, path: `/activity/${budget.id}` };
  }
  if (alert.kind === 'limits') {
    const body = t('budget.alerts.limits', {
      category: categoryName(alert.category),
      over: format.money(alert.spentMinor - alert.limitMinor, budget.currency),
      limit: format.money(alert.limitMinor, budget.currency),
    });
    return { title, body, path: `${transactions}?category=${alert.category.id}&month=${alert.monthKey}` };
  }
  const { id, description, amountMinor, risenFromMinor, currency } = alert.charge;
  const body = t('budget.alerts.priceRises', {
    name: description,
    from: format.money(-(risenFromMinor ?? 0), currency),
    to: format.money(-amountMinor, currency),
  });
  return { title, body, path: `${transactions}/${id}` };
}
