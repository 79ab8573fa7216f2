import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignInScreen } from '@/components/signIn/SignInScreen';
import { useSessionStatus } from '@/context/SessionContext';
import { pathInApp } from '@/utils/pathInApp';

export default function SignInRoute(): ReactElement | null {
  const status = useSessionStatus();
  const { next } = useLocalSearchParams();

  if (status === 'starting') return null;
  if (status === 'signedIn') return <Redirect href={pathInApp(next)} />;
  return <SignInScreen refused={status === 'refused'} />;
}
