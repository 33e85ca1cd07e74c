import { hash } from 'node:crypto';

/** The same seed gives the same choices. */
export function createRandom(seed) {
  let drawn = 0;
  const digest = () => hash('sha256', `${seed}/${drawn++}`);
  const below = (bound) => parseInt(digest().slice(0, 12), 16) % bound;
  return {
    below,
    between: (least, most) => least + below(most - least + 1),
    chance: (percent) => below(100) < percent,
    pick: (items) => (items.length > 0 ? items[below(items.length)] : undefined),
    uuid: () => digest().replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5'),
  };
}
