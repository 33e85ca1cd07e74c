import type { Change } from '@fairpenny/core/api/sync';
import type { Row } from '@fairpenny/core/tables';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { wordingOf } from '../../features/activity/describe';
import type { Directory } from '../../features/activity/directory';
import type { WordingContext } from '../../features/activity/wording';
import { dismissRefusal, type Refusal } from '../../features/sync/status';
import { copyText } from '../../shared/device/shareText';
import { refusalText } from '../../shared/i18n/errorText';
import { useSession } from '../../shared/session/session';
import { Button, Card, confirm, Line, Text, useAction } from '../../shared/ui';

const CHANGES_SHOWN = 5;

function changeText({ table, op, baseVersion, payload }: Change, context: WordingContext): string {
  const { subject, fields } = wordingOf(table);
  const row = payload as Row;
  const saved = baseVersion ? 'edited' : 'created';
  const kind = op === 'delete' || op === 'restore' ? (`${op}d` as const) : saved;
  const values = Object.entries(fields?.(row, context) ?? {}).filter(([, value]) => value);
  return [
    t(`activity.${kind}_me`, { subject: subject(row, context) }),
    ...values.map(([label, value]) => `${label}: ${value.replaceAll('\n', ', ')}`),
  ].join('\n');
}

/** A save that the server did not take: why, and everything that the user had entered. */
export function RefusalCard({
  refusal,
  directory,
}: {
  refusal: Refusal;
  directory: Directory;
}): ReactElement {
  const { store } = useSession();
  const texts = refusal.changes.map((change) =>
    changeText(change, directory.contextFor(change.scopeId, refusal.names)),
  );
  const dismiss = useAction(async () => {
    const sure = await confirm({
      title: t('sync.dismissTitle'),
      text: t('sync.dismissText'),
      confirmLabel: t('common.discard'),
      danger: true,
    });
    if (sure) await dismissRefusal(store, refusal.id);
  });

  return (
    <Card padded>
      {refusal.scopeName ? <Text variant="titleMedium">{refusal.scopeName}</Text> : null}
      <Text tone="negative">{refusalText(refusal.error)}</Text>
      <Text selectable>{texts.slice(0, CHANGES_SHOWN).join('\n\n')}</Text>
      {texts.length > CHANGES_SHOWN && (
        <Text tone="muted">{t('sync.andMore', { count: texts.length - CHANGES_SHOWN })}</Text>
      )}
      <Line wrap justify="flex-end" gap="sm">
        <Button kind="text" label={t('sync.dismiss')} onPress={dismiss.run} />
        <Button
          kind="soft"
          icon="content-copy"
          label={t('sync.copy')}
          onPress={() => void copyText(texts.join('\n\n'))}
        />
      </Line>
    </Card>
  );
}
