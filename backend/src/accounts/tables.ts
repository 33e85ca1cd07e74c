import type { CodePurpose } from '@fairpenny/core/api/auth';
import type { Language } from '@fairpenny/core/languages';
import type { Generated } from 'kysely';

export interface AccountTables {
  /** What signs a user in. Their name and settings are their synced profile row. */
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    language: Language;
    createdAt: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    accessHash: string;
    accessExpiresAt: Date;
    refreshHash: string;
    previousRefreshHash: string | null;
    expiresAt: Date;
  };
  mailedCodes: { userId: string; purpose: CodePurpose; codeHash: string; triesLeft: number; expiresAt: Date };
  authenticators: {
    userId: string;
    sealedSecret: Buffer;
    /** Two-factor is on once the user has shown a code from their app. */
    confirmed: Generated<boolean>;
    /** The 30-second step of the last code taken. No code up to it works again. */
    lastStep: Generated<number>;
    recoveryHashes: Generated<string[]>;
    createdAt: Generated<Date>;
  };
  /** Sign-ins that wait for their second factor. A password reset takes effect only once that is given. */
  challenges: { tokenHash: string; userId: string; newPasswordHash: string | null; expiresAt: Date };
  /** The places that a user once held, so that erasure finds them without searching every scope. */
  formerPlaces: { userId: string; scopeId: string; memberId: string };
  attempts: { key: string; count: number; resetsAt: Date };
}
