import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { Card, Column, Text, toneOfAmount } from '../../shared/ui';
import { standingOf } from '../settling/wording';
import { netsByCurrency } from './overall';

export function OverallPosition({ groups }: { groups: readonly Group[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nets = netsByCurrency(groups);
  const sentences = [1, -1].flatMap((sign) => {
    const amounts = nets
      .filter(({ amountMinor }) => Math.sign(amountMinor) === sign)
      .map(({ amountMinor, currency }) => format.money(Math.abs(amountMinor), currency));
    if (amounts.length === 0) return [];
    return { sign, text: t(`settling.position.${standingOf(sign)}`, { amount: format.list(amounts) }) };
  });
  const settled = groups.every(({ me }) => me.balanceMinor === 0);

  return (
    <Card padded>
      <Column gap="xs">
        <Text tone="muted">{t('groups.overall')}</Text>
        {sentences.map(({ sign, text }) => (
          <Text key={sign} variant="titleLarge" figures tone={toneOfAmount(sign)}>
            {text}
          </Text>
        ))}
        {sentences.length === 0 && (
          <Text variant="titleLarge">{t(settled ? 'settling.position.settled' : 'groups.even')}</Text>
        )}
      </Column>
    </Card>
  );
}
