import type { Comment } from '@fairpenny/core/comments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteComment } from '../../features/comments/writes';
import type { Group } from '../../features/groups/queries';
import { copyText } from '../../shared/device/shareText';
import { useSession } from '../../shared/session/session';
import { MenuSheet, notifyWithUndo, useAction } from '../../shared/ui';
import { typedTextOf } from './useComposing';

interface MenuProps {
  comment: Comment;
  group: Group;
  onEdit(comment: Comment): void;
  onClose(): void;
}

export function CommentMenu({ comment, group, onEdit, onClose }: MenuProps): ReactElement {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const mayChange = comment.createdBy === userId && !group.deleted;
  const { text } = typedTextOf(comment, group);
  const copy = useAction(() => copyText(text));
  const remove = useAction(async () =>
    notifyWithUndo(t('comments.deleted'), await deleteComment(store, comment)),
  );
  return (
    <MenuSheet
      title={t('activity.quoted', { text })}
      onClose={onClose}
      items={[
        mayChange && { icon: 'pencil-outline', label: t('comments.edit'), onPress: () => onEdit(comment) },
        { icon: 'content-copy', label: t('comments.copy'), onPress: copy.run },
        mayChange && {
          icon: 'trash-can-outline',
          label: t('comments.delete'),
          danger: true,
          onPress: remove.run,
        },
      ]}
    />
  );
}
