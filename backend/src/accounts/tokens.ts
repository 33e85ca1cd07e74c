import { hash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(24).toString('base64url');

/** Tokens are stored only as hashes, so that a copy of the database opens nothing. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

export const inSeconds = (seconds: number): Date => new Date(Date.now() + seconds * 1000);
