import { partOf } from '@fairpenny/core/splitting';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../features/expenses/categories';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { useUpcoming } from '../../features/expenses/upcoming';
import { rateText } from '../../features/rates/rateText';
import { useOpenExpenseIds } from '../../features/settling/openExpenses';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import {
  Card,
  Column,
  IconTile,
  layoutStyles,
  Line,
  ListRow,
  Money,
  Section,
  Tag,
  Text,
  toneOfAmount,
} from '../../shared/ui';
import { DeletedNotice } from './DeletedNotice';
import { ExpenseParts } from './ExpenseParts';
import { rateOrigin } from './wording';

/** From here on an amount would not fit a small phone in the largest type. */
const LONG_AMOUNT = 10 ** 8;

function Amount({ group, expense }: ExpenseInGroup): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openIds = useOpenExpenseIds(group);
  const { amountMinor, currency, groupCurrency, rateKind } = expense;
  return (
    <Column gap="xs">
      <Line wrap gap="sm">
        <Money
          variant={Math.abs(amountMinor) < LONG_AMOUNT ? 'displaySmall' : 'headlineSmall'}
          amountMinor={amountMinor}
          currency={currency}
          style={layoutStyles.shrink}
        />
        {amountMinor < 0 && <Tag label={t('expenses.refund')} />}
        {openIds && !expense.deleted && (
          <Tag label={t(openIds.has(expense.id) ? 'expenses.open' : 'expenses.repaid')} />
        )}
      </Line>
      {rateKind !== 'same' && (
        <>
          <Line wrap gap="sm">
            <Text variant="titleMedium" figures>
              = {format.money(expense.groupAmountMinor, groupCurrency)}
            </Text>
            {rateKind === 'estimated' && <Tag label={t('expenses.rate.estimated')} />}
          </Line>
          <Text variant="bodySmall" tone="muted">
            {rateText(expense.rate, currency, groupCurrency)} · {rateOrigin(expense)}
          </Text>
        </>
      )}
      {(rateKind === 'estimated' || rateKind === 'pinned') && (
        <Text variant="bodySmall" tone="muted">
          {t(`expenses.rate.about.${rateKind}`)}
        </Text>
      )}
    </Column>
  );
}

/** What the expense does to the user's own balance. */
function OwnPart({ group, expense }: ExpenseInGroup): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { paidMinor, shareMinor } = partOf(expense, group.me.id);
  const netMinor = paidMinor - shareMinor;
  const [up, down] = expense.amountMinor < 0 ? (['get', 'passOn'] as const) : (['lent', 'borrowed'] as const);
  const level = paidMinor === 0 ? 'none' : 'even';
  const moved = netMinor > 0 ? up : down;
  return (
    <Text variant="titleMedium" tone={toneOfAmount(netMinor)}>
      {t(`expenses.own.${netMinor === 0 ? level : moved}`, {
        amount: format.money(Math.abs(netMinor), expense.groupCurrency),
      })}
    </Text>
  );
}

function SeriesLink({ group, expense }: ExpenseInGroup): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const next = useUpcoming(group.id).data?.find(({ rule }) => rule.id === expense.seriesId);
  if (!next) return null;
  return (
    <Card>
      <ListRow
        icon="repeat"
        title={t(`common.frequencies.${next.rule.frequency}`)}
        subtitle={t('expenses.repeat.next', { day: format.day(next.date) })}
        onPress={() => navigator.navigate('RepeatingExpenses', { groupId: group.id })}
      />
    </Card>
  );
}

export function ExpenseSummary(subject: ExpenseInGroup): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { expense } = subject;
  const day = format.date(expense.date, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return (
    <Column gap="lg">
      {expense.deleted && <DeletedNotice {...subject} />}
      <Card padded>
        <Line gap="md">
          <IconTile name={CATEGORY_ICONS[expense.categoryId]} size={44} />
          <Column grow>
            <Text role="heading" aria-level={2} variant="titleLarge" selectable>
              {expense.description}
            </Text>
            <Text variant="bodySmall" tone="muted">
              {t(`common.categories.${expense.categoryId}`)} · {day}
            </Text>
          </Column>
        </Line>
        <Amount {...subject} />
        {!expense.deleted && <OwnPart {...subject} />}
      </Card>
      {expense.seriesId !== null && <SeriesLink {...subject} />}
      <ExpenseParts {...subject} />
      {expense.note !== '' && (
        <Section title={t('common.note')}>
          <Card padded>
            <Text variant="bodyLarge" selectable>
              {expense.note}
            </Text>
          </Card>
        </Section>
      )}
    </Column>
  );
}
