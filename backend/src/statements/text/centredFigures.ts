import { drop } from './lines';
import { isMoney, type TokenLine } from './tokens';

/** An amount centred beside two lines of text sits on the baseline of neither. Moves it up to the first. */
export function joinCentredFigures(lines: readonly TokenLine[]): TokenLine[] {
  const joined: TokenLine[] = [];
  for (const line of lines) {
    const above = joined.at(-1);
    const [figure, ...rest] = line.words;
    const isCentred =
      above && drop(above, line) < 1 && line.words.every(isMoney) && !above.words.some(isMoney);
    const gap = ((figure?.left ?? 0) - (above?.words.at(-1)?.right ?? Infinity)) / line.size;
    if (isCentred && figure && gap > 0) {
      joined[joined.length - 1] = { ...above, words: [...above.words, { ...figure, gap }, ...rest] };
    } else joined.push(line);
  }
  return joined;
}
