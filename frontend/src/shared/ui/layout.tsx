import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FlexAlignType, ViewProps, ViewStyle } from 'react-native';
import { COLUMN_WIDTH, space, type Space } from '../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  padX?: Space;
  padY?: Space;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave, and shrinks rather than push them out. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  pad,
  padX = pad,
  padY = pad,
  align,
  justify,
  grow,
  wrap,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    paddingHorizontal: padX && space[padX],
    paddingVertical: padY && space[padY],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && layoutStyles.grow, wrap && layoutStyles.wrap, style]} />;
}

export function Line({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column {...props} align={align} style={[layoutStyles.line, style]} />;
}

const ROOMY_FROM = 360;

/** False on the smallest phones, and with large text. */
export function useIsRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= ROOMY_FROM;
}

export const layoutStyles = StyleSheet.create({
  line: { flexDirection: 'row' },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  /** Fills a phone, and sits in the middle of a wide screen. */
  centred: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
