import type { SampleGroups } from './groups';

export async function addComments(_sample: SampleGroups): Promise<void> {}
