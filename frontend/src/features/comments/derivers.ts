import type { Deriver } from '../../shared/store/store';

export const commentDerivers: readonly Deriver[] = [];
