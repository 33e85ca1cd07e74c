import { t } from 'i18next';
import type { Group } from '../../features/groups/queries';
import type { Format } from '../../shared/i18n/format';

/** A trip's dates, or else how many are in the group. */
export function summaryOf({ startDate, endDate, members, me }: Group, format: Format): string {
  if (startDate && endDate) return format.dayRange(startDate, endDate);
  return t('groups.headcount', { count: members.filter(({ id, active }) => active && id !== me.id).length });
}
