import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AuthProvider } from '@/context/AuthContext';
import { LinkProvider } from '@/context/LinkContext';
import { useSessionStatus } from '@/context/SessionContext';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement | null {
  const status = useSessionStatus();

  if (status === 'starting') return null;
  if (status !== 'signedIn') return <ToSignIn andBack={status !== 'signedOut'} />;
  return (
    <AuthProvider>
      <LinkProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </LinkProvider>
    </AuthProvider>
  );
}

function ToSignIn({ andBack }: { andBack: boolean }): ReactElement {
  // Read once: the redirect itself changes the address.
  const [here] = useState(useUnstableGlobalHref());
  const params = andBack && here !== '/' ? { next: here } : {};
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}
