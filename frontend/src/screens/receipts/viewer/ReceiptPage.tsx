import { hasCode } from '@fairpenny/core/errors';
import type { Size } from '@fairpenny/core/receipts';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HeldFile } from '../../../features/receipts/files';
import { isElsewhere, type Receipt } from '../../../features/receipts/receipts';
import { useReceiptFile, useReceiptPicture } from '../../../features/receipts/useReceiptFile';
import { errorText } from '../../../shared/i18n/errorText';
import { Button, Column, IconTile, layoutStyles, Spinner, Text, type IconName } from '../../../shared/ui';

export type Share = (receipt: Receipt, file: HeldFile) => void;

interface MessageProps {
  icon: IconName;
  title: string;
  text?: string;
  children?: ReactNode;
}

function Message({ icon, title, text, children }: MessageProps): ReactElement {
  return (
    <Column grow align="center" justify="center" gap="md" pad="xxl">
      <IconTile name={icon} size={88} />
      <Text variant="titleLarge" align="center" style={layoutStyles.centred}>
        {title}
      </Text>
      {text ? (
        <Text variant="bodyLarge" tone="muted" align="center">
          {text}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

interface ReceiptPageProps {
  receipt: Receipt;
  label: string;
  /** False for the neighbours that wait off screen. */
  active: boolean;
  onSize(size: Size): void;
  onShare: Share;
}

export function ReceiptPage({ receipt, label, active, onSize, onShare }: ReceiptPageProps): ReactElement {
  const { t } = useTranslation();
  const picture = useReceiptPicture(receipt, 'full', active);
  const original = useReceiptFile(receipt, 'full', active);
  const { data: file, error, refetch } = picture ?? original;

  if (isElsewhere(receipt))
    return (
      <Message
        icon="cloud-clock-outline"
        title={t('receipts.states.elsewhere')}
        text={t('receipts.elsewhereText')}
      />
    );
  if (hasCode(error, 'not_found')) return <Message icon="image-off-outline" title={t('receipts.gone')} />;
  if (error) {
    return (
      <Message icon="cloud-off-outline" title={t('receipts.notOnDevice')} text={errorText(error)}>
        <Button kind="soft" label={t('common.retry')} disabled={!active} onPress={refetch} />
      </Message>
    );
  }
  if (!picture) {
    return (
      <Message icon="file-pdf-box" title={label}>
        <Button
          label={t('receipts.openPdf')}
          busy={active && !file}
          disabled={!active}
          onPress={() => file && onShare(receipt, file)}
        />
      </Message>
    );
  }
  if (!file) return <Spinner />;
  return (
    <Image
      source={{ uri: file.uri }}
      accessibilityLabel={label}
      contentFit="contain"
      allowDownscaling={false}
      cachePolicy="none"
      draggable={false}
      onLoad={({ source: { width, height } }) => onSize({ width, height })}
      style={layoutStyles.grow}
    />
  );
}
