import { beginMention, completeMention, type TypedText } from '@fairpenny/core/comments';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';
import type { GroupMember } from '../../features/groups/queries';
import { radius, space, TOUCH_TARGET, useColors } from '../../shared/theme';
import { Column, Icon, IconButton, layoutStyles, Line, Tappable, Text } from '../../shared/ui';
import { CommentInput } from './CommentInput';
import { MentionList } from './MentionList';
import { useComposing, type ComposerProps } from './useComposing';

const COUNTDOWN_FROM = 100;

function Countdown({ left }: { left: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text aria-live="polite" variant="bodySmall" align="right" figures tone={left < 0 ? 'negative' : 'muted'}>
      {t(left < 0 ? 'comments.tooMany' : 'comments.left', { count: Math.abs(left) })}
    </Text>
  );
}

export function Composer({ onFocus, ...props }: ComposerProps & { onFocus(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { typed, charactersLeft, maySend, suggestionsAt, change, send, cancel } = useComposing(props);
  const input = useRef<TextInput>(null);
  const isEdit = props.editing !== undefined;
  // The input moves its own caret, except right after text has been put in for the user.
  const [{ at, isForced }, setCaret] = useState({ at: Infinity, isForced: isEdit });
  const caret = Math.min(at, typed.text.length);
  const suggestions = suggestionsAt(caret);

  // `autoFocus` would come too soon: the menu holds on to the focus until it has closed.
  useEffect(() => {
    if (isEdit) requestAnimationFrame(() => input.current?.focus());
  }, [isEdit]);

  function insert(result: { typed: TypedText; caret: number }): void {
    input.current?.focus();
    change(result.typed);
    setCaret({ at: result.caret, isForced: true });
  }
  const pick = (member: GroupMember): void => insert(completeMention(typed, caret, member));
  const [best] = suggestions;
  const pickBest = (): void => best && pick(best);

  return (
    <>
      {best && <MentionList members={suggestions} onPick={pick} />}
      {isEdit && (
        <Line gap="md" style={styles.editing}>
          <Icon name="pencil-outline" size={20} tone="accent" />
          <Text variant="labelLarge" tone="accent" style={layoutStyles.grow}>
            {t('comments.edit')}
          </Text>
          <IconButton icon="close" label={t('comments.cancelEdit')} onPress={cancel} />
        </Line>
      )}
      {charactersLeft <= COUNTDOWN_FROM && <Countdown left={charactersLeft} />}
      <Line align="flex-end" style={styles.bar}>
        <IconButton
          icon="at"
          color={colors.onSurfaceVariant}
          label={t('comments.mention')}
          onPress={() => insert(beginMention(typed, caret))}
        />
        <Column grow>
          <CommentInput
            ref={input}
            onFocus={onFocus}
            value={typed.text}
            selection={isForced ? { start: caret, end: caret } : undefined}
            onSelectionChange={({ nativeEvent }) =>
              setCaret({ at: nativeEvent.selection.end, isForced: false })
            }
            onChangeText={(text) => {
              setCaret({ at: Math.max(0, caret + text.length - typed.text.length), isForced: false });
              change({ ...typed, text });
            }}
            shortcuts={
              best ? { Enter: pickBest, Tab: pickBest } : { Enter: send, Escape: isEdit ? cancel : undefined }
            }
          />
        </Column>
        <Tappable
          aria-label={t(isEdit ? 'common.save' : 'comments.send')}
          disabled={!maySend}
          onPress={() => {
            input.current?.focus();
            send();
          }}
          style={[styles.send, { backgroundColor: colors.primary }]}
        >
          <Icon name={isEdit ? 'check' : 'arrow-up'} size={24} color={colors.onPrimary} />
        </Tappable>
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: -space.sm },
  editing: { paddingLeft: space.xs, marginVertical: -space.xs },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: space.sm,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
