import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isElsewhere, type Receipt } from '../../features/receipts/receipts';
import { useReceiptPicture } from '../../features/receipts/useReceiptFile';
import { radius, space, useColors } from '../../shared/theme';
import { Icon, layoutStyles, Line, Tappable, Text, type IconName, type Tone } from '../../shared/ui';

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

/** At this size, one invoice looks much like another. */
function PdfCaption({ name }: { name: string }): ReactElement {
  return (
    <Line gap="xs" pad="xs" style={[styles.caption, { backgroundColor: useColors().surfaceVariant }]}>
      <Icon name="file-pdf-box" size={16} tone="accent" />
      <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1.2} style={layoutStyles.shrink}>
        {name}
      </Text>
    </Line>
  );
}

/** A picture that has been seen small is fetched whole too, so that it opens at once, and offline. */
export function Thumbnail({ receipt, children }: { receipt: Receipt; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const picture = useReceiptPicture(receipt, 'thumbnail');
  useReceiptPicture(receipt, 'full', Boolean(picture?.data));

  function content(): ReactNode {
    if (isElsewhere(receipt))
      return <Sign icon="cloud-clock-outline" text={t('receipts.states.elsewhere')} />;
    if (!picture) return <Sign icon="file-pdf-box" tone="accent" text={receipt.name} />;
    if (picture.error) return <Sign icon="cloud-off-outline" text={t('receipts.notLoaded')} />;
    if (!picture.data) return <Icon name="image-outline" size={26} />;
    return (
      <>
        <Image
          source={{ uri: picture.data.uri }}
          accessibilityLabel=""
          contentPosition="top"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
        {receipt.kind === 'pdf' && <PdfCaption name={receipt.name} />}
      </>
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
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  text: { maxWidth: '94%' },
});
