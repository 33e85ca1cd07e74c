import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useColors } from '../theme';

export type TappableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped. It darkens under a finger or a pointer. */
export function Tappable({ style, ...props }: TappableProps): ReactElement {
  const { surfaceVariant } = useColors();
  // In a browser, Space presses a button by itself, but not a checkbox, radio, switch or tab.
  const keys = props.role &&
    props.role !== 'button' &&
    Platform.OS === 'web' && {
      onKeyDown(event: GestureResponderEvent & { key: string }) {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        props.onPress?.(event);
      },
    };
  return (
    <Pressable
      role="button"
      {...props}
      {...keys}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        hovered && { backgroundColor: surfaceVariant },
        style,
        pressed && { backgroundColor: surfaceVariant },
        props.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
