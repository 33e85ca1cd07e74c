import type { ReactNode } from 'react';
import { useUnsentReceipts } from '../../features/receipts/receipts';
import { isRefused } from '../../features/receipts/unsent';
import { UnsentList } from './UnsentList';

export function RefusedReceipts(): ReactNode {
  const stuck = useUnsentReceipts().data?.filter((unsent) => isRefused(unsent) || unsent.error) ?? [];
  return stuck.length > 0 && <UnsentList uploads={stuck} />;
}
