import { useDeferredValue, useEffect, useId, useState } from 'react';
import { create } from 'zustand';
import { useFeedback } from './feedback';
import type { SheetStacking } from './useSheetStacking';

const useOpenSheets = create<string[]>(() => []);

/**
 * Hides a covered sheet from screen readers. A sheet pulls the focus back until a render after another has shown,
 * so one that is opened from it waits that long with its content, where a field may ask for the focus.
 */
export function useSheetStacking(): SheetStacking {
  const id = useId();
  const [hasTurn, setHasTurn] = useState(() => useOpenSheets.getState().length === 0);
  const isBelowSheet = useOpenSheets((ids) => ids.slice(0, -1).includes(id));
  const isBelowQuestion = useFeedback(({ question }) => question !== null);
  useEffect(() => {
    useOpenSheets.setState((ids) => [...ids, id], true);
    return () => useOpenSheets.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return {
    modalProps: { 'aria-hidden': isBelowSheet || isBelowQuestion, onShow: () => setHasTurn(true) },
    isReady: useDeferredValue(hasTurn),
  };
}
