import { Stack, usePathname } from 'expo-router';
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

export default function RootLayout(): ReactElement {
  const ready = useFontsReady();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  // The sign-in pop-up shares storage and cookie with its opener, and must touch neither.
  const inPopup = usePathname() === '/signed-in';

  // The stack is there from the first render, or the link that opened the app would be lost.
  return (
    <GestureRoot>
      <StatusBar style="light" />
      {serviceProblem ? (
        <FullPageNotice icon="lock" title="Cannot connect safely" message={serviceProblem} />
      ) : (
        <SessionProvider running={ready && !inPopup}>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
        </SessionProvider>
      )}
    </GestureRoot>
  );
}
