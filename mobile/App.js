import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { OfflineShell } from './src/offline/OfflineShell';
import { CrashGuard } from './src/components/ui/CrashGuard';
import { DialogHost } from './src/components/ui/Dialog';
import { TapShield } from './src/components/ui/TapShield';
import { ToastHost } from './src/components/ui/Toast';
import { AppGestureRoot } from './src/components/ui/useGestureParts';
import { useLanguage } from './src/hooks/useLanguage';
import { AppNavigation } from './src/navigation/AppNavigation';
import { restoreSession } from './src/store/account';
import { useSession } from './src/store/session';
import { ThemeRoot, useTheme } from './src/theme';

SplashScreen.preventAutoHideAsync();

export const App = () => (
  <ThemeRoot>
    <ThemedApp />
  </ThemeRoot>
);

function ThemedApp() {
  const { colors, dark } = useTheme();
  const restored = useSession((session) => session.restored);
  const hasWords = useLanguage();
  const isReady = restored && hasWords;

  useEffect(() => {
    restoreSession();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <AppGestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <CrashGuard>
          <QueryClientProvider client={queryClient}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            {isReady && <AppNavigation />}
            <ToastHost />
            <DialogHost />
            <TapShield />
            {hasWords && <OfflineShell />}
          </QueryClientProvider>
        </CrashGuard>
      </SafeAreaProvider>
    </AppGestureRoot>
  );
}
