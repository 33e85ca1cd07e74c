import { FIRST_DAY, type PlannedItem } from '@fairpenny/core/budgeting';
import { plusDays, today, type Day } from '@fairpenny/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { budgetName, payerName } from '../../../features/budget/names';
import type { Series } from '../../../features/budget/repeating';
import { setSkipped, stopSeries } from '../../../features/budget/repeatingWrites';
import { useOneSeries } from '../../../features/budget/views';
import { useFormat } from '../../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { useSession } from '../../../shared/session/session';
import {
  Button,
  Card,
  Column,
  IconButton,
  Line,
  ListRow,
  MenuSheet,
  Money,
  notifyWithUndo,
  Section,
  useAction,
} from '../../../shared/ui';

function OccurrenceRow({ item }: { item: PlannedItem }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store } = useSession();
  const {
    state,
    transactionId,
    rule: { scopeId: budgetId, seriesId },
  } = item;
  const day = useFormat().day(item.date);
  const skipped = state === 'skipped';
  const toggle = useAction(() => store.edit((edit) => setSkipped(edit, item, !skipped)));
  const changed = item.changed ? t('budget.repeating.states.changed') : undefined;
  return (
    <Line>
      <Column grow>
        <ListRow
          title={day}
          subtitle={state === 'due' ? changed : t(`budget.repeating.states.${state}`)}
          right={
            skipped ? null : (
              <Money
                signed
                tone={state === 'due' ? 'plain' : 'muted'}
                amountMinor={item.amountMinor}
                currency={item.currency}
              />
            )
          }
          onPress={() =>
            transactionId
              ? navigator.push('Transaction', { budgetId, transactionId })
              : navigator.navigate('Occurrence', { budgetId, seriesId, occurrenceId: item.id })
          }
        />
      </Column>
      {!transactionId && (
        <Button
          kind="text"
          label={t(skipped ? 'common.restore' : 'budget.repeating.skip')}
          fullLabel={`${t(skipped ? 'common.restore' : 'budget.repeating.skip')}: ${day}`}
          onPress={toggle.run}
        />
      )}
    </Line>
  );
}

function SeriesDetails({
  budget,
  series: { id: seriesId, rule, next, upcoming, endDate, lastCharge },
}: {
  budget: Budget;
  series: Series;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const [ending, setEnding] = useState(false);
  const stop = useAction(async (fromDay: Day, message: string) => {
    const undo = await store.edit((edit) => stopSeries(edit, rule, fromDay));
    navigator.goBack();
    notifyWithUndo(message, () => store.edit(undo));
  });
  const last = lastCharge ?? rule;
  const ways = [
    ['stop', 'stop-circle-outline', plusDays(today(), 1)],
    ['delete', 'trash-can-outline', FIRST_DAY],
  ] as const;

  return (
    <Screen
      title={rule.description}
      subtitle={budgetName(budget)}
      actions={
        <>
          {next && (
            <IconButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() =>
                navigator.navigate('Occurrence', { budgetId: budget.id, seriesId, occurrenceId: next.id })
              }
            />
          )}
          <IconButton
            icon="trash-can-outline"
            label={t('budget.repeating.end')}
            onPress={() => setEnding(true)}
          />
        </>
      }
    >
      <Card>
        <ListRow
          icon="repeat"
          title={t(`common.frequencies.${rule.frequency}`)}
          value={format.signedMoney(rule.amountMinor, rule.currency)}
        />
        {budget.household && (
          <ListRow
            icon="account-outline"
            title={t(rule.amountMinor > 0 ? 'budget.receivedBy' : 'budget.paidBy')}
            value={payerName(budget, rule.payerId)}
          />
        )}
        {rule.isSubscription && (
          <ListRow
            icon="trending-up"
            title={t('budget.repeating.lastPrice')}
            value={format.money(Math.abs(last.amountMinor), last.currency)}
          />
        )}
        {endDate ? (
          <ListRow
            icon="calendar-end-outline"
            title={t('budget.repeating.until')}
            value={format.day(endDate)}
          />
        ) : null}
      </Card>
      {upcoming.length > 0 && (
        <Section title={t('budget.repeating.tapToChange')}>
          <Card>
            {upcoming.map((item) => (
              <OccurrenceRow key={item.id} item={item} />
            ))}
          </Card>
        </Section>
      )}
      {ending && (
        <MenuSheet
          title={rule.description}
          onClose={() => setEnding(false)}
          items={ways.map(([way, icon, fromDay]) => ({
            icon,
            label: t(`budget.repeating.${way}`),
            detail: t(`budget.repeating.${way}Detail`),
            danger: way === 'delete',
            onPress: () => stop.run(fromDay, t(`budget.repeating.${way}Done`)),
          }))}
        />
      )}
    </Screen>
  );
}

export function SeriesScreen({ budgetId, seriesId }: { budgetId: string; seriesId: string }): ReactElement {
  return (
    <LoadedScreen read={useOneSeries(budgetId, seriesId)}>
      {(view) => <SeriesDetails {...view} />}
    </LoadedScreen>
  );
}
