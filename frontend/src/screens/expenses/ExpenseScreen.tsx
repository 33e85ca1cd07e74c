import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useExpense, type ExpenseInGroup } from '../../features/expenses/queries';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { space } from '../../shared/theme';
import { CommentThread } from '../comments/CommentThread';
import { Composer } from '../comments/Composer';
import { useAnchoredScroll } from '../comments/useAnchoredScroll';
import { useReading } from '../comments/useReading';
import { Receipts } from '../receipts/Receipts';
import { ExpenseActions } from './ExpenseActions';
import { ExpenseSummary } from './ExpenseSummary';

function ExpensePage({
  opensOnThread,
  ...subject
}: ExpenseInGroup & { opensOnThread: boolean }): ReactElement {
  const { t } = useTranslation();
  const { group, expense } = subject;
  const { scrollProps, contentRef, markerRef, ...scroll } = useAnchoredScroll();
  const reading = useReading(expense, opensOnThread, scroll);
  const [editingId, setEditingId] = useState<string>();
  const editing = reading.thread.data?.comments.find(({ id }) => id === editingId);

  const composer = !group.deleted && (editing || !expense.deleted) && (
    <Composer
      key={editing?.id}
      {...subject}
      editing={editing}
      onFocus={() => scroll.isAtEnd && scroll.anchorTo('end')}
      onDone={() => (editing ? setEditingId(undefined) : reading.showEnd())}
    />
  );
  const waiting = {
    icon: 'arrow-down',
    label: t('comments.arrived', { count: reading.waitingCount }),
    onPress: reading.showWaiting,
  } as const;

  return (
    <Screen
      title={group.name}
      actions={<ExpenseActions {...subject} />}
      scrolls={false}
      footer={composer}
      fab={reading.waitingCount > 0 ? waiting : undefined}
    >
      <ScrollView
        {...scrollProps}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ExpenseSummary {...subject} />
          <Receipts {...subject} />
          <CommentThread
            {...subject}
            reading={reading}
            markerRef={markerRef}
            onEdit={({ id }) => setEditingId(id)}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

interface Params {
  groupId: string;
  expenseId: string;
  /** Opens at the end of the thread and not on the summary. */
  show?: 'comments';
}

export function ExpenseScreen({ groupId, expenseId, show }: Params): ReactElement {
  return (
    <LoadedScreen read={useExpense(groupId, expenseId)}>
      {(subject) => (
        <ExpensePage key={groupId + expenseId} {...subject} opensOnThread={show === 'comments'} />
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, paddingTop: space.sm, gap: space.lg } });
