import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { epcPayload, isEuCountry } from '.';

const IBAN = 'DE89370400440532013000';
const payload = (more = {}) =>
  epcPayload({
    name: 'Alice Example',
    iban: IBAN,
    amountMinor: 1000,
    currency: 'EUR',
    text: 'Lisbon trip',
    ...more,
  });
const bytes = (text) => new TextEncoder().encode(text).length;

describe('epcPayload', () => {
  it.each([IBAN, 'de89 3704 0044 0532 0130 00'])('puts the text on line 11 for %s', (iban) => {
    expect(payload({ iban })).toBe(`BCD\n002\n1\nSCT\n\nAlice Example\n${IBAN}\nEUR10.00\n\n\nLisbon trip`);
  });

  it('ends at the amount when there is no text', () => {
    expect(payload({ text: ' \n', amountMinor: 1 })).toMatch(/\nEUR0\.01$/);
    expect(payload({ text: '', amountMinor: 99999999999 })).toMatch(/\nEUR999999999\.99$/);
  });

  it.each([
    { currency: 'USD' },
    { iban: 'DE89370400440532013001' },
    { iban: '' },
    { iban: `${IBAN}\nEUR99` },
    { name: ' \n' },
    { amountMinor: 0 },
    { amountMinor: -1 },
    { amountMinor: 1.5 },
    { amountMinor: 1e11 },
  ])('makes none for %o', (fault) => {
    expect(payload(fault)).toBeNull();
  });

  it('keeps what users typed on its own line', () => {
    const lines = payload({
      name: 'Eve\r\nNL91ABNA0417164300',
      text: 'a\u2028b\u0085c\u0000\u202e\ud800',
    }).split('\n');
    expect(lines.slice(5)).toEqual(['Eve NL91ABNA0417164300', IBAN, 'EUR10.00', '', '', 'a b c']);
  });

  it('trims by characters, and by bytes where that comes first', () => {
    const plain = payload({ name: 'n'.repeat(99), text: 't'.repeat(200) }).split('\n');
    expect([plain[5].length, plain[10].length]).toEqual([70, 140]);
    expect(bytes(payload({ name: 'é'.repeat(70), text: 'x' + 'ü'.repeat(139) }))).toBe(331);
  });

  it('fits any text into 331 bytes of whole characters', () => {
    const text = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(text, text, (name, text) => {
        const made = payload({ name: `A${name}`, text });
        expect(bytes(made)).toBeLessThanOrEqual(331);
        expect(made.isWellFormed()).toBe(true);
        expect(made).toMatch(new RegExp(`^BCD\n002\n1\nSCT\n\nA.*\n${IBAN}\nEUR10\\.00(\n\n\n.+)?$`));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('isEuCountry', () => {
  it.each(['DE', 'se', 'GR', 'EL', 'AX', 'RE'])('includes %s', (code) =>
    expect(isEuCountry(code)).toBe(true),
  );
  it.each(['GB', 'CH', 'NO', 'IS', 'LI', '', null])('leaves out "%s"', (code) =>
    expect(isEuCountry(code)).toBe(false),
  );
});
