import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { usePreferences } from '../shared/device/preferences';
import { AdaptersContext } from '../shared/session/dependencies';
import { FONT_FILES, THEMES } from '../shared/theme';
import { ErrorState, FeedbackLayer, Icon, Page, type IconName } from '../shared/ui';
import { CurrentStage } from './CurrentStage';
import type { StartUp } from './startUp';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Page>
  );
}

export function App({ adapters, progress, reopen }: StartUp): ReactNode {
  const { hasTexts, stage } = useStore(progress);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const chosenTheme = usePreferences((preferences) => preferences.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[chosenTheme === 'system' ? systemTheme : chosenTheme];

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  // A browser redraws text when its font arrives. A phone does not.
  if (!hasTexts || !(fontsLoaded || fontError || Platform.OS === 'web')) return null;
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          <ErrorBoundary FallbackComponent={Crashed}>
            <CurrentStage stage={stage} onReopen={reopen} />
          </ErrorBoundary>
          <FeedbackLayer />
        </PaperProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
