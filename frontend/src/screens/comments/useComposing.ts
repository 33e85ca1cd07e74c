import { suggestMentions, toTypedText, type Comment, type TypedText } from '@fairpenny/core/comments';
import { LIMITS } from '@fairpenny/core/limits';
import { useState } from 'react';
import { draftKeeper } from '../../features/comments/drafts';
import { useKeptDraft } from '../../features/comments/queries';
import { editComment, postComment } from '../../features/comments/writes';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { memberOf } from '../../features/groups/names';
import type { Group, GroupMember } from '../../features/groups/queries';
import { offerToTellOfReplies } from '../../features/notifications/permission';
import { useSession } from '../../shared/session/session';
import { notifyError } from '../../shared/ui';

export interface ComposerProps extends ExpenseInGroup {
  /** The comment being reworded. Without one, the text becomes a new comment. */
  editing: Comment | undefined;
  onDone(): void;
}

interface Composing {
  typed: TypedText;
  /** Negative once the text is too long. It is never cut short, so that a paste loses nothing. */
  charactersLeft: number;
  maySend: boolean;
  suggestionsAt(caret: number): GroupMember[];
  change(typed: TypedText): void;
  send(): void;
  cancel(): void;
}

const NOTHING: TypedText = { text: '', pickedIds: [] };

export const typedTextOf = (comment: Comment, group: Group): TypedText =>
  toTypedText(comment, (memberId) => memberOf(group, memberId).name);

/** Those who can be told come first. */
const mentionable = ({ members, me }: Group): GroupMember[] =>
  members
    .filter(({ id, erased, deleted }) => id !== me.id && !erased && !deleted)
    .sort((a, b) => Number(!a.userId) - Number(!b.userId));

/** The text in the input, kept as a draft with each keystroke. */
export function useComposing({ group, expense, editing, onDone }: ComposerProps): Composing {
  const { store, notifications } = useSession();
  const subject = editing ?? expense;
  const kept = useKeptDraft(subject);
  const [keepDraft] = useState(() => draftKeeper(store, subject));
  const [changed, setChanged] = useState<TypedText>();
  const typed = changed ?? kept ?? (editing ? typedTextOf(editing, group) : NOTHING);
  const { length } = [...typed.text.trim()];
  const maySend = length > 0 && length <= LIMITS.commentLength;

  async function save({ text, pickedIds }: TypedText): Promise<void> {
    // The input is free at once for the next comment. If saving fails, the words come back before it.
    setChanged(NOTHING);
    try {
      await (editing
        ? editComment(store, editing, text, pickedIds)
        : postComment(store, expense, text, pickedIds));
    } catch (error) {
      setChanged((since) => ({ text: text + (since?.text ?? ''), pickedIds }));
      throw error;
    }
    onDone();
    await offerToTellOfReplies(notifications);
  }

  return {
    typed,
    maySend,
    charactersLeft: LIMITS.commentLength - length,
    suggestionsAt: (caret) => suggestMentions(typed.text, caret, mentionable(group)),
    change(next) {
      setChanged(next.text ? next : NOTHING);
      keepDraft(next).catch(notifyError);
    },
    send() {
      if (maySend) save(typed).catch(notifyError);
    },
    cancel() {
      keepDraft(NOTHING).catch(notifyError);
      onDone();
    },
  };
}
