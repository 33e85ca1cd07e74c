import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { navigationRef } from '../shared/navigation/useNavigator';
import { useSession } from '../shared/session/session';
import { lazy } from '../shared/ui';
import { linkingFor } from './linking';
import { ROUTES, TABS } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const BackgroundWork = lazy(() => import('./BackgroundWork'));

/** Leaves the first screen time to draw. */
const SETTLE_MS = 300;

const SCREENS = Object.entries(ROUTES).map(([name, route]) => {
  const Screen = route.Screen as ComponentType;
  const WithParams = ({ route: { params } }: { route: { params?: object } }): ReactElement => (
    <Screen {...params} />
  );
  return <Stack.Screen key={name} name={name} component={WithParams} />;
});

/** Once the first screen stands, starts the background work and fetches the code of every other screen. */
function AfterLaunch(): ReactNode {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    async function start(): Promise<void> {
      try {
        await BackgroundWork.preload();
        setStarted(true);
        await Promise.all(Object.values({ ...TABS, ...ROUTES }).map(({ Screen }) => Screen.preload()));
      } catch {
        timer = setTimeout(start, 10 * SETTLE_MS);
      }
    }
    let timer = setTimeout(start, SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return started && <BackgroundWork />;
}

export function Navigation(): ReactElement {
  const { serverUrl } = useSession().api;
  const linking = useMemo(() => linkingFor(serverUrl), [serverUrl]);
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [dark, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Tabs} />
        {SCREENS}
      </Stack.Navigator>
      <AfterLaunch />
    </NavigationContainer>
  );
}
