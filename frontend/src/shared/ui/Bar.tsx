import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../theme';

/** How much of something is done or used. Without a label it only illustrates the text beside it. */
export function Bar({
  fraction,
  label,
  color,
}: {
  fraction: number;
  label?: string;
  color?: string;
}): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.max(0, Math.min(1, fraction || 0)) * 100);
  const access = label
    ? ({ role: 'progressbar', 'aria-label': label, 'aria-valuenow': percent } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access} style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.full, overflow: 'hidden' } });
