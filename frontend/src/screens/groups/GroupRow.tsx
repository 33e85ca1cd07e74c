import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { space } from '../../shared/theme';
import { CaptionedMoney, CountBadge, IconTile, ListRow } from '../../shared/ui';
import { standingOf } from '../settling/wording';
import { summaryOf } from './summaryOf';
import { TYPE_ICONS } from './typeIcons';

export function GroupRow({ group, unread = 0 }: { group: Group; unread?: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { balanceMinor } = group.me;
  return (
    <ListRow
      left={
        <View style={styles.tile}>
          <IconTile name={TYPE_ICONS[group.type]} size={44} />
          <View style={styles.badge}>
            <CountBadge count={unread} />
          </View>
        </View>
      }
      title={group.name}
      subtitle={summaryOf(group, format)}
      right={
        group.deleted ? undefined : (
          <CaptionedMoney
            caption={t(`groups.standing.${standingOf(balanceMinor)}`)}
            amountMinor={balanceMinor}
            currency={group.currency}
          />
        )
      }
      onPress={() => navigator.navigate('Group', { groupId: group.id })}
    />
  );
}

const styles = StyleSheet.create({
  tile: { marginVertical: space.xs },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
});
