import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Line } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A filter or a suggestion. */
export function Chip({ label, icon, selected, onPress }: Action & { selected?: boolean }): ReactElement {
  const colors = useColors();
  const shown = selected ? 'check' : icon;
  const look = selected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Tappable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Line gap="xs" padX="md" style={[styles.chip, look]}>
        {shown && <Icon name={shown} size={16} tone="accent" />}
        <Text variant="labelMedium" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Line>
    </Tappable>
  );
}

export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** A short status word, such as "Estimated". */
export function Tag({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <Text
      variant="labelSmall"
      style={[styles.tag, { color: colors.onSecondaryContainer, backgroundColor: colors.secondaryContainer }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.full },
  chip: { minHeight: 34, borderWidth: 1, borderRadius: radius.full },
  label: { maxWidth: 200 },
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm },
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6, overflow: 'hidden' },
});
