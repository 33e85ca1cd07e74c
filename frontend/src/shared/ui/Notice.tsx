import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useColors } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Line } from './layout';
import { Text } from './Text';

const KINDS = {
  info: { icon: 'information-outline', ground: 'secondaryContainer', ink: 'onSecondaryContainer' },
  good: { icon: 'check-circle-outline', ground: 'positiveContainer', ink: 'onPositiveContainer' },
  error: { icon: 'alert-circle-outline', ground: 'errorContainer', ink: 'onErrorContainer' },
} as const;

interface NoticeProps {
  text: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  actions?: readonly Action[];
}

/** A message that stays in the page. */
export function Notice({ text, kind = 'info', icon, actions = [] }: NoticeProps): ReactElement {
  const colors = useColors();
  const look = KINDS[kind];
  const color = colors[look.ink];
  return (
    <Line wrap justify="flex-end" style={[styles.notice, { backgroundColor: colors[look.ground] }]}>
      <Line gap="md" pad="md" style={styles.message}>
        <Icon name={icon ?? look.icon} size={20} color={color} />
        <Text role={kind === 'error' ? 'alert' : undefined} style={[styles.text, { color }]}>
          {text}
        </Text>
      </Line>
      <Line wrap justify="flex-end" style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} kind="text" {...action} />
        ))}
      </Line>
    </Line>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  text: { flex: 1 },
  actions: { flexShrink: 1 },
});
