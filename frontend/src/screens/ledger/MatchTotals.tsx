import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import type { LedgerFilter } from '../../features/ledger/entries';
import { useMatchTotals } from '../../features/ledger/queries';
import { useFormat } from '../../shared/i18n/format';
import { Card, Column, layoutStyles, Line, Money, Text } from '../../shared/ui';
import { countText, shortNameOf } from './wording';

/** How many entries match and what they come to, with the part of any person that the filter names. */
export function MatchTotals({ group, filter }: { group: Group; filter: LedgerFilter }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = useMatchTotals(group.id, filter).data ?? [];
  if (totals.length === 0) return null;

  const sum = (label: string, amountMinor: number, quiet?: boolean): ReactElement => {
    const look = quiet
      ? ({ variant: 'bodySmall', tone: 'muted' } as const)
      : ({ variant: 'titleSmall' } as const);
    return (
      <Line gap="sm">
        <Text {...look} style={layoutStyles.grow}>
          {label}
        </Text>
        <Money {...look} amountMinor={amountMinor} currency={group.currency} />
      </Line>
    );
  };
  const part = (role: 'paidBy' | 'paidFor', amountMinor: number, totalMinor: number): ReactNode => {
    const memberId = filter[role];
    if (!memberId || amountMinor === totalMinor) return null;
    const who = memberId === group.me.id ? 'me' : 'someone';
    return sum(t(`ledger.ofThat.${role}.${who}`, { name: shortNameOf(group, memberId) }), amountMinor, true);
  };

  return (
    <Card>
      <Column role="status" aria-label={t('ledger.matches')} aria-live="polite" padX="md" padY="sm" gap="xs">
        {totals.map(({ kind, count, totalMinor, paidMinor, shareMinor }) => (
          <Fragment key={kind}>
            {sum(countText(kind, count, format), totalMinor)}
            {part('paidBy', paidMinor, totalMinor)}
            {part('paidFor', shareMinor, totalMinor)}
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}
