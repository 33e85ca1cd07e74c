import type { Deriver } from '../../shared/store/store';

export const expenseDerivers: readonly Deriver[] = [];
