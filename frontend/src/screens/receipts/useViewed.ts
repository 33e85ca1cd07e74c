import { useState } from 'react';
import type { Receipt } from '../../features/receipts/receipts';

/** The place of the receipt on view. It stays on view while others come and go, and a neighbour succeeds it. */
export function useViewed(receipts: Receipt[]): [index: number | null, view: (index: number | null) => void] {
  const [viewed, setViewed] = useState<{ id: string; index: number } | null>(null);
  function view(index: number | null): void {
    setViewed(index !== null && receipts[index] ? { id: receipts[index].id, index } : null);
  }
  if (viewed && receipts[viewed.index]?.id !== viewed.id) {
    const index = receipts.findIndex(({ id }) => id === viewed.id);
    view(index < 0 ? Math.min(viewed.index, receipts.length - 1) : index);
  }
  return [viewed?.index ?? null, view];
}
