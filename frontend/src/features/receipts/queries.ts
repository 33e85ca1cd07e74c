/** By expense id. An expense without receipts has no entry. */
export function useReceiptCounts(_groupId: string): Readonly<Record<string, number>> {
  return {};
}

/** Receipts that only this device has: those still to be uploaded, and those that no longer can be. */
export function useUnsentReceiptCounts(): { waiting: number; refused: number } {
  return { waiting: 0, refused: 0 };
}
