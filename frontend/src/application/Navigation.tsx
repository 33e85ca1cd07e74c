import { DarkTheme, DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  createElement,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTheme } from 'react-native-paper';
import { forgetLink } from '../shared/device/waitingLink';
import { navigationRef } from '../shared/navigation/useNavigator';
import { useSession } from '../shared/session/session';
import { dropQuestion } from '../shared/ui';
import { BackgroundWork } from './BackgroundWork';
import { linkingFor } from './linking';
import { ROUTES } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

/** Leaves the first screen time to draw. */
const SETTLE_MS = 500;

/** A link opens a screen on top of others. Those are drawn only once the user goes back to them. */
function OnceSeen({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen && children;
}

const SCREENS = Object.entries(ROUTES).map(([name, { screen }]) => {
  const WithParams = ({ route }: { route: { params?: object } }): ReactElement =>
    createElement(screen() as ComponentType, route.params);
  return <Stack.Screen key={name} name={name} component={WithParams} />;
});

function AfterLaunch(): ReactNode {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled && <BackgroundWork />;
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
      onReady={forgetLink}
      onStateChange={forgetLink}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenListeners={{ focus: dropQuestion }}
        screenLayout={({ children }) => <OnceSeen>{children}</OnceSeen>}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Home" component={Tabs} />
        {SCREENS}
      </Stack.Navigator>
      <AfterLaunch />
    </NavigationContainer>
  );
}
