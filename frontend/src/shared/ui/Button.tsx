import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { FAB, Button as PaperButton } from 'react-native-paper';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  /** One `main` button a screen. */
  kind?: keyof typeof MODES;
  danger?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** For a screen reader, where the label alone does not say what the button acts on. */
  fullLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const MODES = { main: 'contained', soft: 'contained-tonal', outline: 'outlined', text: 'text' } as const;

export function Button({
  label,
  onPress,
  icon,
  kind = 'main',
  danger,
  disabled,
  busy,
  fullLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  return (
    <PaperButton
      mode={MODES[kind]}
      icon={busy ? ({ color }) => <ActivityIndicator color={color} aria-hidden /> : icon}
      onPress={() => busy || onPress()}
      disabled={disabled}
      accessibilityLabel={fullLabel ?? label}
      theme={danger ? { colors: { primary: colors.error, onPrimary: colors.onError } } : undefined}
      style={[styles.button, style]}
      contentStyle={kind === 'main' ? styles.mainContent : styles.content}
    >
      {label}
    </PaperButton>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  disabled,
  color,
}: Required<Action> & { disabled?: boolean; color?: string }): ReactElement {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.icon}>
      <Icon name={icon} size={24} tone="plain" color={color} />
    </Tappable>
  );
}

export function FloatingButton({ label, onPress, icon = 'plus' }: Action): ReactElement {
  const colors = useColors();
  return (
    <FAB
      icon={icon}
      label={label}
      onPress={() => onPress()}
      color={colors.onPrimary}
      style={[styles.floating, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET },
  mainContent: { minHeight: 48 },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
});
