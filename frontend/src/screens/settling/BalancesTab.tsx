import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import { usePlan } from '../../features/settling/queries';
import { radius, space, useColors } from '../../shared/theme';
import {
  Avatar,
  Card,
  Column,
  layoutStyles,
  Line,
  Money,
  Scroller,
  Section,
  Tag,
  Tappable,
  Text,
  toneColor,
  toneOfAmount,
} from '../../shared/ui';
import { BalanceSheet } from './BalanceSheet';
import { DuplicateNotices } from './DuplicateNotices';
import { TransferList } from './TransferList';

/** Grows from the middle: to the right for money to get back, to the left for money owed. */
function DivergingBar({ fraction }: { fraction: number }): ReactElement {
  const colors = useColors();
  const side = fraction > 0 ? styles.rightOfZero : styles.leftOfZero;
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[
          styles.fill,
          side,
          {
            width: `${Math.abs(fraction) * 50}%`,
            backgroundColor: toneColor(colors, toneOfAmount(fraction)),
          },
        ]}
      />
      <View style={[styles.zero, { backgroundColor: colors.outline }]} />
    </View>
  );
}

export function BalancesTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan(group.id).data ?? [];
  const [explainedId, setExplainedId] = useState<string>();
  const shown = group.members.filter((member) => member.active || member.balanceMinor !== 0);
  const explained = group.members.find((member) => member.id === explainedId);
  const largest = Math.max(1, ...shown.map((member) => Math.abs(member.balanceMinor)));

  return (
    <Scroller clearOfFab>
      <DuplicateNotices group={group} />
      <Column gap="sm">
        <Card>
          {shown.map((member) => (
            <Tappable key={member.id} onPress={() => setExplainedId(member.id)} style={styles.row}>
              <Avatar person={member} />
              <Column grow gap="xs">
                <Line gap="sm" wrap justify="flex-end">
                  <Line gap="sm" style={member.active ? styles.name : styles.taggedName}>
                    <Text variant="bodyLarge" numberOfLines={1} style={layoutStyles.shrink}>
                      {nameOf(group, member.id)}
                    </Text>
                    {!member.active && <Tag label={t('settling.movedOut')} />}
                  </Line>
                  <Money signed amountMinor={member.balanceMinor} currency={group.currency} />
                </Line>
                <DivergingBar fraction={member.balanceMinor / largest} />
              </Column>
            </Tappable>
          ))}
        </Card>
        <Text variant="bodySmall" tone="muted" align="center">
          {t('settling.tapToExplain')}
        </Text>
      </Column>
      {plan.length > 0 && (
        <Section title={t('settling.planTitle', { count: plan.length })}>
          <TransferList verb="pays" group={group} transfers={plan} />
        </Section>
      )}
      {explained && (
        <BalanceSheet group={group} member={explained} onClose={() => setExplainedId(undefined)} />
      )}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // A long name is cut short, and only a large amount moves to a line of its own.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
  taggedName: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
  track: { height: 8, borderRadius: radius.full },
  fill: { position: 'absolute', top: 0, bottom: 0 },
  rightOfZero: { left: '50%', borderTopRightRadius: radius.full, borderBottomRightRadius: radius.full },
  leftOfZero: { right: '50%', borderTopLeftRadius: radius.full, borderBottomLeftRadius: radius.full },
  zero: { position: 'absolute', left: '50%', top: -2, bottom: -2, width: 1 },
});
