import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markRead } from '../../features/comments/markRead';
import { useUnreadByGroup } from '../../features/comments/unread';
import { useSession } from '../../shared/session/session';
import { IconButton, useAction } from '../../shared/ui';

/** A header button, there while any comment is unread. */
export function MarkAllRead(): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const markAll = useAction(() => markRead(store));
  if (Object.keys(useUnreadByGroup()).length === 0) return null;
  return <IconButton icon="check-all" label={t('comments.markAllRead')} onPress={markAll.run} />;
}
