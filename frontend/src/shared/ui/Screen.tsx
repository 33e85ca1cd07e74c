import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsInView, type Loading } from '../store/hooks';
import { FAB_CLEARANCE, space, useColors } from '../theme';
import { FloatingButton, IconButton, type Action } from './Button';
import { Divider } from './Card';
import { Column, layoutStyles, Line } from './layout';
import { EmptyState, Loaded } from './states';
import { Text } from './Text';

/** The ground of a screen: clear of the notch, the home bar and the keyboard, and centred when wide. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const ground = {
    backgroundColor: useColors().background,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabBar ? 0 : bottom,
  };
  return (
    <View role="main" style={[layoutStyles.grow, ground]}>
      <KeyboardAvoidingView behavior="padding" style={[layoutStyles.grow, layoutStyles.centred]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Padded content that scrolls. */
export function Scroller({
  children,
  clearOfFab,
}: {
  children: ReactNode;
  clearOfFab?: boolean;
}): ReactElement {
  return (
    <ScrollView
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, clearOfFab && styles.clearOfFab]}
    >
      {children}
    </ScrollView>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

function Header({ title, subtitle, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const inView = useIsInView();
  useEffect(() => {
    if (inView && Platform.OS === 'web')
      document.title = [title, t('common.appName')].filter(Boolean).join(' · ');
  }, [inView, title, t]);

  return (
    <Line padX="xs" style={styles.header}>
      {!isTab && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
      <Column grow padX={isTab ? 'md' : 'xs'}>
        {title ? (
          <Text role="heading" variant={isTab ? 'headlineMedium' : 'titleLarge'} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="bodySmall" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Line>
  );
}

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** False when the content brings its own list. It then gets no padding either. */
  scrolls?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  fab?: Action;
}

export function Screen({ children, scrolls = true, footer, fab, ...header }: ScreenProps): ReactElement {
  return (
    <Page>
      <Header {...header} />
      <Column grow>
        {scrolls ? <Scroller clearOfFab={Boolean(fab)}>{children}</Scroller> : children}
        {fab && <FloatingButton {...fab} />}
      </Column>
      {footer && (
        <>
          <Divider />
          <Column gap="sm" padX="lg" padY="sm">
            {footer}
          </Column>
        </>
      )}
    </Page>
  );
}

/** For a screen about one thing: stands in while it loads, and says so when it is gone. */
export function LoadedScreen<T>({
  read,
  children,
}: {
  read: Loading<T | null>;
  children(data: T): ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  if (read.data) return children(read.data);
  return (
    <Screen title="">
      <Loaded read={read}>
        {() => <EmptyState scene="search" title={t('common.goneTitle')} text={t('common.goneText')} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56 },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, gap: space.lg },
  clearOfFab: { paddingBottom: FAB_CLEARANCE },
});
