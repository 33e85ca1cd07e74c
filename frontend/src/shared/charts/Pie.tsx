import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useFormat } from '../i18n/format';
import { useColors } from '../theme';
import { Text } from '../ui';
import type { PieChartProps } from './parts';
import { middleOf, partToward, slicesOf } from './slices';

const RADIUS = 100;
const HOLE = 58;
const LABEL = { width: 40, height: 14 };
/** A thinner slice has no room for its percentage. */
const LABELLED_FROM = 0.06;

export function Pie({ label, parts, children }: PieChartProps): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const slices = slicesOf(parts);

  // The library's own hit test misses once a web page has scrolled.
  function press({ nativeEvent }: GestureResponderEvent): void {
    const [x, y] = [nativeEvent.locationX - RADIUS, nativeEvent.locationY - RADIUS];
    const distance = Math.hypot(x, y);
    if (distance >= HOLE && distance <= RADIUS) partToward(slices, x, y)?.onPress?.();
  }

  return (
    <View role="group" aria-label={label} style={styles.frame}>
      <PieChart
        data={
          slices.length > 0
            ? slices.map(({ part: { value, color } }) => ({ value, color }))
            : [{ value: 1, color: colors.surfaceVariant }]
        }
        donut
        radius={RADIUS}
        innerRadius={HOLE}
        innerCircleColor={colors.surface}
        innerCircleBorderWidth={0}
        strokeWidth={1.5}
        strokeColor={colors.surface}
      />
      <View style={styles.middle}>{children}</View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {slices
          .filter(({ from, to }) => to - from >= LABELLED_FROM)
          .map((slice) => {
            const { x, y } = middleOf(slice, (RADIUS + HOLE) / 2);
            const place = { left: RADIUS + x - LABEL.width / 2, top: RADIUS + y - LABEL.height / 2 };
            return (
              <Text
                key={slice.part.key}
                variant="labelSmall"
                align="center"
                allowFontScaling={false}
                style={[styles.percent, place, { color: colors.onSeries }]}
              >
                {format.number(slice.to - slice.from, { style: 'percent' })}
              </Text>
            );
          })}
      </View>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={press}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 2 * RADIUS, height: 2 * RADIUS, alignSelf: 'center' },
  middle: {
    position: 'absolute',
    top: RADIUS - HOLE,
    left: RADIUS - HOLE,
    width: 2 * HOLE,
    height: 2 * HOLE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  percent: { position: 'absolute', ...LABEL },
});
