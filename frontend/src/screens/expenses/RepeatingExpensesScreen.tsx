import { amongActive } from '@fairpenny/core/expenses';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../features/expenses/categories';
import { useUpcoming, type Upcoming } from '../../features/expenses/upcoming';
import { memberOf } from '../../features/groups/names';
import { useGroup, type Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  Loaded,
  Notice,
  Text,
  useAction,
} from '../../shared/ui';
import { stopWithUndo } from './stopWithUndo';

type SeriesProps = Upcoming & { group: Group };

/** Says so if the next expense will not be what the rule was saved with. */
function useHindrance({ group, rule }: SeriesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (rule.groupCurrency !== group.currency)
    return <Notice kind="error" text={t('expenses.repeat.currencyChanged')} />;

  const named = [...rule.payers, ...rule.shares].map((part) => part.memberId);
  const gone = group.members.filter(({ id, active }) => !active && named.includes(id));
  const who = {
    names: format.list(gone.map(({ name }) => name)) || t('common.someone'),
    count: gone.length || 1,
  };
  if (!amongActive(rule, group.members))
    return <Notice kind="error" text={t('expenses.repeat.paused', who)} />;
  return gone.length > 0 && <Notice text={t('expenses.repeat.without', who)} />;
}

function SeriesCard(series: SeriesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const { group, rule, date } = series;
  const stop = useAction(() => stopWithUndo(store, rule));
  const hindrance = useHindrance(series);
  const payers = format.list(rule.payers.map(({ memberId }) => memberOf(group, memberId).name));
  const role = t(rule.amountMinor < 0 ? 'expenses.receivedBy' : 'expenses.paidBy');
  return (
    <Card>
      <ListRow
        left={<IconTile name={CATEGORY_ICONS[rule.categoryId]} />}
        title={rule.description}
        subtitle={
          <>
            <Text variant="titleSmall" figures>
              {t(`expenses.per.${rule.frequency}`, { amount: format.money(rule.amountMinor, rule.currency) })}
            </Text>
            <Text variant="bodySmall" tone="muted">
              {role} {payers}
            </Text>
          </>
        }
        onPress={() => navigator.navigate('EditRepeatingExpense', { groupId: group.id, seriesId: rule.id })}
      />
      {hindrance && <Column pad="sm">{hindrance}</Column>}
      <ListRow
        title={t('expenses.repeat.next', { day: format.day(date) })}
        subtitle={rule.endDate && t('expenses.repeat.until', { day: format.day(rule.endDate) })}
        right={
          <Button
            kind="text"
            label={t('expenses.repeat.stop')}
            fullLabel={t('expenses.repeat.stopNamed', { name: rule.description })}
            onPress={stop.run}
          />
        }
      />
    </Card>
  );
}

export function RepeatingExpensesScreen({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const upcoming = useUpcoming(groupId);
  const add = {
    label: t('expenses.repeat.add'),
    onPress: () => navigator.navigate('NewExpense', { groupId, repeats: 'monthly' }),
  };
  const empty = (
    <EmptyState
      scene="calendar"
      title={t('expenses.repeat.emptyTitle')}
      text={t('expenses.repeat.emptyText')}
    >
      <Button {...add} />
    </EmptyState>
  );
  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => (
        <Screen
          title={t('expenses.repeat.listTitle')}
          subtitle={group.name}
          fab={upcoming.data?.length ? add : undefined}
        >
          <Loaded read={upcoming}>
            {(all) =>
              all.length === 0
                ? empty
                : all.map((series) => <SeriesCard key={series.rule.id} group={group} {...series} />)
            }
          </Loaded>
        </Screen>
      )}
    </LoadedScreen>
  );
}
