/** Which of the dot and the comma a locale writes before decimals, and which, if either, between thousands. */
export interface Marks {
  decimal: string;
  grouping: string | null;
}

// Arabic, Persian, Devanagari, Bengali, Thai, Burmese and full-width digits each run up from their zero.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

const VARIANTS: Record<string, string> = {
  '': '\u061c\u200e\u200f',
  '.': '\u066b．',
  ',': '\u060c，',
  "'": '\u066c’‘ʼ',
  '+': '＋',
  '-': '−–－',
  '*': '×＊',
  '/': '÷／',
  '(': '（',
  ')': '）',
};

const PLAIN = new Map(
  Object.entries(VARIANTS).flatMap(([plain, variants]) => [...variants].map((variant) => [variant, plain])),
);

function toPlainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? (PLAIN.get(character) ?? character) : String(code - zero);
}

/** Rewrites digits, marks, operators and spaces as ASCII. Unicode's own NFKC would turn 12² into 122. */
export function toPlainNotation(text: string): string {
  return text
    .replace(/[^ -~]/g, toPlainCharacter)
    .replace(/\s+/g, ' ')
    .trim();
}

function marksIn(format: Intl.NumberFormat): string[] {
  return [...toPlainNotation(format.format(1234567.5)).replace(/[^.,]/g, '')].reverse();
}

function findMarks(locale: string): Marks {
  try {
    const [decimal = '.', ofNumbers] = marksIn(new Intl.NumberFormat(locale));
    // Austria groups numbers with spaces, but money with dots.
    const grouping =
      ofNumbers ?? marksIn(new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }))[1];
    return { decimal, grouping: grouping ?? null };
  } catch {
    // A malformed locale tag costs only the numbers that need a locale to be understood.
    return { decimal: '.', grouping: null };
  }
}

// Making a formatter is slow on phones, and a field is read on every keystroke.
const marksByLocale = new Map<string, Marks>();

export function marksOf(locale: string): Marks {
  const marks = marksByLocale.get(locale) ?? findMarks(locale);
  marksByLocale.set(locale, marks);
  return marks;
}
