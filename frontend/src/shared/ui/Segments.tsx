import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentsProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: NoInfer<T>): void;
  /** Tabs switch what the screen shows. Otherwise the segments are a choice in a form. */
  tabs?: boolean;
}

/** Each segment is as wide as its word needs, so that four German labels fit a small phone. */
export function Segments<T extends string>({
  label,
  options,
  value,
  onChange,
  tabs,
}: SegmentsProps<T>): ReactElement {
  const colors = useColors();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[
        tabs ? styles.tabs : styles.choices,
        { borderColor: tabs ? colors.outlineVariant : colors.outline },
      ]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const access = tabs
          ? ({ role: 'tab', 'aria-selected': selected } as const)
          : ({ role: 'radio', 'aria-checked': selected } as const);
        return (
          <Tappable
            key={option.value}
            {...access}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && !tabs && { backgroundColor: colors.primaryContainer }]}
          >
            <Text
              variant={selected || tabs ? 'labelLarge' : 'bodyMedium'}
              tone={selected ? 'accent' : 'muted'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
            {selected && tabs && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1 },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
  indicator: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
