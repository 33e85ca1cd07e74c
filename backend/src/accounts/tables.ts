import type { Language } from '@fairpenny/core/api/auth';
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
  attempts: { key: string; count: number; resetsAt: Date };
}
