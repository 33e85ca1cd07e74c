import type { SampleGroups } from './groups';

export async function addBudgets(_sample: SampleGroups): Promise<void> {}
