import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DroneLive } from '@/components/live/DroneLive';

export default function DroneLiveRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* A thumb on the left stick must never swipe the screen away. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <DroneLive key={id} droneId={id} />
    </>
  );
}
