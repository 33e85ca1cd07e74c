import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, useColors } from '../theme';
import GLYPHS from '../theme/icons.json';
import { toneColor, type Tone } from './Text';

/** To use another Material Community icon, add its name to `icons.json` and run `npm run icons`. */
export type IconName = keyof typeof GLYPHS;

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
    <Text
      {...access}
      allowFontScaling={false}
      style={[
        styles.glyph,
        { fontSize: size, lineHeight: size, width: size, color: color ?? toneColor(colors, tone) },
      ]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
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
  glyph: { fontFamily: 'Icons', userSelect: 'none', flexShrink: 0 },
  tile: { borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
