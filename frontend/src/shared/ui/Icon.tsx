import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../theme';
import { toneColor, type Tone } from './Text';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  /** Without one, the icon is decoration and screen readers pass over it. */
  label?: string;
}

export function Icon({ name, size = 22, tone = 'muted', color, label }: IconProps): ReactElement {
  const colors = useColors();
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <MaterialCommunityIcons name={name} size={size} color={color ?? toneColor(colors, tone)} {...access} />
  );
}

/** An icon on a tinted tile, for the start of a row. */
export function IconTile({ name, size = 40 }: { name: IconName; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.secondaryContainer }]}>
      <Icon name={name} size={Math.round(size * 0.55)} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
