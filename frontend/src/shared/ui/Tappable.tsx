import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../theme';

export type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped. It darkens under a finger or a pointer. */
export function Tappable({ style, ...props }: TappableProps): ReactElement {
  const { surfaceVariant } = useColors();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        hovered && { backgroundColor: surfaceVariant },
        style,
        pressed && { backgroundColor: surfaceVariant },
        props.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
