import type { Passage, RowMeta } from '../tables';

export const passageOf = (content: object): Passage =>
  'passage' in content ? (content.passage as Passage) : null;

/** The passage that a deletion or a restore names. One that leads the other way is left over from earlier. */
export function passageFor(content: object, deleted: boolean): Passage {
  const passage = passageOf(content);
  return (passage === 'movedOut' || passage === 'unimported') === deleted ? passage : null;
}

/** Such a row counts in another scope, so only a move may bring it back. */
export const hasMovedOut = (row: Pick<RowMeta, 'deleted'>): boolean =>
  row.deleted && passageOf(row) === 'movedOut';
