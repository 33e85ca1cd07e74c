import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { finishSignOut } from '../features/auth/finishSignOut';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { usePreferences } from '../shared/device/preferences';
import { currentLanguage, switchLanguage } from '../shared/i18n/language';
import { useAccount } from '../shared/session/account';
import { AdaptersContext, type Adapters } from '../shared/session/dependencies';
import { FONT_FILES, THEMES } from '../shared/theme';
import { ErrorState, FeedbackLayer, Icon, Page, type IconName } from '../shared/ui';
import { DeviceData } from './DeviceData';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

/** Whether the stored settings and the texts of the chosen language are there. */
function useDeviceState(): boolean {
  const language = usePreferences((preferences) => preferences.language);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([usePreferences.loaded, useAccount.loaded]).then(async () => {
      await switchLanguage(usePreferences.getState().language);
      if (Platform.OS === 'web') document.documentElement.lang = currentLanguage();
      setReady(true);
    });
  }, [language]);
  return ready;
}

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Page>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const ready = useDeviceState();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const account = useAccount((state) => state.account);
  const chosenTheme = usePreferences((preferences) => preferences.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[chosenTheme === 'system' ? systemTheme : chosenTheme];

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  useEffect(() => void useAccount.loaded.then(() => finishSignOut(adapters.tokens)), [adapters]);

  // A browser redraws text when its font arrives. A phone does not.
  if (!ready || !(fontsLoaded || fontError || Platform.OS === 'web')) return null;
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          <ErrorBoundary FallbackComponent={Crashed}>
            {account ? <DeviceData key={account.userId} account={account} /> : <WelcomeScreen />}
          </ErrorBoundary>
          <FeedbackLayer />
        </PaperProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
