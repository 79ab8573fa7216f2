import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { FullPageNotice } from '@/components/FullPageNotice';
import { passRedirectOn } from '@/services/signIn/redirect';

/** Where the identity provider sends the website's pop-up. Phones never show it. */
export default function SignedInRoute(): ReactElement {
  useEffect(passRedirectOn, []);
  return (
    <FullPageNotice
      icon="log-in"
      title="You can close this window"
      message="Sign-in continues in the window where you began it."
      action={{ label: 'Open Remote Drone', onPress: () => router.replace('/') }}
    />
  );
}
