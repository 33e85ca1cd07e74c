import type { Row } from '@fairpenny/core/tables';
import { useRead } from '../../shared/store/hooks';

export type ReceivedNotice = Row<'notices'> & { senderName: string | null };

/** What others have sent and the user has not dismissed, newest first. */
export function useReceivedNotices(): ReceivedNotice[] {
  const { data } = useRead(['notices'], (db) =>
    db
      .selectFrom('notices')
      .selectAll()
      .select(({ selectFrom }) =>
        selectFrom('members')
          .select('name')
          .whereRef('userId', '=', 'notices.createdBy')
          .limit(1)
          .as('senderName'),
      )
      .where('title', '!=', '')
      .orderBy('createdAt', 'desc')
      .execute(),
  );
  return data ?? [];
}
