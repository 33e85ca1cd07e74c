import { Secret } from 'otpauth';
import { expect, it } from 'vitest';
import { stepOfCode, totpUri } from './totp';

const SECRET = Secret.fromLatin1('12345678901234567890').base32;

// RFC 6238, appendix B, for SHA-1. A six-digit code is the end of the eight digits given there.
it.each([
  [59, '94287082'],
  [1111111109, '07081804'],
  [1111111111, '14050471'],
  [1234567890, '89005924'],
  [2000000000, '69279037'],
  [20000000000, '65353130'],
])('takes the code of the standard at second %i', (seconds, digits) => {
  expect(stepOfCode(SECRET, digits.slice(2), seconds * 1000)).toBe(Math.floor(seconds / 30));
});

it('allows a clock to be one step off, and no more', () => {
  const stepsTaken = [-2, -1, 0, 1, 2].map((off) =>
    stepOfCode(SECRET, '005924', (1234567890 + 30 * off) * 1000),
  );
  expect(stepsTaken).toEqual([null, 41152263, 41152263, 41152263, null]);
});

it('keeps an address as text in the QR payload', () => {
  const uri = new URL(totpUri(SECRET, 'a+b@example.com'));
  expect(decodeURIComponent(uri.pathname)).toBe('/Fairpenny:a+b@example.com');
  expect(uri.searchParams.get('secret')).toBe(SECRET);
});
