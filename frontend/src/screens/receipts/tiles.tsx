import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isElsewhere, type Receipt } from '../../features/receipts/receipts';
import { useReceiptFile } from '../../features/receipts/useReceiptFile';
import { radius, space, useColors } from '../../shared/theme';
import { Icon, Tappable, Text, type IconName, type Tone } from '../../shared/ui';

function Frame({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      {children}
    </View>
  );
}

function Sign({ icon, text, tone }: { icon: IconName; text: string; tone?: Tone }): ReactElement {
  return (
    <>
      <Icon name={icon} size={26} tone={tone} />
      <Text
        variant="labelSmall"
        tone="muted"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {text}
      </Text>
    </>
  );
}

/** A photo that has been seen small is fetched whole too, so that it opens at once, and offline. */
export function Thumbnail({ receipt, children }: { receipt: Receipt; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useReceiptFile(receipt, 'thumbnail', receipt.kind === 'image');
  useReceiptFile(receipt, 'full', Boolean(data));

  function content(): ReactNode {
    if (isElsewhere(receipt))
      return <Sign icon="cloud-clock-outline" text={t('receipts.states.elsewhere')} />;
    if (receipt.kind === 'pdf') return <Sign icon="file-pdf-box" tone="accent" text={receipt.name} />;
    if (error) return <Sign icon="cloud-off-outline" text={t('receipts.notLoaded')} />;
    if (!data) return <Icon name="image-outline" size={26} />;
    return (
      <Image
        source={{ uri: data.uri }}
        accessibilityLabel=""
        contentPosition="top"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <Frame>
      {content()}
      {children}
    </Frame>
  );
}

export function PreparingTile(): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      <ActivityIndicator color={useColors().primary} aria-label={t('receipts.preparing')} />
    </Frame>
  );
}

export function AddTile({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      aria-label={t('receipts.add')}
      onPress={onPress}
      style={[styles.tile, styles.add, { borderColor: useColors().outline }]}
    >
      <Sign icon="plus" tone="accent" text={t('common.add')} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 83,
    height: 104,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  add: { borderStyle: 'dashed' },
  text: { maxWidth: '94%' },
});
