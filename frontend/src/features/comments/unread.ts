export function useUnreadCount(): number {
  return 0;
}

/** Unread comments, by group id. */
export function useUnreadByGroup(): Readonly<Record<string, number>> {
  return {};
}

/** By expense id. An expense without comments has no entry. */
export function useCommentMarks(
  _groupId: string,
): Readonly<Record<string, { count: number; unread: number }>> {
  return {};
}

export function useUnreadCommentIds(): ReadonlySet<string> {
  return new Set();
}
