import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './src/i18n';
import { queryClient } from './src/api/queryClient';
import { OfflineShell } from './src/offline/OfflineShell';
import { CrashGuard } from './src/components/ui/CrashGuard';
import { DialogHost } from './src/components/ui/Dialog';
import { TapShield } from './src/components/ui/TapShield';
import { ToastHost } from './src/components/ui/Toast';
import { AppGestureRoot } from './src/components/ui/useGestureParts';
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

  useEffect(() => {
    restoreSession().finally(SplashScreen.hideAsync);
  }, []);

  return (
    <AppGestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <CrashGuard>
          <QueryClientProvider client={queryClient}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            {restored && <AppNavigation />}
            <ToastHost />
            <DialogHost />
            <TapShield />
            <OfflineShell />
          </QueryClientProvider>
        </CrashGuard>
      </SafeAreaProvider>
    </AppGestureRoot>
  );
}
