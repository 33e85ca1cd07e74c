const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', ß: 'ss', æ: 'ae', ı: 'i', đ: 'd' };
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;

/** Lower-case words without accents, digits or punctuation. Each East Asian character is a word. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[øłßæıđ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(UNSPACED_SCRIPT, ' $& ')
    .replace(/\P{L}+/gu, ' ')
    .trim();

/** Every method takes folded text. */
export interface Phrases {
  foundIn(text: string): boolean;
  begins(text: string): boolean;
  /** The share of the text's words that the phrases account for, from 0 to 1. */
  shareOf(text: string): number;
}

const countWords = (text: string): number => text.split(' ').filter(Boolean).length;

/** Takes comma-separated phrases. A trailing `*` stands for any ending. */
export function phrases(...lists: string[]): Phrases {
  const choices = lists
    .flatMap((list) => list.split(','))
    .map((phrase) => ({ text: fold(phrase), ending: phrase.trim().endsWith('*') ? '[^ ]*' : '' }))
    .filter(({ text }) => text)
    .sort((a, b) => b.text.length - a.text.length)
    .map(({ text, ending }) => text + ending)
    .join('|');
  const anywhere = new RegExp(`(?:^| )(?:${choices})(?= |$)`, 'g');
  const atStart = new RegExp(`^(?:${choices})(?= |$)`);
  return {
    foundIn: (text) => text.search(anywhere) >= 0,
    begins: (text) => atStart.test(text),
    shareOf: (text) => (text ? 1 - countWords(text.replace(anywhere, '')) / countWords(text) : 0),
  };
}
