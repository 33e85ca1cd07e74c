import { useEffect, useState } from 'react';
import { markRead } from '../../features/comments/markRead';
import { useThread } from '../../features/comments/queries';
import type { Thread } from '../../features/comments/thread';
import { useIsInFront } from '../../features/notifications/useIsInFront';
import { useSession } from '../../shared/session/session';
import { PAGE_SIZE, useIsInView, type Loading } from '../../shared/store/hooks';
import type { RowKey } from '../../shared/store/transaction';
import { notifyError } from '../../shared/ui';
import type { AnchoredScroll } from './useAnchoredScroll';

export interface Reading {
  thread: Loading<Thread>;
  /** The comment to scroll to. */
  markerId: string | undefined;
  /** The comment under the "New" line. The line stays until a reply, although the comment is read by then. */
  firstNewId: string | undefined;
  /** How many comments have arrived out of sight. */
  waitingCount: number;
  showWaiting(): void;
  showEarlier(): void;
  /** For when the user has replied. */
  showEnd(): void;
}

/** So many comments are in view at the end of a thread, and need no line to point them out. */
const CHAT_TAIL = 2;

/** Decides when unread comments are brought into view, and marks them as read once they have been. */
export function useReading(
  expense: RowKey,
  opensOnThread: boolean,
  { isAtEnd, anchorTo }: Pick<AnchoredScroll, 'isAtEnd' | 'anchorTo'>,
): Reading {
  const { store } = useSession();
  const [count, setCount] = useState(PAGE_SIZE);
  const [shownIds, setShownIds] = useState<string[]>();
  const [firstNewId, setFirstNewId] = useState<string>();
  /** Without a comment, the end. */
  const [target, setTarget] = useState<{ commentId?: string } | undefined>(opensOnThread ? {} : undefined);
  const thread = useThread(expense, count);
  const isInFront = useIsInFront();
  const isWatched = useIsInView() && isInFront;

  const { comments = [], unreadIds = [] } = thread.data ?? {};
  const waitingIds = unreadIds.filter((id) => !shownIds?.includes(id));

  function showWaiting(): void {
    const [commentId] = waitingIds;
    setShownIds(unreadIds);
    if (!commentId) return;
    setCount(Math.max(count, comments.length));
    const continuesChat =
      shownIds && isAtEnd && comments.slice(-CHAT_TAIL).some(({ id }) => id === commentId);
    setTarget(continuesChat ? {} : { commentId });
    if (!continuesChat) setFirstNewId(commentId);
  }
  // Someone who is reading further up is not pulled away from it.
  if (thread.data && isWatched && (!shownIds || (isAtEnd && waitingIds.length > 0))) showWaiting();

  useEffect(() => target && anchorTo(target.commentId ? 'marker' : 'end'), [target, anchorTo]);
  useEffect(() => {
    if (shownIds?.length) markRead(store, shownIds).catch(notifyError);
  }, [store, shownIds]);

  return {
    thread,
    markerId: target?.commentId,
    firstNewId,
    waitingCount: waitingIds.length,
    showWaiting,
    showEnd() {
      setFirstNewId(undefined);
      setTarget({});
    },
    showEarlier() {
      setCount(comments.length + PAGE_SIZE);
      setTarget({ commentId: comments[0]?.id });
    },
  };
}
