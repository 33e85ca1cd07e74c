import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups } from '../../features/groups/queries';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { CaptionedMoney, Card, ListRow, Section } from '../../shared/ui';

/** The money that someone who deletes their account would lose sight of. */
export function OpenBalances(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const unsettled = useGroups().data?.filter(({ deleted, me }) => !deleted && me.balanceMinor !== 0) ?? [];
  if (unsettled.length === 0) return null;
  return (
    <Section title={t('account.deletion.unsettled')}>
      <Card>
        {unsettled.map(({ id, name, currency, me: { balanceMinor } }) => (
          <ListRow
            key={id}
            title={name}
            right={
              <CaptionedMoney
                caption={t(balanceMinor > 0 ? 'account.deletion.youGet' : 'account.deletion.youOwe')}
                amountMinor={balanceMinor}
                currency={currency}
              />
            }
            onPress={() => navigator.navigate('SettleUp', { groupId: id })}
          />
        ))}
      </Card>
    </Section>
  );
}
