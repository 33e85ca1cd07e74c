import { isMentioned, momentOf, type Comment } from '@fairpenny/core/comments';
import { placeOf } from '@fairpenny/core/members';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Group } from '../../features/groups/queries';
import { useFormat } from '../../shared/i18n/format';
import { radius, space, TOUCH_TARGET, useColors } from '../../shared/theme';
import { Avatar, Column, Icon, IconButton, layoutStyles, Line, Text } from '../../shared/ui';
import { CommentText } from './CommentText';

interface BubbleProps {
  comment: Comment;
  group: Group;
  opensRun: boolean;
  /** Set until the server has the comment: `waiting` while it cannot be reached. */
  unsent: 'sending' | 'waiting' | undefined;
  onMenu(comment: Comment): void;
}

const AVATAR = 32;

export const CommentBubble = memo(function CommentBubble({
  comment,
  group,
  opensRun,
  unsent,
  onMenu,
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const isOwn = comment.createdBy === group.me.userId;
  const author = placeOf(comment.createdBy, group.members) ?? { name: t('common.someone'), position: 0 };
  const remarks = [
    comment.edited && t('comments.edited'),
    unsent === 'waiting' && t('comments.waiting'),
  ].filter(Boolean);
  const look = isOwn
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : {
        backgroundColor: colors.surface,
        borderColor: isMentioned(group.me, comment) ? colors.primary : colors.outlineVariant,
      };

  return (
    <Column role="article" aria-label={isOwn ? t('common.you') : author.name} gap="xs">
      {opensRun && (
        <Line gap="sm" style={[styles.byline, isOwn && styles.own]}>
          {!isOwn && (
            <Text variant="labelMedium" numberOfLines={1} style={layoutStyles.shrink}>
              {author.name}
            </Text>
          )}
          <Text variant="bodySmall" tone="muted" style={styles.time}>
            {format.moment(momentOf(comment))}
          </Text>
        </Line>
      )}
      <Line align="flex-start" style={isOwn ? styles.own : styles.other}>
        {isOwn ? (
          <Line>
            <View style={styles.state}>
              {unsent && <Icon name="clock-outline" size={space.lg} label={t('comments.unsent')} />}
            </View>
            <IconButton
              icon="dots-horizontal"
              color={colors.onSurfaceVariant}
              label={t('comments.options')}
              onPress={() => onMenu(comment)}
            />
          </Line>
        ) : (
          <View style={styles.avatar}>{opensRun && <Avatar person={author} size={AVATAR} />}</View>
        )}
        {/* Not a button to a screen reader, which could not reach the links inside one. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={() => onMenu(comment)}
          style={({ pressed }) => [
            styles.bubble,
            look,
            opensRun && (isOwn ? styles.ownFirst : styles.otherFirst),
            pressed && styles.pressed,
          ]}
        >
          <CommentText comment={comment} group={group} />
          {remarks.length > 0 && (
            <Text variant="labelSmall" tone="muted" align="right">
              {remarks.join(' · ')}
            </Text>
          )}
        </Pressable>
      </Line>
    </Column>
  );
});

const styles = StyleSheet.create({
  byline: { marginTop: space.sm, marginLeft: AVATAR + space.sm, paddingHorizontal: space.xs },
  time: { flexShrink: 0 },
  own: { justifyContent: 'flex-end' },
  other: { paddingRight: space.xl },
  avatar: { width: AVATAR + space.sm },
  state: { width: space.lg, marginRight: -space.sm },
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.lg,
    cursor: 'auto',
  },
  ownFirst: { borderTopRightRadius: space.xs },
  otherFirst: { borderTopLeftRadius: space.xs },
  pressed: { opacity: 0.8 },
});
