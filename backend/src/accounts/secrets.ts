// What a copy of the database must not give away without the server's secret, which is kept outside it.
import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** For values with so few possibilities, such as an address or six digits, that a plain hash hides nothing. */
export const keyedHash = (appSecret: string, value: string): string =>
  createHmac('sha256', appSecret).update(value).digest('base64url');

/** Each user has a key of their own, so that a sealed value cannot be moved to another account. */
const keyOf = (appSecret: string, userId: string): Buffer =>
  Buffer.from(hkdfSync('sha256', appSecret, userId, 'sealing', KEY_BYTES));

export function seal(appSecret: string, userId: string, text: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(appSecret, userId), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(appSecret: string, userId: string, sealed: Buffer): string {
  const decipher = createDecipheriv(CIPHER, keyOf(appSecret, userId), sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}
