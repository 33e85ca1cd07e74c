import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spending } from '../../features/charts/spending';
import { nameOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import { BarChart } from '../../shared/charts';
import { useFormat } from '../../shared/i18n/format';
import { useColors } from '../../shared/theme';
import { Card, Column, Section, seriesColor } from '../../shared/ui';

interface PayerChartProps {
  group: Group;
  payers: Spending['payers'];
  onPress(memberId: string): void;
}

export function PayerChart({ group, payers, onPress }: PayerChartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const parts = group.members
    .flatMap(({ id, active, position }) => {
      const value = payers.find((payer) => payer.memberId === id)?.paidMinor ?? 0;
      if (!active && value === 0) return [];
      return {
        key: id,
        label: nameOf(group, id),
        value,
        valueText: format.money(value, group.currency),
        color: seriesColor(colors, position),
        onPress: () => onPress(id),
      };
    })
    .sort((a, b) => b.value - a.value);

  return (
    <Section title={t('charts.byMember')}>
      <Card>
        <Column pad="sm">
          <BarChart label={t('charts.byMember')} parts={parts} />
        </Column>
      </Card>
    </Section>
  );
}
