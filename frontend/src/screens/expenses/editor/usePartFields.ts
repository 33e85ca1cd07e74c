import { useState } from 'react';
import type { PartsProblem } from './readParts';
import type { ExpenseForm } from './useExpenseForm';
import type { Texts } from './values';

/** A sheet's fields, one for each person. */
export interface PartFields {
  of: 'split' | 'payers';
  texts: Texts;
  setTexts(texts: Texts): void;
  problem: PartsProblem | null;
  /** Whose field had the focus last. */
  focusedId: string | undefined;
  setFocusedId(memberId: string): void;
}

export function usePartFields({ values, reading, set }: ExpenseForm, of: PartFields['of']): PartFields {
  const [focusedId, setFocusedId] = useState<string>();
  const { paidBy, parts, splitMode } = values;
  const texts = of === 'split' ? parts[splitMode] : paidBy;
  return {
    of,
    texts: typeof texts === 'object' ? texts : {},
    setTexts: (next) => set(of === 'split' ? { parts: { ...parts, [splitMode]: next } } : { paidBy: next }),
    problem: reading[of].problem,
    focusedId,
    setFocusedId,
  };
}
