export const sumBy = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const count = <T>(items: readonly T[], matches: (item: T) => unknown): number =>
  sumBy(items, (item) => (matches(item) ? 1 : 0));

/** Whether more than half of the items match. */
export const most = <T>(items: readonly T[], matches: (item: T) => unknown): boolean =>
  count(items, matches) * 2 > items.length;

/** The item with the highest score; of equals, the first. */
export function maxBy<T>(items: Iterable<T>, scoreOf: (item: T) => number): T | undefined {
  let best: { item: T; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

/** Each item with the one after it. */
export const neighbours = <T>(items: readonly T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index] as T, item]);
