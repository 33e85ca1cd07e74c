import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { space } from '../../shared/theme';
import { Button, Card, Line, Text, toneOfAmount } from '../../shared/ui';
import { positionText } from './wording';

/** The button gives way before the amount would have to break in two. */
const DIGIT_WIDTH = 11;

export function PositionCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { balanceMinor } = group.me;
  const amountWidth = format.money(balanceMinor, group.currency).length * DIGIT_WIDTH;
  return (
    <Card>
      <Line wrap justify="flex-end" gap="sm" pad="sm">
        <Text
          variant="titleLarge"
          figures
          tone={toneOfAmount(balanceMinor)}
          style={[styles.sentence, { flexBasis: amountWidth }]}
        >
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

const styles = StyleSheet.create({
  sentence: { flexGrow: 1, flexShrink: 1, paddingLeft: space.sm, fontSize: 18 },
});
