import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { radius, space, TOUCH_TARGET, useColors } from '../theme';
import { Tappable, Text } from '../ui';
import type { BarChartProps, ChartPart } from './parts';

const STEPS = 12;
const STEP_HEIGHT = 10;
const WIDEST_BAR = 44;
const DIGIT_WIDTH = 6;
const LETTER_WIDTH = 7;
const WIDEST_LABEL = 60;
/** The library draws this far below the top of its frame. */
const HEADROOM = 10;

const captionWidth = ({ label, valueText }: ChartPart): number =>
  Math.max(valueText.length * DIGIT_WIDTH, Math.min(label.length * LETTER_WIDTH, WIDEST_LABEL));

/** Where not all bars fit, the edge cuts one in half, which shows that there are more. */
function slotWidthIn(width: number, count: number, narrowest: number): number {
  const inView = count * narrowest <= width ? count : Math.floor(width / narrowest - 0.5) + 0.5;
  return Math.max(narrowest, width / Math.max(1, inView));
}

function Slot({ part, width, top }: { part: ChartPart; width: number; top: number }): ReactElement {
  const style = [styles.slot, { width, paddingTop: top }];
  const caption = (
    <>
      <Text variant="bodySmall" tone="muted" align="center" numberOfLines={1}>
        {part.label}
      </Text>
      <Text variant="labelSmall" align="center" figures>
        {part.valueText}
      </Text>
    </>
  );
  if (!part.onPress) return <View style={style}>{caption}</View>;
  return (
    <Tappable onPress={() => part.onPress?.()} style={style}>
      {caption}
    </Tappable>
  );
}

/** The library draws the bars. Labels and taps are ours, so that even the smallest bar is a full target. */
export function Bars({ label, parts }: BarChartProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const labelWidth = Math.max(0, ...parts.map(captionWidth)) * fontScale + space.sm;
  const slotWidth = Math.floor(slotWidthIn(width, parts.length, Math.max(labelWidth, TOUCH_TARGET)));
  const barWidth = Math.min(WIDEST_BAR, Math.round(slotWidth * 0.6));

  const highest = Math.max(0, ...parts.map((part) => part.value));
  const lowest = Math.min(0, ...parts.map((part) => part.value));
  const perStep = (highest - lowest || 1) / STEPS;
  const above = Math.max(1, Math.ceil(highest / perStep));
  const below = Math.ceil(Math.abs(lowest) / perStep);
  const height = HEADROOM + (above + below) * STEP_HEIGHT;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      contentContainerStyle={width === 0 && styles.unmeasured}
    >
      {parts.map((part) => (
        <Slot key={part.key} part={part} width={slotWidth} top={height + space.sm} />
      ))}
      <View
        aria-hidden
        style={[styles.drawing, { height: height + 1, paddingLeft: (slotWidth - barWidth) / 2 }]}
      >
        <BarChart
          data={parts.map((part) => ({ value: part.value / perStep, frontColor: part.color }))}
          width={slotWidth * parts.length}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          maxValue={above}
          noOfSections={above}
          noOfSectionsBelowXAxis={below}
          stepValue={1}
          stepHeight={STEP_HEIGHT}
          barBorderTopLeftRadius={6}
          barBorderTopRightRadius={6}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          yAxisExtraHeight={HEADROOM}
          xAxisThickness={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
        <View
          style={[styles.axis, { top: HEADROOM + above * STEP_HEIGHT, backgroundColor: colors.outline }]}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  unmeasured: { opacity: 0 },
  slot: { paddingHorizontal: 2, paddingBottom: space.xs, borderRadius: radius.sm },
  drawing: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  axis: { position: 'absolute', left: 0, right: 0, height: 1 },
});
