import type { SampleGroups } from './groups';

export async function addReceipts(_sample: SampleGroups): Promise<void> {}
