import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

const useIsRaised = create<boolean>(() => false);
let lowering: ReturnType<typeof setTimeout> | undefined;

/** Keeps the second tap of a double tap off whatever the first has just brought under the finger. */
export function ignoreSecondTap(): void {
  clearTimeout(lowering);
  lowering = setTimeout(() => useIsRaised.setState(false), DOUBLE_TAP_MS);
  useIsRaised.setState(true);
}

export function TapShield(): ReactNode {
  const keepsFocus = Platform.OS === 'web' && { onMouseDown: (event: Event) => event.preventDefault() };
  return (
    useIsRaised() && (
      <View {...keepsFocus} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
    )
  );
}
