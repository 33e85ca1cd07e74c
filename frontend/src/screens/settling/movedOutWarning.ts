import { balanceOf, type MemberTotals } from '@fairpenny/core/settling';
import { t } from 'i18next';
import type { Group } from '../../features/groups/queries';
import { currentFormat } from '../../shared/i18n/format';
import { confirm } from '../../shared/ui';

function balanceIn(totals: readonly MemberTotals[], memberId: string): number {
  const own = totals.find((member) => member.memberId === memberId);
  return own ? balanceOf(own) : 0;
}

/** Asks first if an edit moves the balance of someone who has moved out. Takes `totalsOf` the entry before and after. */
export async function confirmForMovedOut(
  group: Group,
  before: readonly MemberTotals[],
  after: readonly MemberTotals[],
): Promise<boolean> {
  const affected = group.members.filter(
    ({ active, id }) => !active && balanceIn(before, id) !== balanceIn(after, id),
  );
  if (affected.length === 0) return true;
  const names = currentFormat().list(affected.map((member) => member.name));
  return confirm({
    title: t('settling.movedOutTitle', { names, count: affected.length }),
    text: t('settling.movedOutText'),
    confirmLabel: t('settling.changeAnyway'),
  });
}
