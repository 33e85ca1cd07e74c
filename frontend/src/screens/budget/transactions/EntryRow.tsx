import type { Amount } from '@fairpenny/core/budgeting';
import { placeOf } from '@fairpenny/core/members';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { Budget } from '../../../features/budget/budgets';
import type { Entry } from '../../../features/budget/entries';
import { categoryIcon, categoryName, payerName } from '../../../features/budget/names';
import { useFormat } from '../../../shared/i18n/format';
import { useNavigator } from '../../../shared/navigation/useNavigator';
import { Column, Icon, IconTile, layoutStyles, Line, ListRow, Money, Text } from '../../../shared/ui';

type Valued = Amount & Pick<Entry, 'valueMinor' | 'isTransfer'> & Partial<Pick<Entry, 'rateKind'>>;

/** In the budget's currency, over the amount as it was entered where that differs. */
export function EntryAmount({ entry, currency }: { entry: Valued; currency: string }): ReactElement {
  const format = useFormat();
  const { amountMinor, valueMinor } = entry;
  const tone = amountMinor > 0 ? 'positive' : 'plain';
  const original = format.money(Math.abs(amountMinor), entry.currency);
  const converted =
    entry.rateKind === 'estimated' ? t('budget.rates.estimatedFrom', { amount: original }) : original;
  return (
    <Column align="flex-end">
      <Money
        signed
        tone={entry.isTransfer ? 'muted' : tone}
        amountMinor={valueMinor ?? amountMinor}
        currency={valueMinor === null ? entry.currency : currency}
      />
      {entry.currency !== currency && (
        <Text variant="bodySmall" tone={valueMinor === null ? 'negative' : 'muted'}>
          {valueMinor === null ? t('budget.rates.needed') : converted}
        </Text>
      )}
    </Column>
  );
}

export function authorName(budget: Budget, { createdBy }: Entry): string {
  const author = placeOf(createdBy, budget.members);
  return author ? payerName(budget, author.id) : t(createdBy ? 'common.someone' : 'common.appName');
}

/** Who paid, and who entered it where that is somebody else. */
function peopleOf(budget: Budget, { payerId, createdBy }: Entry): string[] {
  if (!budget.household) return [];
  const author = placeOf(createdBy, budget.members);
  const context = author?.id === budget.myMemberId ? 'me' : undefined;
  return [
    payerName(budget, payerId),
    ...(author && author.id !== payerId ? [t('budget.enteredByName', { name: author.name, context })] : []),
  ];
}

const whoseShare = (budget: Budget, { payerId }: Entry): string =>
  payerId === budget.myMemberId
    ? t('budget.share.mine')
    : t('budget.share.theirs', { name: payerName(budget, payerId) });

export function EntryRow({
  budget,
  entry,
  dated,
}: {
  budget: Budget;
  entry: Entry;
  dated?: boolean;
}): ReactElement {
  const format = useFormat();
  const navigator = useNavigator();
  const { description, share, isTransfer } = entry;
  const filedAs = isTransfer ? t('budget.kinds.transfer') : categoryName(entry.category);
  const details = [
    dated && format.relativeDay(entry.date),
    ...(share
      ? [whoseShare(budget, entry), share.groupName]
      : [description && filedAs, ...peopleOf(budget, entry)]),
  ];
  return (
    <ListRow
      left={<IconTile name={isTransfer ? 'swap-horizontal' : categoryIcon(entry.category)} />}
      title={description || filedAs}
      subtitle={
        <Line gap="xs">
          {entry.seriesId ? <Icon name="repeat" size={14} label={t('budget.repeating.title')} /> : null}

          <Text variant="bodySmall" tone="muted" numberOfLines={2} style={layoutStyles.shrink}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Line>
      }
      right={<EntryAmount entry={entry} currency={budget.currency} />}
      onPress={() => navigator.navigate('Transaction', { budgetId: budget.id, transactionId: entry.id })}
    />
  );
}
