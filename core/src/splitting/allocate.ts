/**
 * Divides an amount in proportion to the weights. Each part is rounded towards zero, and the minor units
 * left over go to the first parts, one each, passing over any whose weight is zero.
 */
export function allocate(totalMinor: number, weights: readonly bigint[]): number[] {
  const total = BigInt(totalMinor);
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0n);
  const parts = weights.map((weight) => (total * weight) / weightSum);
  const step = total < 0n ? -1n : 1n;
  let leftover = parts.reduce((rest, part) => rest - part, total);

  return parts.map((part, index) => {
    if (leftover === 0n || weights[index] === 0n) return Number(part);
    leftover -= step;
    return Number(part + step);
  });
}
