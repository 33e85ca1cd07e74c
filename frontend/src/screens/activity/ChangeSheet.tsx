import { hasMovedOut } from '@fairpenny/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordingOf, type Description } from '../../features/activity/describe';
import { useSubject } from '../../features/activity/queries';
import type { Activity } from '../../features/activity/wording';
import { restoreFromHistory, restoreRow } from '../../features/activity/writes';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Button, Card, Column, Line, Notice, notify, Sheet, Text, useAction } from '../../shared/ui';
import { confirmConsequences } from '../settling/confirmConsequences';

interface ChangeSheetProps {
  activity: Activity;
  description: Description;
  /** False on the subject's own screen. */
  linked?: boolean;
  onClose(): void;
}

/** What an entry changed, from what to what, with the way to take it back. */
export function ChangeSheet({
  activity,
  description,
  linked = true,
  onClose,
}: ChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { store } = useSession();
  const { open, staysDeleted } = wordingOf(activity.refTable);
  const subject = useSubject(activity);
  const isElsewhere = Boolean(subject && hasMovedOut(subject));
  const { differences } = description;
  const mode = activity.kind === 'overruled' ? 'lost' : 'edit';
  // What the server did by itself, such as putting in a final rate, it would only do again.
  const restorable =
    differences.length > 0 &&
    (activity.kind === 'lapsed' || Boolean(activity.createdBy ?? activity.updatedBy));
  const state = restorable ? ((mode === 'lost' ? activity.after : activity.before) ?? undefined) : undefined;

  const restore = useAction(async () => {
    if (!(await confirmConsequences(store, activity.scopeId, (edit) => restoreRow(edit, activity, state))))
      return;
    await restoreFromHistory(store, activity, state);
    onClose();
    notify(t('activity.restoredDone'));
  });

  const footer = (
    <>
      {!isElsewhere && (state || (subject?.deleted && !staysDeleted)) && (
        <Button
          kind="soft"
          icon="restore"
          label={state ? t(`activity.${mode}.restore`) : t('common.restore')}
          busy={restore.busy}
          onPress={restore.run}
        />
      )}
      {linked && open && (
        <Button
          label={t('common.open')}
          onPress={() => {
            onClose();
            open(activity, navigator);
          }}
        />
      )}
    </>
  );

  return (
    <Sheet title={t(`activity.${mode}.title`)} onClose={onClose} footer={footer}>
      <Column gap="xs">
        <Text variant="bodyLarge">{description.sentence}</Text>
        <Text tone="muted">
          {[format.moment(activity.createdAt), description.amount].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {isElsewhere && <Notice icon="swap-horizontal" text={t('budget.isMoved')} />}
      {differences.length > 0 && (
        <Card>
          {differences.map((difference) => (
            <Column key={difference.label} gap="xs" padX="lg" padY="md">
              <Text variant="titleSmall">{difference.label}</Text>
              <Line gap="md" align="flex-start">
                {(['before', 'after'] as const).map((side) => (
                  <Column key={side} grow>
                    <Text variant="bodySmall" tone="muted">
                      {t(`activity.${mode}.${side}`)}
                    </Text>
                    <Text figures selectable>
                      {difference[side] || '–'}
                    </Text>
                  </Column>
                ))}
              </Line>
            </Column>
          ))}
        </Card>
      )}
    </Sheet>
  );
}
