import type { Deriver } from '../../shared/store/store';

export const ledgerDerivers: readonly Deriver[] = [];
