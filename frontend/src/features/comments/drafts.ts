import type { TypedText } from '@fairpenny/core/comments';
import type { Db } from '../../shared/database/open';
import type { Store } from '../../shared/store/store';
import type { RowKey } from '../../shared/store/transaction';

export async function forgetDraft(db: Db, { scopeId, id }: RowKey): Promise<void> {
  await db.deleteFrom('commentDrafts').where('scopeId', '=', scopeId).where('subjectId', '=', id).execute();
}

/**
 * Gives the way to keep a draft, or with no text, to let it go. Keystrokes that come while the database is
 * busy share one write, so that sending never waits behind a queue of them.
 */
export function draftKeeper(store: Store, subject: RowKey): (typed: TypedText) => Promise<void> {
  let latest: TypedText;
  let queued: Promise<void> | undefined;

  function write(): Promise<void> {
    const writing = store.transact((transaction) => {
      queued = undefined;
      return latest.text
        ? transaction.upsert('commentDrafts', [
            { ...latest, scopeId: subject.scopeId, subjectId: subject.id },
          ])
        : forgetDraft(transaction.db, subject);
    });
    writing.catch(() => (queued = undefined));
    return writing;
  }

  return (typed) => {
    latest = typed;
    return (queued ??= write());
  };
}
