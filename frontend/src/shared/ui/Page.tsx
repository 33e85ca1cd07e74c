import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAB_CLEARANCE, space, useColors } from '../theme';
import { layoutStyles } from './layout';

/** The ground of a screen: clear of the notch, the home bar and the keyboard, and centred when wide. */
export function Page({
  children,
  aboveTabBar,
}: {
  children: ReactNode;
  aboveTabBar?: boolean;
}): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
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

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, gap: space.lg },
  clearOfFab: { paddingBottom: FAB_CLEARANCE },
});
