import { shareOut } from '@fairpenny/core/splitting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { memberOf, nameOf } from '../../features/groups/names';
import { Avatar, Card, Column, ListRow, Money, Section } from '../../shared/ui';
import { splitValueText } from './wording';

interface PartRowProps extends ExpenseInGroup {
  memberId: string;
  detail?: string;
  amountMinor: number;
  groupAmountMinor: number;
}

function PartRow({
  group,
  expense,
  memberId,
  detail,
  amountMinor,
  groupAmountMinor,
}: PartRowProps): ReactElement {
  return (
    <ListRow
      left={<Avatar person={memberOf(group, memberId)} size={32} />}
      title={nameOf(group, memberId)}
      subtitle={detail}
      right={
        <Column align="flex-end">
          <Money amountMinor={groupAmountMinor} currency={expense.groupCurrency} />
          {expense.rateKind !== 'same' && (
            <Money variant="bodySmall" tone="muted" amountMinor={amountMinor} currency={expense.currency} />
          )}
        </Column>
      }
    />
  );
}

/** Who paid, and each person's share. */
export function ExpenseParts(subject: ExpenseInGroup): ReactElement {
  const { t } = useTranslation();
  const { amountMinor, payers, shares, splitMode } = subject.expense;
  const asSpent = shareOut(amountMinor, shares);

  function detailOf(value: string): string | undefined {
    if (splitMode === 'percent') return t('expenses.percent', { value: splitValueText(value) });
    return splitMode === 'shares'
      ? t('expenses.shares', { count: Number(value), value: splitValueText(value) })
      : undefined;
  }

  return (
    <>
      <Section title={t(amountMinor < 0 ? 'expenses.receivedBy' : 'expenses.paidBy')}>
        <Card>
          {payers.map((payer) => (
            <PartRow key={payer.memberId} {...subject} {...payer} />
          ))}
        </Card>
      </Section>
      <Section title={t(`expenses.split.headings.${splitMode}`)}>
        <Card>
          {shares.map((share, index) => (
            <PartRow
              key={share.memberId}
              {...subject}
              memberId={share.memberId}
              detail={detailOf(share.value)}
              amountMinor={asSpent[index]?.amountMinor ?? 0}
              groupAmountMinor={share.amountMinor}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
