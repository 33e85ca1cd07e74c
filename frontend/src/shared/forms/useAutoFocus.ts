import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';

const WINDOW_READY_MS = 150;

/**
 * Gives the value for an input's `autoFocus`. Android shows no keyboard for a field that takes the focus before
 * its sheet's window has it, so there the focus comes a moment later.
 */
export function useAutoFocus(input: RefObject<{ focus(): void } | null>, wanted = false): boolean {
  const delayed = wanted && Platform.OS === 'android';
  useEffect(() => {
    const timer = delayed ? setTimeout(() => input.current?.focus(), WINDOW_READY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [delayed, input]);
  return wanted && !delayed;
}
