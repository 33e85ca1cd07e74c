import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeActivity } from '../../features/activity/describe';
import { useDirectory } from '../../features/activity/directory';
import type { Activity } from '../../features/activity/wording';
import { radius, space, TOUCH_TARGET } from '../../shared/theme';
import { Column, Icon, Line, Tappable, Text } from '../../shared/ui';
import { ChangeSheet } from './ChangeSheet';
import { DifferenceLines } from './DifferenceLines';

/** A quiet line in a row's own history. An edit opens its before and after. */
export function HistoryEntry({ activity }: { activity: Activity }): ReactNode {
  const context = useDirectory()?.contextFor(activity.scopeId);
  const [open, setOpen] = useState(false);
  if (!context) return null;

  const description = describeActivity(activity, context);
  const isEdit = description.differences.length > 0;
  const line = (
    <Line gap="md" padX="xs" style={styles.line}>
      <Icon name="history" size={20} />
      <Column grow>
        <Text variant="bodySmall" tone="muted">
          {description.sentence} · {context.format.moment(activity.createdAt)}
        </Text>
        <DifferenceLines differences={description.differences} />
      </Column>
      {isEdit && <Icon name="chevron-right" size={20} />}
    </Line>
  );
  if (!isEdit) return line;
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.target}>
        {line}
      </Tappable>
      {open && (
        <ChangeSheet
          activity={activity}
          description={description}
          linked={false}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.md },
});
