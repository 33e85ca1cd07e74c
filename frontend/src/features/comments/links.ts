import { find } from 'linkifyjs';

export interface LinkPart {
  text: string;
  /** Set where the part is a link. */
  href?: string;
}

const OPENABLE = /^(https?|mailto):/i;

/** Splits text at its web and mail addresses. Any other kind of address stays text. */
export function splitAtLinks(text: string): LinkPart[] {
  const parts: LinkPart[] = [];
  let copied = 0;
  for (const { href, start, end } of find(text, { defaultProtocol: 'https' })) {
    if (!OPENABLE.test(href)) continue;
    parts.push({ text: text.slice(copied, start) }, { text: text.slice(start, end), href });
    copied = end;
  }
  return [...parts, { text: text.slice(copied) }].filter((part) => part.text);
}
