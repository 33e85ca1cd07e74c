import type { Member } from '../members';
import { mentionStarts, type TypedText } from './mentions';
import { fold } from '../text';

type Mentionable = Pick<Member, 'id' | 'name'>;

const startOfMention = (text: string, caret: number): number | undefined =>
  mentionStarts(text.slice(0, caret)).at(-1);

/** The members who fit the mention being typed at the caret. Any word of a name counts, accents or not. */
export function suggestMentions<M extends Mentionable>(
  text: string,
  caret: number,
  members: readonly M[],
): M[] {
  const at = startOfMention(text, caret);
  // After a finished "@Ana ", an Ana María is not offered until more of her name is typed.
  if (at === undefined || text[caret - 1] === ' ') return [];
  const wanted = ` ${fold(text.slice(at + 1, caret))}`;
  return members.filter(({ name }) => ` ${fold(name)}`.includes(wanted));
}

/** Puts the member's whole name in place of the mention being typed. */
export function completeMention(
  { text, pickedIds }: TypedText,
  caret: number,
  member: Mentionable,
): { typed: TypedText; caret: number } {
  const head = `${text.slice(0, startOfMention(text, caret) ?? caret)}@${member.name} `;
  return {
    typed: { text: head + text.slice(caret).replace(/^ /, ''), pickedIds: [...pickedIds, member.id] },
    caret: head.length,
  };
}

/** Types an "@" at the caret, apart from the word before it. */
export function beginMention(typed: TypedText, caret: number): { typed: TypedText; caret: number } {
  const head = `${typed.text.slice(0, caret).replace(/@$/, '').replace(/\S$/, '$& ')}@`;
  return { typed: { ...typed, text: head + typed.text.slice(caret) }, caret: head.length };
}
