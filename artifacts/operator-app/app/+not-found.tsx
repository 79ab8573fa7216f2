import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen>
      <Header title="Not found" />
      <EmptyState
        icon="compass"
        title="There is no such page"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Drones', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
