import type { Deriver } from '../../shared/store/store';

export const receiptDerivers: readonly Deriver[] = [];
