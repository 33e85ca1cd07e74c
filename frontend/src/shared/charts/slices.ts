export interface Slice<Part> {
  part: Part;
  /** Where it begins and ends, in turns clockwise from the top. */
  from: number;
  to: number;
}

export function slicesOf<Part extends { value: number }>(parts: readonly Part[]): Slice<Part>[] {
  const drawn = parts.filter((part) => part.value > 0);
  const total = drawn.reduce((sum, part) => sum + part.value, 0);
  let passed = 0;
  return drawn.map((part) => ({ part, from: passed / total, to: (passed += part.value) / total }));
}

/** The part that lies in the direction of a point, which is measured from the centre with y downwards. */
export function partToward<Part>(slices: readonly Slice<Part>[], x: number, y: number): Part | undefined {
  const turns = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return slices.find((slice) => turns < slice.to)?.part;
}

export function middleOf({ from, to }: Slice<unknown>, distance: number): { x: number; y: number } {
  const angle = (from + to) * Math.PI;
  return { x: Math.sin(angle) * distance, y: -Math.cos(angle) * distance };
}
