import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../features/budget/budgets';
import { refileShare } from '../../../features/budget/categoryWrites';
import type { Entry } from '../../../features/budget/entries';
import { budgetName, payerName } from '../../../features/budget/names';
import { useGroup } from '../../../features/groups/queries';
import { useFormat } from '../../../shared/i18n/format';
import { Screen } from '../../../shared/navigation/Screen';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { useSession } from '../../../shared/session/session';
import { Button, Card, ChoiceRow, Column, ListRow, Money, Notice, Text, useAction } from '../../../shared/ui';
import { ShareRouteRow } from '../../households/ShareRouteRow';
import { categoryChoices } from '../choices';
import { MissingRates } from '../MissingRates';

/** A share follows its expense, so only its category can be changed here. */
export function ShareDetails({
  budget,
  entry,
  share,
}: {
  budget: Budget;
  entry: Entry;
  share: NonNullable<Entry['share']>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store, userId } = useSession();
  const { groupId, groupName, expenseId } = share;
  const { amountMinor, currency, valueMinor, rate } = entry;
  const group = useGroup(groupId).data;
  const isMine = entry.createdBy === userId;
  const refile = useAction((categoryId: string) =>
    store.edit((edit) => refileShare(edit, entry, categoryId)),
  );
  const ownRate = currency !== budget.currency && budget.rates[currency];
  const rateLine = rate
    ? format.rate(rate, currency, entry.convertedCurrency)
    : ownRate && format.rate(ownRate, currency, budget.currency);

  return (
    <Screen
      title={t('budget.share.title')}
      subtitle={budgetName(budget)}
      footer={
        group && (
          <Button
            label={t('budget.share.open')}
            onPress={() => navigator.navigate('Expense', { groupId, expenseId })}
          />
        )
      }
    >
      <Column gap="xs" padY="md" align="center">
        <Text variant="titleLarge" align="center">
          {entry.description}
        </Text>
        <Money
          signed
          variant="headlineLarge"
          tone="plain"
          amountMinor={valueMinor ?? amountMinor}
          currency={valueMinor === null ? currency : budget.currency}
        />
        {rateLine ? (
          <Text tone="muted" align="center">
            {format.money(Math.abs(amountMinor), currency)} ·{' '}
            {entry.rateKind === 'estimated' ? t('budget.rates.estimated', { rate: rateLine }) : rateLine}
          </Text>
        ) : null}
      </Column>
      {entry.isUnsent && <Notice icon="timer-sand" text={t('budget.share.unsent')} />}
      <MissingRates budget={budget} currencies={valueMinor === null ? [entry.convertedCurrency] : []} />
      <Card>
        <ChoiceRow
          title={t('common.category')}
          choices={categoryChoices(budget, 'spend')}
          value={entry.category?.id}
          onChange={refile.run}
        />
        <ListRow icon="calendar-outline" title={t('common.date')} value={format.relativeDay(entry.date)} />
        <ListRow icon="account-group-outline" title={t('budget.csv.group')} value={groupName} />
        {budget.household && (
          <ListRow
            icon="account-outline"
            title={t('budget.share.whose')}
            value={payerName(budget, entry.payerId)}
          />
        )}
      </Card>
      <Text tone="muted">{t(isMine && group === null ? 'budget.share.fixed' : 'budget.share.follows')}</Text>
      {isMine && group && (
        <Card>
          <ShareRouteRow group={group} onSaved={navigator.goBack} />
        </Card>
      )}
    </Screen>
  );
}
