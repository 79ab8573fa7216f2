import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullPageNotice } from '@/components/FullPageNotice';
import { SessionProvider } from '@/context/SessionContext';
import { ToastProvider } from '@/context/ToastContext';
import { useFontsReady } from '@/hooks/useFontsReady';
import { keepShellOffline } from '@/services/cache/shell';
import { serviceProblem } from '@/services/service';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

void SplashScreen.preventAutoHideAsync();
keepShellOffline();

export default function RootLayout(): ReactElement | null {
  const ready = useFontsReady();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      {serviceProblem ? (
        <FullPageNotice icon="lock" title="Cannot connect safely" message={serviceProblem} />
      ) : (
        <SessionProvider>
          <ToastProvider>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          </ToastProvider>
        </SessionProvider>
      )}
    </GestureHandlerRootView>
  );
}
