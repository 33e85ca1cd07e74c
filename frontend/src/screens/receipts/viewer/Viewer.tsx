import { placeOf, type Member } from '@fairpenny/core/members';
import { DRAWN_PAGES, type Size } from '@fairpenny/core/receipts';
import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Receipt } from '../../../features/receipts/receipts';
import { shareReceipt } from '../../../features/receipts/share';
import { useReceiptFile } from '../../../features/receipts/useReceiptFile';
import { useFormat } from '../../../shared/i18n/format';
import { useSession } from '../../../shared/session/session';
import { THEMES } from '../../../shared/theme';
import { Column, FeedbackLayer, IconButton, lazy, Line, Text, useAction } from '../../../shared/ui';
import { labelOf, shareLook } from '../wording';
import { ReceiptPage, type Share } from './ReceiptPage';

const Pager = lazy(() => import('./Pager'));

export interface ViewerSubject {
  receipts: Receipt[];
  /** The expense's, after which a saved photo is named. */
  description: string;
  members?: readonly Member[];
}

interface ViewerProps extends ViewerSubject {
  index: number;
  onIndex(index: number): void;
  onRemove?(receipt: Receipt): void;
  onClose(): void;
}

function Toolbar({
  receipt,
  onShare,
  ...viewer
}: ViewerProps & { receipt: Receipt; onShare: Share }): ReactElement {
  const { receipts, members = [], index, onRemove, onClose } = viewer;
  const { t } = useTranslation();
  const format = useFormat();
  const { userId } = useSession();
  const file = useReceiptFile(receipt, 'full').data;
  const { row } = receipt;
  const author = row && (row.createdBy === userId ? t('common.you') : placeOf(row.createdBy, members)?.name);

  return (
    <Line pad="xs">
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <Column grow padX="xs">
        <Text role="heading" aria-level={2} aria-live="polite" variant="titleMedium" numberOfLines={1}>
          {receipts.length > 1
            ? t('receipts.position', { number: index + 1, total: receipts.length })
            : t('receipts.single')}
        </Text>
        {row && (
          <Text variant="bodySmall" tone="muted" numberOfLines={1}>
            {[format.moment(row.createdAt), author].filter(Boolean).join(' · ')}
          </Text>
        )}
      </Column>
      <IconButton {...shareLook()} disabled={!file} onPress={() => file && onShare(receipt, file)} />
      {onRemove && (
        <IconButton icon="trash-can-outline" label={t('receipts.delete')} onPress={() => onRemove(receipt)} />
      )}
    </Line>
  );
}

/** Shows receipts on the whole screen, on black in either theme. */
export function Viewer(props: ViewerProps): ReactNode {
  const { receipts, description, index, onIndex, onClose } = props;
  const dark = useTheme(THEMES.dark);
  const { t } = useTranslation();
  const session = useSession();
  const { top, bottom } = useSafeAreaInsets();
  const [sizes, setSizes] = useState<Record<string, Size>>({});
  const share = useAction<Parameters<Share>>(({ kind, name }, { fileName }) =>
    shareReceipt(session, { fileName, kind, name: name || t('receipts.fileName', { description }) }),
  );
  // A browser's Back goes to the screen beneath, where a phone's goes to the modal.
  usePreventRemove(Platform.OS === 'web', onClose);
  const current = receipts[index];
  if (!current) return null;

  const pages = receipts.map((receipt, position) => ({
    id: receipt.id,
    size: sizes[receipt.id],
    hasSmallPrint: receipt.kind === 'pdf',
    content: (
      <ReceiptPage
        receipt={receipt}
        label={labelOf(receipt, position + 1)}
        active={position === index}
        onSize={(size) => setSizes((known) => (known[receipt.id] ? known : { ...known, [receipt.id]: size }))}
        onShare={share.run}
      />
    ),
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('receipts.title')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeProvider theme={dark}>
        <Column
          grow
          style={{ backgroundColor: THEMES.dark.colors.ink, paddingTop: top, paddingBottom: bottom }}
        >
          <Toolbar {...props} receipt={current} onShare={share.run} />
          {current.kind === 'pdf' && sizes[current.id] && (
            <Column padX="lg" padY="xs">
              <Text variant="bodySmall" tone="muted" align="center">
                {t('receipts.preview', { name: labelOf(current, index + 1), pages: DRAWN_PAGES })}
              </Text>
            </Column>
          )}
          <Pager pages={pages} index={index} onIndex={onIndex} onDismiss={onClose} />
        </Column>
        <FeedbackLayer />
      </ThemeProvider>
    </Modal>
  );
}
