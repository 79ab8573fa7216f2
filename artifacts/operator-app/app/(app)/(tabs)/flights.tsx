import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FlightsScreen } from '@/components/flights/FlightsScreen';

export default function Flights(): ReactElement {
  const { droneId } = useLocalSearchParams<{ droneId?: string }>();
  return (
    <FlightsScreen
      droneId={droneId || undefined}
      onDroneChange={(id) => router.setParams({ droneId: id })}
    />
  );
}
