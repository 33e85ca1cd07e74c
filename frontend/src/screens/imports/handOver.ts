// Rows are too many, and too private, for a screen's address. They wait here until the preview takes them.
import { useEffect, useState } from 'react';
import type { Source } from '../../features/imports/source';
import type { Navigator } from '../../shared/navigation/useNavigator';

const waiting = new Map<string, Source>();

/** Does nothing if the user has moved on while the rows were being read. */
export function openPreview(navigator: Navigator, budgetId: string, source: Source): void {
  if (!navigator.isFocused()) return;
  waiting.set(budgetId, source);
  navigator.navigate('ImportPreview', { budgetId });
}

/** Undefined after a reload. */
export function useHandedSource(budgetId: string): Source | undefined {
  const [source] = useState(() => waiting.get(budgetId));
  useEffect(() => waiting.clear(), []);
  return source;
}
