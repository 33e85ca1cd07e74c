import { momentOf, type Comment } from '@fairpenny/core/comments';
import type { Activity } from '../../features/activity/wording';
import type { Thread } from '../../features/comments/thread';

/** `opensRun` is set on the first of the comments that one person wrote in a row. It bears their name. */
export type TimelineEntry = { activity: Activity } | { comment: Comment; opensRun: boolean };

const RUN_PAUSE_MS = 5 * 60_000;

const isComment = (row: Activity | Comment): row is Comment => 'text' in row;

/** Nobody can comment on an expense before it exists, whatever their clock says. */
function placeInTime(row: Activity | Comment): number {
  if (isComment(row)) return momentOf(row);
  return row.kind === 'created' ? 0 : row.createdAt;
}

const continues = (comment: Comment, previous: Activity | Comment | undefined): boolean =>
  previous !== undefined &&
  isComment(previous) &&
  previous.createdBy === comment.createdBy &&
  momentOf(comment) - momentOf(previous) < RUN_PAUSE_MS;

/** The comments, with the expense's own changes in between. */
export function timelineOf(
  { comments, cutAt }: Pick<Thread, 'comments' | 'cutAt'>,
  history: readonly Activity[],
): TimelineEntry[] {
  return [...history.filter((activity) => placeInTime(activity) >= (cutAt ?? 0)), ...comments]
    .sort((a, b) => placeInTime(a) - placeInTime(b))
    .map((row, index, rows) =>
      isComment(row) ? { comment: row, opensRun: !continues(row, rows[index - 1]) } : { activity: row },
    );
}
