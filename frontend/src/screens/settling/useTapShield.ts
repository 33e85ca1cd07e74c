import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 350;

export interface TapShield {
  /** For the view around what must not be tapped by accident. */
  style: ViewStyle | undefined;
  raise(): void;
}

/**
 * Keeps the second tap of a double tap off what the first one has uncovered. It is up for a moment as the screen
 * opens, and again after each `raise`.
 */
export function useTapShield(): TapShield {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = raised ? setTimeout(setRaised, DOUBLE_TAP_MS, false) : undefined;
    return () => clearTimeout(timer);
  }, [raised]);
  return { style: raised ? styles.raised : undefined, raise: () => setRaised(true) };
}

const styles = StyleSheet.create({ raised: { pointerEvents: 'box-only' } });
