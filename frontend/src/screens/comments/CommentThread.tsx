import type { Comment } from '@fairpenny/core/comments';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHistory } from '../../features/activity/queries';
import type { ExpenseInGroup } from '../../features/expenses/queries';
import { useSyncStatus, useUnsentIds } from '../../features/sync/status';
import { space, useColors } from '../../shared/theme';
import {
  Button,
  Column,
  ErrorState,
  Icon,
  layoutStyles,
  Line,
  Section,
  Spinner,
  Text,
} from '../../shared/ui';
import { HistoryEntry } from '../activity/HistoryEntry';
import { CommentBubble } from './CommentBubble';
import { CommentMenu } from './CommentMenu';
import { timelineOf, type TimelineEntry } from './timeline';
import type { Reading } from './useReading';

function NewLine(): ReactElement {
  const { t } = useTranslation();
  const rule = <View style={[styles.rule, { backgroundColor: useColors().primary }]} />;
  return (
    <Line gap="sm" style={styles.newLine}>
      {rule}
      <Text variant="labelMedium" tone="accent">
        {t('comments.new')}
      </Text>
      {rule}
    </Line>
  );
}

interface ThreadProps extends ExpenseInGroup {
  reading: Reading;
  markerRef: Ref<View>;
  onEdit(comment: Comment): void;
}

export function CommentThread({ group, expense, reading, markerRef, onEdit }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const history = useHistory(group.id, expense.id);
  const unsentIds = useUnsentIds('comments', group.id);
  const unsent = useSyncStatus().error ? 'waiting' : 'sending';
  const [menuFor, setMenuFor] = useState<Comment>();

  const failed = [reading.thread, history].find(({ error }) => error);
  if (failed) return <ErrorState error={failed.error} onRetry={failed.refetch} />;
  const thread = reading.thread.data;
  if (!thread || !history.data) return <Spinner />;

  function draw(entry: TimelineEntry): ReactElement {
    if ('activity' in entry) return <HistoryEntry key={entry.activity.id} activity={entry.activity} />;
    const { id } = entry.comment;
    const isFirstNew = id === reading.firstNewId;
    return (
      <View key={id}>
        {id === reading.markerId && <View ref={markerRef} collapsable={false} />}
        {isFirstNew && <NewLine />}
        <CommentBubble
          comment={entry.comment}
          group={group}
          opensRun={entry.opensRun || isFirstNew}
          unsent={unsentIds.has(id) ? unsent : undefined}
          onMenu={setMenuFor}
        />
      </View>
    );
  }

  return (
    <Section title={t('comments.title')}>
      {thread.cutAt !== null && (
        <Button kind="text" icon="chevron-up" label={t('comments.earlier')} onPress={reading.showEarlier} />
      )}
      <Column role="log" aria-label={t('comments.title')} gap="xs">
        {timelineOf(thread, history.data).map(draw)}
      </Column>
      {thread.comments.length === 0 && !expense.deleted && !group.deleted && (
        <Line gap="md" padX="xs">
          <Icon name="comment-outline" size={20} />
          <Text variant="bodySmall" tone="muted" style={layoutStyles.grow}>
            {t('comments.empty')}
          </Text>
        </Line>
      )}
      {menuFor && (
        <CommentMenu comment={menuFor} group={group} onEdit={onEdit} onClose={() => setMenuFor(undefined)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  newLine: { marginTop: space.sm },
  rule: { flex: 1, height: 1, opacity: 0.5 },
});
