// eslint-disable-next-line no-control-regex
const BLANKS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const PLAIN_ASCII = /^[!-~]+( [!-~]+)*$/;
const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f]|[\s!-/:-@[-`{-~’]/g;

/** One line of text that a row can store: no control characters, and no half of an emoji where it is cut. */
export function tidyText(text: string, maxLength: number): string {
  if (text.length <= maxLength && PLAIN_ASCII.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(BLANKS, ' ')
    .slice(0, maxLength)
    .replace(SURROGATES, (found) => (found.length === 2 ? found : ''))
    .trim();
}

/** What is left of a label without its case, accents, spaces and punctuation. */
export const keyOf = (label: string): string =>
  label.normalize('NFKD').toLowerCase().replace(ACCENTS_AND_PUNCTUATION, '');

/** The keys of a comma-separated list of labels. */
export const keysOf = (labels: string): string[] => labels.split(',').map(keyOf);

/** Turns lists of labels, by what they mean, into the meaning of each label's key. */
export function glossary<Meaning extends string>(labels: Record<Meaning, string>): Map<string, Meaning> {
  const meanings = Object.keys(labels) as Meaning[];
  return new Map(meanings.flatMap((meaning) => keysOf(labels[meaning]).map((key) => [key, meaning])));
}

/** Works each text out once. A long file repeats its dates, categories and keywords over and over. */
export function remembering<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}
