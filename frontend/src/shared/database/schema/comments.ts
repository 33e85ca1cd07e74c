import type { TypedText } from '@fairpenny/core/comments';
import { syncedTable } from './syncedTable';

export interface CommentTables {
  /** Follows from the comments and the read marks, so that a badge never looks through either. */
  unreadComments: { scopeId: string; expenseId: string; id: string };
  /** The subject is the expense for a new comment, and the comment for an edit. */
  commentDrafts: TypedText & { scopeId: string; subjectId: string };
  /** The comments and notices that this device has already weighed for a notification. */
  announcements: { scopeId: string; id: string; inTray: boolean };
  /** One row. What arrives before the device has caught up for the first time is history, not news. */
  announcementState: { hasCaughtUp: boolean };
}

export const comments = [
  syncedTable(
    'comments',
    `expenseId text not null, notBefore integer not null, receivedAt integer, edited boolean not null,
     text text not null, mentions json not null`,
  ),
  'create index commentsByExpense on comments (scopeId, expenseId, deleted, max(createdAt, notBefore), id);',
  syncedTable('commentReads', 'groupId text not null, expenseId text not null, commentIds json not null'),
  'create index commentReadsByThread on commentReads (groupId, expenseId);',
  syncedTable('notices', 'title text not null, body text not null, path text not null'),
  `create table unreadComments (
     scopeId text not null, expenseId text not null, id text not null, primary key (scopeId, expenseId, id)
   ) without rowid;
   create table commentDrafts (
     scopeId text not null, subjectId text not null, text text not null, pickedIds json not null,
     primary key (scopeId, subjectId)
   );
   create table announcements (
     scopeId text not null, id text not null, inTray boolean not null, primary key (scopeId, id)
   ) without rowid;
   create index announcementsInTray on announcements (inTray);
   create table announcementState (hasCaughtUp boolean not null);
   insert into announcementState values (false);`,
].join('\n');
