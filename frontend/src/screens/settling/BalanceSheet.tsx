import { negate } from '@fairpenny/core/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group, GroupMember } from '../../features/groups/queries';
import { useDirectDebts } from '../../features/settling/queries';
import { Card, ListRow, Loaded, Money, Section, Sheet, Text } from '../../shared/ui';
import { TransferList } from './TransferList';

/** Answers "Why do I owe this?": the four sums behind a balance, and the debts before simplifying. */
export function BalanceSheet({
  group,
  member,
  onClose,
}: {
  group: Group;
  member: GroupMember;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { currency } = group;
  const { paidMinor, shareMinor, sentMinor, receivedMinor } = member.totals;
  const sums = [
    ['paid', paidMinor],
    ['share', negate(shareMinor)],
    ['sent', sentMinor],
    ['received', negate(receivedMinor)],
  ] as const;

  return (
    <Sheet
      tall
      title={
        member.id === group.me.id ? t('settling.why.mine') : t('settling.why.theirs', { name: member.name })
      }
      onClose={onClose}
    >
      <Card>
        {sums.map(([name, amountMinor]) => (
          <ListRow
            key={name}
            title={t(`settling.why.${name}`)}
            right={
              <Money signed tone="plain" variant="bodyLarge" amountMinor={amountMinor} currency={currency} />
            }
          />
        ))}
        <ListRow
          title={t('settling.why.balance')}
          right={<Money signed variant="titleLarge" amountMinor={member.balanceMinor} currency={currency} />}
        />
      </Card>
      <Loaded read={useDirectDebts(group.id)}>
        {(debts) => {
          const own = debts.filter(
            (debt) => debt.fromMemberId === member.id || debt.toMemberId === member.id,
          );
          return (
            own.length > 0 && (
              <Section title={t('settling.why.direct')}>
                <TransferList verb="owes" group={group} transfers={own} />
                <Text variant="bodySmall" tone="muted">
                  {t('settling.why.directHint')}
                </Text>
              </Section>
            )
          );
        }}
      </Loaded>
    </Sheet>
  );
}
