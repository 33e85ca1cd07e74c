import type { ReactNode } from 'react';

export function RefusedReceipts(): ReactNode {
  return null;
}
