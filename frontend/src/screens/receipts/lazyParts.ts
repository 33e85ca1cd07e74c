import { lazy } from '../../shared/ui';

// Three screens show receipts. One import for all keeps the pickers and image tools out of the first screen's code.
const parts = (): Promise<typeof import('./parts')> => import('./parts');

export const ReceiptPanel = lazy(async () => ({ default: (await parts()).ReceiptPanel }));
export const UnsentList = lazy(async () => ({ default: (await parts()).UnsentList }));
