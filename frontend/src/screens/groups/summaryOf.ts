import { t } from 'i18next';
import type { Group } from '../../features/groups/queries';
import type { Format } from '../../shared/i18n/format';

/** A trip's dates, or else who is in the group. */
export function summaryOf({ startDate, endDate, members, me }: Group, format: Format): string {
  if (startDate && endDate) return format.dayRange(startDate, endDate);
  const others = members.filter(({ id, active }) => active && id !== me.id).map(({ name }) => name);
  return others.length === 1
    ? format.list([t('common.you'), ...others])
    : t('groups.headcount', { count: others.length });
}
