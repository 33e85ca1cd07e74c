import type { Transfer } from '@fairpenny/core/settling';
import { t } from 'i18next';
import { memberOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import type { Format } from '../../shared/i18n/format';

type Parties = Omit<Transfer, 'amountMinor'>;

const namesOf = (group: Group, parties: Parties): { from: string; to: string } => ({
  from: memberOf(group, parties.fromMemberId).name,
  to: memberOf(group, parties.toMemberId).name,
});

/** "Ben pays you", "You paid Ana" or "Ben owes Ana". */
export function transferText(verb: 'pays' | 'paid' | 'owes', group: Group, parties: Parties): string {
  const side =
    ({ [parties.fromMemberId]: 'fromMe', [parties.toMemberId]: 'toMe' } as const)[group.me.id] ?? 'others';
  return t(`settling.${verb}.${side}`, namesOf(group, parties));
}

/** The plan for people without the app, so everyone is named. */
export function planText(group: Group, plan: readonly Transfer[], format: Format): string {
  const lines = plan.map(
    (line) =>
      `${t('settling.pays.others', namesOf(group, line))}: ${format.money(line.amountMinor, group.currency)}`,
  );
  return [t('settling.planHeading', { group: group.name }), ...lines].join('\n');
}

export function standingOf(balanceMinor: number): 'getsBack' | 'owes' | 'settled' {
  if (balanceMinor === 0) return 'settled';
  return balanceMinor > 0 ? 'getsBack' : 'owes';
}

/** "You get back €240.72" */
export function positionText(balanceMinor: number, currency: string, format: Format): string {
  return t(`settling.position.${standingOf(balanceMinor)}`, {
    amount: format.money(Math.abs(balanceMinor), currency),
  });
}
