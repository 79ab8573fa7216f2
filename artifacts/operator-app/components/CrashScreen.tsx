import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { files } from '@/services/cache/files';
import { OfflineStore } from '@/services/cache/OfflineStore';
import { FullPageNotice } from './FullPageNotice';

/** By the time this shows, the screens have unmounted, which releases any control. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // Saved data may be what broke the screen, and would break it again at every start.
  const restart = (): void => void new OfflineStore(files).clear().then(retry);

  return (
    <FullPageNotice
      icon="alert-triangle"
      title="Something went wrong"
      message="If you were flying, the drone holds and goes back to its pilot in command."
      action={{ label: 'Restart the app', onPress: restart }}
    />
  );
}
