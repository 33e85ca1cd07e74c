import { lengthOf, summarize } from '@fairpenny/core/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { memberOf, nameOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import { useBiggestExpenses } from '../../features/trips/queries';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useColors } from '../../shared/theme';
import {
  Avatar,
  Bar,
  Card,
  Column,
  layoutStyles,
  Line,
  Loaded,
  Money,
  Notice,
  Section,
  seriesColor,
  Tappable,
  Text,
} from '../../shared/ui';
import { Detail, EntryFrame } from '../ledger/EntryFrame';
import { paidText } from '../ledger/wording';

export function TripSummary({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const navigator = useNavigator();
  const biggest = useBiggestExpenses(group.id);
  const { id: groupId, currency, startDate, endDate } = group;
  const { totalMinor, perDayMinor, shares } = summarize(
    group,
    group.members.map((member) => member.totals),
  );
  const largestShare = Math.max(1, shares[0]?.shareMinor ?? 0);

  const figure = (
    label: string,
    amountMinor: number,
    variant: 'headlineLarge' | 'titleLarge',
  ): ReactElement => (
    <Column
      accessible
      role="group"
      aria-label={`${label} ${format.money(amountMinor, currency)}`}
      style={styles.figure}
    >
      <Text variant="bodySmall" tone="muted">
        {label}
      </Text>
      <Money variant={variant} amountMinor={amountMinor} currency={currency} />
    </Column>
  );

  return (
    <>
      <Card>
        <Column pad="lg">
          {figure(t('trips.total'), totalMinor, 'headlineLarge')}
          {startDate && endDate ? (
            <Text tone="muted">{`${format.dayRange(startDate, endDate)} · ${t('trips.days', { count: lengthOf(group) })}`}</Text>
          ) : null}
        </Column>
        <Line wrap gap="md" padX="lg" padY="md">
          {perDayMinor !== undefined && figure(t('trips.perDay'), perDayMinor, 'titleLarge')}
          {figure(t('trips.myShare'), group.me.totals.shareMinor, 'titleLarge')}
        </Line>
      </Card>
      {shares.length > 0 && (
        <Section title={t('trips.perPerson')}>
          <Card>
            {shares.map(({ memberId, shareMinor }) => (
              <Tappable
                key={memberId}
                onPress={() =>
                  navigator.navigate('ExpenseSearch', { groupId, paidFor: memberId, kind: 'expense' })
                }
              >
                <Line gap="md" padX="lg" padY="sm">
                  <Avatar person={memberOf(group, memberId)} />
                  <Column grow gap="xs" padY="xs">
                    <Line gap="sm">
                      <Text variant="bodyLarge" numberOfLines={1} style={layoutStyles.grow}>
                        {nameOf(group, memberId)}
                      </Text>
                      <Money amountMinor={shareMinor} currency={currency} />
                    </Line>
                    <Bar
                      fraction={shareMinor / largestShare}
                      color={seriesColor(colors, memberOf(group, memberId).position)}
                    />
                  </Column>
                </Line>
              </Tappable>
            ))}
          </Card>
        </Section>
      )}
      <Loaded read={biggest}>
        {(expenses) =>
          expenses.length === 0 ? (
            <Notice text={t('trips.noExpenses')} />
          ) : (
            <Section title={t('trips.biggest')}>
              <Card>
                {expenses.map((expense) => (
                  <EntryFrame
                    key={expense.id}
                    entry={expense}
                    title={expense.description}
                    right={<Money amountMinor={expense.groupAmountMinor} currency={currency} />}
                  >
                    <Detail text={paidText(group, expense, format)} />
                  </EntryFrame>
                ))}
              </Card>
            </Section>
          )
        }
      </Loaded>
      <Text variant="bodySmall" tone="muted" align="center">
        {t('trips.footnote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '45%' } });
