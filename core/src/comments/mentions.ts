import type { Comment } from './thread';

/** A comment's words as they are stored, with no names in its mentions. */
export type StoredText = Pick<Comment, 'text' | 'mentions'>;

/** A comment's words as they stand in the input. */
export interface TypedText {
  text: string;
  /** The members chosen from the suggestions, in order. They decide between two people of one name. */
  pickedIds: string[];
}

export interface TextPart {
  text: string;
  /** Set where the part is a mention. */
  memberId?: string;
}

interface Named {
  id: string;
  name: string;
}

const OPENS_WORD = /[\s([{"'“„‘«,;!¿¡，、。]/;
const CONTINUES_WORD = /^[-.]?[\p{L}\p{N}\p{M}_]/u;
const NUMBERING = /^ \d+$/;

/** Where an "@" may begin a mention. The one in an e-mail address or a link does not. */
export function mentionStarts(text: string): number[] {
  return [...text.matchAll(/@/g)]
    .map(({ index }) => index)
    .filter((at) => OPENS_WORD.test(text[at - 1] ?? ' '));
}

/** Each member's whole name, and their first name where nobody else has it. The longest comes first. */
function spellingsOf(members: readonly Named[]): Named[] {
  const firstNames = members.map(({ id, name }) => ({ id, name: name.replace(/\s.*/, '') }));
  const unshared = firstNames.filter(({ id, name }) =>
    firstNames.every((other) => other.id === id || other.name.toLowerCase() !== name.toLowerCase()),
  );
  return [...members, ...unshared].sort((a, b) => b.name.length - a.name.length);
}

const beginsWithName = (text: string, name: string): boolean =>
  text.slice(0, name.length).toLowerCase() === name.toLowerCase() &&
  !CONTINUES_WORD.test(text.slice(name.length));

/** The longest name that fits. But namesakes are numbered, and "2 beers" must not turn a picked Ana into "Ana 2". */
function meantOf(fitting: readonly Named[], waitingIds: readonly string[]): Named | undefined {
  const [longest] = fitting;
  const [picked] = waitingIds.flatMap((pickedId) => fitting.filter(({ id }) => id === pickedId));
  return picked && longest && NUMBERING.test(longest.name.slice(picked.name.length)) ? picked : longest;
}

/** Finds the mentions, whether they were picked or typed out, and takes the names out of the text. */
export function toStoredText(typed: TypedText, members: readonly Named[]): StoredText {
  const source = typed.text.trim();
  const spellings = spellingsOf(members);
  const waitingIds = [...typed.pickedIds];
  const mentions: StoredText['mentions'] = [];
  let text = '';
  let copied = 0;

  for (const at of mentionStarts(source)) {
    const fitting = spellings.filter(({ name }) => beginsWithName(source.slice(at + 1), name));
    const meant = meantOf(fitting, waitingIds);
    if (!meant || at < copied) continue;
    const isNamesake = (memberId: string): boolean =>
      fitting.some(({ id, name }) => id === memberId && name.length === meant.name.length);
    const next = waitingIds.findIndex(isNamesake);
    const [memberId = meant.id] =
      next < 0 ? typed.pickedIds.filter(isNamesake).slice(-1) : waitingIds.splice(next, 1);

    text += source.slice(copied, at + 1);
    mentions.push({ at: text.length - 1, memberId });
    copied = at + 1 + meant.name.length;
  }
  return { text: text + source.slice(copied), mentions };
}

/** The text in runs, with each mention under the name that its member has now. */
export function partsOf({ text, mentions }: StoredText, nameOf: (memberId: string) => string): TextPart[] {
  const parts: TextPart[] = [];
  let copied = 0;
  for (const { at, memberId } of mentions) {
    parts.push({ text: text.slice(copied, at) }, { text: `@${nameOf(memberId)}`, memberId });
    copied = at + 1;
  }
  return [...parts, { text: text.slice(copied) }].filter((part) => part.text);
}

export function toTypedText(stored: StoredText, nameOf: (memberId: string) => string): TypedText {
  const texts = partsOf(stored, nameOf).map((part) => part.text);
  return { text: texts.join(''), pickedIds: stored.mentions.map(({ memberId }) => memberId) };
}
