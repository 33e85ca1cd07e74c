import type { Comment } from '@fairpenny/core/comments';
import { expect, it } from 'vitest';
import type { Activity } from '../../features/activity/wording';
import { timelineOf } from './timeline';

const MINUTE = 60_000;
const comment = (createdBy: string, minute: number) =>
  ({ createdBy, createdAt: minute * MINUTE, notBefore: 0, text: 'Hi' }) as Comment;
const change = (kind: string, minute: number) => ({ kind, createdAt: minute * MINUTE }) as Activity;
const outline = (...args: Parameters<typeof timelineOf>) =>
  timelineOf(...args).map((entry) =>
    'activity' in entry ? entry.activity.kind : entry.opensRun && entry.comment.createdBy,
  );

it('names a writer again after another person, a change or a pause', () => {
  const comments = [
    comment('ana', 1),
    comment('ana', 3),
    comment('ben', 4),
    comment('ben', 6),
    comment('ben', 20),
  ];
  expect(outline({ comments, cutAt: null }, [change('created', 2), change('edited', 5)])).toEqual([
    'created',
    'ana',
    false,
    'ben',
    'edited',
    'ben',
    'ben',
  ]);
});

it('leaves out the changes among comments that are not shown', () => {
  const history = [change('created', 1), change('edited', 5), change('deleted', 11)];
  expect(outline({ comments: [comment('ana', 10)], cutAt: 10 * MINUTE }, history)).toEqual([
    'ana',
    'deleted',
  ]);
});
