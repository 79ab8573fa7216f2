import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { FullPageNotice } from '@/components/FullPageNotice';
import { GestureRoot } from '@/components/GestureRoot';
import { SessionProvider } from '@/context/SessionContext';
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
    <GestureRoot>
      <StatusBar style="light" />
      {serviceProblem ? (
        <FullPageNotice icon="lock" title="Cannot connect safely" message={serviceProblem} />
      ) : (
        <SessionProvider>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        </SessionProvider>
      )}
    </GestureRoot>
  );
}
