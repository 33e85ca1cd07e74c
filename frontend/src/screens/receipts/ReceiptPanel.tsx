import { LIMITS } from '@fairpenny/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Receipt } from '../../features/receipts/receipts';
import {
  Card,
  Column,
  IconButton,
  ignoreSecondTap,
  Line,
  ListRow,
  Section,
  useAction,
} from '../../shared/ui';
import { ProblemNotices, UploadNotices } from './notices';
import { ReceiptTile } from './ReceiptTile';
import { askSourceOnIos, SourceSheet } from './SourceSheet';
import { AddTile, PreparingTile } from './tiles';
import { useAdding, type AddingHandlers } from './useAdding';
import { useViewed } from './useViewed';
import { Viewer, type ViewerSubject } from './viewer/Viewer';

interface ReceiptPanelProps extends AddingHandlers, ViewerSubject {
  mode: 'draft' | 'saved' | 'readOnly';
  onRemove(receipt: Receipt): Promise<void>;
}

/** Thumbnails that open the viewer, and the ways to add more. Without receipts it is a single row. */
export function ReceiptPanel({ mode, onAdd, onBusy, onRemove, ...subject }: ReceiptPanelProps): ReactNode {
  const { t } = useTranslation();
  const { receipts } = subject;
  const adding = useAdding(receipts.length, { onAdd, onBusy });
  const remove = useAction(async (receipt: Receipt) => {
    await onRemove(receipt);
    ignoreSecondTap();
  });
  const [viewed, setViewed] = useViewed(receipts);

  const isEmpty = receipts.length + adding.preparing === 0;
  if (isEmpty && mode === 'readOnly') return null;
  const hasRoom =
    mode !== 'readOnly' && adding.preparing === 0 && receipts.length < LIMITS.receiptsPerExpense;
  const choose = (): void => (Platform.OS === 'ios' ? askSourceOnIos(adding.pick) : adding.setChoosing(true));

  return (
    <Column gap="sm">
      {isEmpty ? (
        <Card>
          <Line>
            <Column grow>
              <ListRow icon="paperclip" title={t('receipts.add')} right={null} onPress={choose} />
            </Column>
            <Column padX="xs">
              <IconButton
                icon="camera-outline"
                label={t('receipts.photograph')}
                onPress={() => adding.pick('camera')}
              />
            </Column>
          </Line>
        </Card>
      ) : (
        <Section title={t('receipts.title')}>
          <Line wrap gap="sm">
            {receipts.map((receipt, index) => (
              <ReceiptTile
                key={receipt.id}
                receipt={receipt}
                number={index + 1}
                onOpen={() => setViewed(index)}
                onRemove={mode === 'draft' ? () => remove.run(receipt) : undefined}
              />
            ))}
            {Array.from({ length: adding.preparing }, (_, index) => (
              <PreparingTile key={index} />
            ))}
            {hasRoom && <AddTile onPress={choose} />}
          </Line>
          <UploadNotices receipts={receipts} onRemove={mode === 'readOnly' ? undefined : remove.run} />
        </Section>
      )}
      <ProblemNotices problems={adding.problems} onDismiss={adding.dismissProblems} />
      {adding.choosing && <SourceSheet onPick={adding.pick} onClose={() => adding.setChoosing(false)} />}
      {viewed !== null && (
        <Viewer
          {...subject}
          index={viewed}
          onIndex={setViewed}
          onRemove={mode === 'readOnly' ? undefined : remove.run}
          onClose={() => setViewed(null)}
        />
      )}
    </Column>
  );
}
