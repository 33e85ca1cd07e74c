import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../features/groups/queries';
import { asReceipt } from '../../features/receipts/receipts';
import { shareReceipt } from '../../features/receipts/share';
import type { Unsent } from '../../features/receipts/unsent';
import { discardUpload, retryUploads } from '../../features/receipts/writes';
import { refusalText } from '../../shared/i18n/errorText';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import { Button, Card, Column, confirm, Line, Section, Text, useAction } from '../../shared/ui';
import { Thumbnail } from './tiles';
import { mayHelpToRetry, shareLook } from './wording';

function UnsentCard({ upload }: { upload: Unsent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const { fileName, kind, description, expenseId, error } = upload;
  const file = { fileName, kind, name: t('receipts.fileName', { description }) };
  const whyGone = t(useGroup(upload.groupId).data === null ? 'receipts.groupLost' : 'receipts.rowRefused');

  const share = useAction(() => shareReceipt(session, file));
  const retry = useAction(() => retryUploads(session.store, [upload]));
  const discard = useAction(async () => {
    const question = { title: t('receipts.discardTitle'), text: t('receipts.discardText') };
    if (await confirm({ ...question, confirmLabel: t('common.discard'), danger: true }))
      await discardUpload(session.store, upload);
  });

  return (
    <Card padded>
      <Line gap="md" align="flex-start">
        <Thumbnail receipt={asReceipt(file)} />
        <Column grow gap="xs">
          <Text variant="titleMedium" numberOfLines={2}>
            {description}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {upload.groupName} · {format.moment(upload.createdAt)}
          </Text>
          <Text tone="negative">{expenseId && error ? refusalText(error) : whyGone}</Text>
        </Column>
      </Line>
      <Line wrap justify="flex-end" gap="sm">
        <Button kind="text" label={t('common.discard')} onPress={discard.run} />
        {expenseId !== null && mayHelpToRetry(upload) && (
          <Button kind="text" label={t('common.retry')} onPress={retry.run} />
        )}
        <Button kind="soft" {...shareLook()} onPress={share.run} />
      </Line>
    </Card>
  );
}

/** Receipts that did not reach the server. The user can still save each one. */
export function UnsentList({ uploads }: { uploads: Unsent[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('receipts.unsent')}>
      {uploads.map((upload) => (
        <UnsentCard key={upload.fileName} upload={upload} />
      ))}
    </Section>
  );
}
