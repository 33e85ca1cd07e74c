// RFC 6238 with the parameters that every authenticator app takes: SHA-1, 6 digits, 30 seconds.
import { Secret, TOTP } from 'otpauth';

export const newTotpSecret = (): string => new Secret().base32;

export const totpUri = (secret: string, email: string): string =>
  new TOTP({ issuer: 'Fairpenny', label: email, secret }).toString();

/** The 30-second step that a code belongs to, or null. One step either way allows for a phone's clock. */
export function stepOfCode(secret: string, code: string, timestamp: number): number | null {
  const totp = new TOTP({ secret });
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? null : totp.counter({ timestamp }) + drift;
}
