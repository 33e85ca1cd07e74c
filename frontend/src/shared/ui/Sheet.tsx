import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useColors } from '../theme';
import { IconButton } from './Button';
import { useFeedback } from './feedback';
import { FeedbackLayer } from './FeedbackLayer';
import { Column, layoutStyles, Line } from './layout';
import { Scroller } from './Page';
import { ignoreSecondTap } from './TapShield';
import { Text } from './Text';
import { useSheetStacking } from './useSheetStacking';

const RISE = { distance: 48, milliseconds: 140 };

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** False when the content brings its own list. It then gets no padding either. */
  scrolls?: boolean;
  /** Keeps its height while the content changes, as a search wants. */
  tall?: boolean;
  footer?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. A sheet opened from it is rendered inside it. */
export function Sheet({ title, onClose, children, scrolls = true, tall, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { modalProps, isReady } = useSheetStacking();
  const [translateY] = useState(() => new Animated.Value(RISE.distance));
  useLayoutEffect(() => {
    ignoreSecondTap();
    return ignoreSecondTap;
  }, []);
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: RISE.milliseconds,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);
  // A snackbar from before would lie across the sheet's content.
  useEffect(() => useFeedback.setState({ snack: null }), []);
  const look = {
    backgroundColor: colors.background,
    marginTop: top + space.xxl,
    paddingBottom: bottom,
    transform: [{ translateY }],
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      {...modalProps}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.place}>
        <Animated.View style={[layoutStyles.centred, styles.sheet, tall && styles.tall, look]}>
          <Line gap="sm" style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="titleLarge"
              numberOfLines={2}
              style={[layoutStyles.grow, styles.title]}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Line>
          {isReady && (scrolls ? <Scroller>{children}</Scroller> : children)}
          {footer && (
            <Column gap="sm" padX="lg" padY="sm">
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <FeedbackLayer />
    </Modal>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    overflow: 'hidden',
  },
  tall: { flexBasis: 680 },
  header: { padding: space.sm, paddingLeft: space.lg + space.xs },
  title: { marginVertical: space.sm },
});
