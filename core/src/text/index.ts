const ASCII = /^[ -~]*$/;

// Accents, Hebrew and Arabic vowel points, and emoji variants. Thai and Indic marks are letters, and stay.
const ACCENTS = /[\u0300-\u036f]|[\u1dc0-\u1dff]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640|\ufe0f/g;

/** What Unicode does not take apart by itself. */
const PLAIN: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without its case and accents, so that "pho" finds "Phở". */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toUpperCase()
    .toLowerCase()
    .replace(NOT_PLAIN, (letter) => PLAIN[letter] ?? letter)
    .normalize('NFC');
}

export const foldedWords = (text: string): string[] =>
  fold(text)
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter(Boolean);
