/** Splits changes, in order, into the runs that apply together or not at all. */
export function toBatches<C extends { batchId: string }>(changes: readonly C[]): C[][] {
  const batches: C[][] = [];
  for (const change of changes) {
    const last = batches.at(-1);
    if (last?.[0]?.batchId === change.batchId) last.push(change);
    else batches.push([change]);
  }
  return batches;
}
