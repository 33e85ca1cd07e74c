import { groupBy } from '@fairpenny/core/collections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Receipt } from '../../features/receipts/receipts';
import { retryUploads } from '../../features/receipts/writes';
import { useSyncStatus } from '../../features/sync/status';
import { refusalText } from '../../shared/i18n/errorText';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import { Column, Notice, Text, useAction } from '../../shared/ui';
import type { Problem } from './useAdding';
import { labelOf, mayHelpToRetry } from './wording';

const NAMES_SHOWN = 3;

/** Why picked files were not added: one notice for each reason. */
export function ProblemNotices({
  problems,
  onDismiss,
}: {
  problems: Problem[];
  onDismiss(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return [...groupBy(problems, (problem) => problem.reason)].map(([reason, alike]) => {
    const names = alike.flatMap(({ fileName }) => fileName || []);
    const files =
      names.length > NAMES_SHOWN ? t('receipts.manyFiles', { number: names.length }) : format.list(names);
    return (
      <Notice
        key={reason}
        kind="error"
        text={files ? t('receipts.notAdded', { files, reason }) : reason}
        actions={[
          { label: t('common.close'), onPress: onDismiss },
          ...alike.flatMap(({ remedy }) => remedy ?? []),
        ]}
      />
    );
  });
}

/** Says nothing while uploads go well. */
export function UploadNotices({
  receipts,
  onRemove,
}: {
  receipts: Receipt[];
  onRemove?(receipt: Receipt): void;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const offline = useSyncStatus().phase === 'offline';
  const uploads = receipts.flatMap(({ upload }) => upload ?? []);
  const failed = uploads.filter(mayHelpToRetry);
  const failure = failed[0]?.error;
  const retry = useAction(() => retryUploads(store, failed));
  const isWaiting = failed.length > 0 || uploads.some(({ uploadState }) => uploadState === 'pending');

  return (
    <>
      {offline && isWaiting && (
        <Column padX="xs">
          <Text variant="bodySmall" tone="muted">
            {t('receipts.savedOffline')}
          </Text>
        </Column>
      )}
      {!offline && failure && (
        <Notice
          kind="error"
          text={t('receipts.failedBecause', { reason: refusalText(failure) })}
          actions={[{ label: t('common.retry'), onPress: retry.run }]}
        />
      )}
      {receipts.map(
        (receipt, index) =>
          receipt.upload?.error &&
          !mayHelpToRetry(receipt.upload) && (
            <Notice
              key={receipt.id}
              kind="error"
              text={`${labelOf(receipt, index + 1)}: ${refusalText(receipt.upload.error)}`}
              actions={onRemove && [{ label: t('receipts.remove'), onPress: () => onRemove(receipt) }]}
            />
          ),
      )}
    </>
  );
}
