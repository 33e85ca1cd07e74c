import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { partsOf, toStoredText, toTypedText } from './mentions';
import { beginMention, completeMention, suggestMentions } from './suggestions';

const MEMBERS = [
  { id: 'ana', name: 'Ana' },
  { id: 'anaMaria', name: 'Ana María' },
  { id: 'chi', name: 'Chi Nguyễn' },
  { id: 'sam1', name: 'Sam' },
  { id: 'sam2', name: 'Sam' },
  { id: 'ben', name: 'Ben' },
  { id: 'ben2', name: 'Ben 2' },
  { id: 'odd', name: 'J. (R*) 🦊' },
  { id: 'laila', name: 'ليلى' },
];
const nameOf = (id: string) => MEMBERS.find((member) => member.id === id)?.name ?? '';
const store = (text: string, pickedIds: string[] = []) => toStoredText({ text, pickedIds }, MEMBERS);
const mentioned = (text: string, pickedIds?: string[]) =>
  store(text, pickedIds).mentions.map(({ memberId }) => memberId);

describe('mentions', () => {
  it.each([
    ['@Ana', ['ana']],
    ['hi @ana maría!', ['anaMaria']],
    ["(@Chi) and @Ana's", ['chi', 'ana']],
    ['👩‍👩‍👧 @J. (R*) 🦊\n@ليلى شكرا', ['odd', 'laila']],
    ['@Anatol, @Ana-Lena, @Anaïs, 2 @ 5', []],
    ['me@ana.example https://social.example/@Ana', []],
  ])('are found in %j', (text, ids) => expect(mentioned(text)).toEqual(ids));

  it('keep no name, so a new one shows', () => {
    const stored = store('  Thanks @Chi Nguyễn!');
    expect(stored).toEqual({ text: 'Thanks @!', mentions: [{ at: 7, memberId: 'chi' }] });
    expect(partsOf(stored, () => 'Former member')).toEqual([
      { text: 'Thanks ' },
      { text: '@Former member', memberId: 'chi' },
      { text: '!' },
    ]);
  });

  it('go to the namesake who was picked', () => {
    expect(mentioned('@Sam', ['sam2'])).toEqual(['sam2']);
    expect(mentioned('@Sam @Ana @Sam', ['sam2', 'ana', 'sam1'])).toEqual(['sam2', 'ana', 'sam1']);
  });

  it('leave a number after a picked name in the text', () => {
    expect(store('@Ben 2,50 please', ['ben'])).toEqual({
      text: '@ 2,50 please',
      mentions: [{ at: 0, memberId: 'ben' }],
    });
    expect(mentioned('@Ben 2 teas, @Ben 2 and @Ben 2 cakes', ['ben', 'ben2', 'ben'])).toEqual([
      'ben',
      'ben2',
      'ben',
    ]);
    expect(mentioned('@Ben 2')).toEqual(['ben2']);
  });

  it('survive being opened for an edit and saved unchanged', () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('@', ...MEMBERS.map(({ name }) => `@${name}`)),
    );
    fc.assert(
      fc.property(fc.array(word), fc.subarray(['sam2', 'sam1']), (words, pickedIds) => {
        const stored = store(words.join(' '), pickedIds);
        expect(toStoredText(toTypedText(stored, nameOf), MEMBERS)).toEqual(stored);
      }),
    );
  });
});

describe('suggestions', () => {
  const suggested = (text: string) => suggestMentions(text, text.length, MEMBERS).map(({ id }) => id);

  it('match any word of a name, with or without accents', () => {
    expect(suggested('ask @an')).toEqual(['ana', 'anaMaria']);
    expect(suggested('@nguyen')).toEqual(['chi']);
    expect(suggested('@')).toHaveLength(MEMBERS.length);
  });

  it.each(['me@an', '@Chi Nguyễn ', '@Ana ', '@ '])('offer nobody after %j', (text) =>
    expect(suggested(text)).toEqual([]),
  );

  it('complete the name at the caret, and leave the rest', () => {
    expect(
      completeMention({ text: 'ask @ch about it', pickedIds: [] }, 7, { id: 'chi', name: 'Chi' }),
    ).toEqual({
      typed: { text: 'ask @Chi about it', pickedIds: ['chi'] },
      caret: 9,
    });
  });

  it.each([
    ['', '@'],
    ['ask', 'ask @'],
    ['ask @', 'ask @'],
  ])('begin after %j', (text, begun) =>
    expect(beginMention({ text, pickedIds: [] }, text.length).typed.text).toBe(begun),
  );
});
