import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type Colors } from '../theme';
import { Text } from './Text';

export const seriesColor = ({ series, primary }: Colors, index: number): string =>
  series[index % series.length] ?? primary;

/** A member's position picks their colour, so that it differs from their neighbours' and matches the charts. */
export function Avatar({
  person,
  size = 36,
}: {
  person: { name: string; position: number };
  size?: number;
}): ReactElement {
  const colors = useColors();
  const [initial = ''] = person.name;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: seriesColor(colors, person.position) },
      ]}
    >
      <Text
        variant="titleLarge"
        allowFontScaling={false}
        style={{ color: colors.onSeries, fontSize: size * 0.46, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
