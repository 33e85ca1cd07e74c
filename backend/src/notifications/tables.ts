import type { Generated } from 'kysely';

export interface NotificationTables {
  /** Where the notices lie that have yet to be cleared. The sender is null once their account is gone. */
  sentNotices: { noticeId: string; recipientId: string; senderId: string | null; sentAt: Generated<Date> };
}
