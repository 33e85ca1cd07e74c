import { toPrintedIban } from '@fairpenny/core/banking';
import type { Transfer } from '@fairpenny/core/settling';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Group } from '../../features/groups/queries';
import { copyText } from '../../shared/device/shareText';
import { amountText } from '../../shared/forms';
import { useFormat } from '../../shared/i18n/format';
import { Button, Card, IconButton, ListRow, QrCode, Sheet, Text } from '../../shared/ui';
import type { TransferQr } from './transferQr';
import { transferText } from './wording';

interface QrSheetProps {
  group: Group;
  transfer: Transfer;
  qr: TransferQr;
  onPaid(): void;
  onClose(): void;
}

export function QrSheet({ group, transfer, qr, onPaid, onClose }: QrSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const details = [
    { label: t('settling.qr.recipient'), shown: qr.name },
    { label: t('settling.iban.label'), shown: toPrintedIban(qr.iban), copied: qr.iban },
    {
      label: t('common.amount'),
      shown: format.money(transfer.amountMinor, group.currency),
      copied: amountText(transfer.amountMinor, group.currency),
    },
    { label: t('settling.qr.reference'), shown: group.name },
  ];
  return (
    <Sheet
      title={transferText('pays', group, transfer)}
      onClose={onClose}
      footer={<Button label={t('settling.markPaid')} onPress={onPaid} />}
    >
      <QrCode value={qr.payload} label={t('settling.qr.label')} />
      <Text tone="muted" align="center">
        {t('settling.qr.hint')}
      </Text>
      <Card>
        {details.map(({ label, shown, copied = shown }) => (
          <ListRow
            key={label}
            title={shown}
            subtitle={label}
            right={
              <IconButton
                icon="content-copy"
                label={t('settling.qr.copy', { label })}
                onPress={() => void copyText(copied)}
              />
            }
          />
        ))}
      </Card>
    </Sheet>
  );
}
