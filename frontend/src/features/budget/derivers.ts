import type { Deriver } from '../../shared/store/store';
import { deriveShares } from './shares';

export const budgetDerivers: readonly Deriver[] = [deriveShares];
