import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isElsewhere, type Receipt } from '../../features/receipts/receipts';
import { uploadProgress } from '../../features/receipts/sendUpload';
import { radius, space, TOUCH_TARGET, useColors } from '../../shared/theme';
import { Bar, Icon, type IconName } from '../../shared/ui';
import { Thumbnail } from './tiles';
import { labelOf } from './wording';

function stateOf(
  receipt: Receipt,
  isMoving: boolean,
): 'elsewhere' | 'uploading' | 'failed' | 'waiting' | null {
  if (isElsewhere(receipt)) return 'elsewhere';
  if (isMoving) return 'uploading';
  if (receipt.upload?.error) return 'failed';
  return receipt.upload?.uploadState === 'pending' ? 'waiting' : null;
}

function Badge({ icon, alarming }: { icon: IconName; alarming?: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: alarming ? colors.error : colors.ink, borderColor: colors.paper },
      ]}
    >
      <Icon name={icon} size={15} color={alarming ? colors.onError : colors.paper} />
    </View>
  );
}

interface ReceiptTileProps {
  receipt: Receipt;
  number: number;
  onOpen(): void;
  onRemove?(): void;
}

export function ReceiptTile({ receipt, number, onOpen, onRemove }: ReceiptTileProps): ReactElement {
  const { t } = useTranslation();
  const { backdrop } = useColors();
  const progress = useStore(uploadProgress, (fractions) => fractions[receipt.fileName ?? '']);
  const state = stateOf(receipt, progress !== undefined);
  const label = labelOf(receipt, number);

  return (
    <View>
      <Pressable
        role="button"
        aria-label={state ? `${label}, ${t(`receipts.states.${state}`)}` : label}
        onPress={onOpen}
        style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
      >
        <Thumbnail receipt={receipt}>
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.overlay,
              state === 'uploading' && [styles.moving, { backgroundColor: backdrop }],
            ]}
          >
            {state === 'uploading' && <Bar fraction={progress ?? 0} />}
            {state === 'waiting' && <Badge icon="cloud-upload-outline" />}
            {state === 'failed' && <Badge alarming icon="exclamation-thick" />}
          </View>
        </Thumbnail>
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t('receipts.removeNamed', { name: label })}
          onPress={onRemove}
          style={({ pressed }) => [styles.corner, pressed && styles.pressed]}
        >
          <Badge icon="close" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.md },
  pressed: { opacity: 0.6 },
  overlay: { padding: space.xs },
  moving: { justifyContent: 'center', padding: space.sm },
  badge: {
    width: 24,
    height: 24,
    borderWidth: 1,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
    alignItems: 'flex-end',
  },
});
