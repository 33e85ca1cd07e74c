import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { space } from '../../shared/theme';
import { Button, Card, Line, Text, toneOfAmount } from '../../shared/ui';
import { positionText } from './wording';

export function PositionCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { balanceMinor } = group.me;
  return (
    <Card>
      <Line gap="sm" pad="sm">
        <Text variant="titleLarge" figures tone={toneOfAmount(balanceMinor)} style={styles.sentence}>
          {positionText(balanceMinor, group.currency, format)}
        </Text>
        <Button
          kind="soft"
          label={t('settling.title')}
          onPress={() => navigator.navigate('SettleUp', { groupId: group.id })}
        />
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({ sentence: { flex: 1, minWidth: 0, paddingLeft: space.sm, fontSize: 18 } });
