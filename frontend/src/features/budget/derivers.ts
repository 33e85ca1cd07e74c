import type { Deriver } from '../../shared/store/store';

export const budgetDerivers: readonly Deriver[] = [];
