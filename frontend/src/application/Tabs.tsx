import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../features/comments/unread';
import { radius, space, useColors } from '../shared/theme';
import { CountBadge, Icon, layoutStyles, Line, Tappable, Text } from '../shared/ui';
import { TABS, type TabName } from './routes';

const Tab = createBottomTabNavigator();

const ICONS = { Groups: 'account-group', Budget: 'wallet', Activity: 'bell', Settings: 'cog' } as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const unread = useUnreadCount();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      <Line role="tablist" style={layoutStyles.centred}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && { backgroundColor: colors.primaryContainer }]}>
                <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} />
              </View>
              <Text variant="labelSmall" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`common.tabs.${name}`)}
              </Text>
              {name === 'Activity' && (
                <View style={styles.badge}>
                  <CountBadge count={unread} />
                </View>
              )}
            </Tappable>
          );
        })}
      </Line>
    </View>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: {
    width: 56,
    height: 28,
    borderRadius: radius.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: space.xs, left: '55%' },
});
