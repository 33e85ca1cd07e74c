import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { use, useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { Loading } from '../store/hooks';
import { space } from '../theme';
import {
  Column,
  Divider,
  EmptyState,
  FloatingButton,
  IconButton,
  Line,
  Loaded,
  Page,
  Scroller,
  Text,
  type Action,
} from '../ui';

const useIsTab = (): boolean => use(BottomTabBarHeightContext) !== undefined;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

function Header({ title, subtitle, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useIsTab();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = [title, t('common.appName')].filter(Boolean).join(' · ');
    }, [title, t]),
  );

  return (
    <Line padX="xs" style={styles.header}>
      {!isTab && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
      <Column grow padX={isTab ? 'md' : 'xs'} style={!actions && styles.offEdge}>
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
    <Page aboveTabBar={useIsTab()}>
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

const styles = StyleSheet.create({ header: { minHeight: 56 }, offEdge: { marginRight: space.sm } });
