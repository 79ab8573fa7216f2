import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HandOverRecord } from '@/components/live/HandOverRecord';

export default function HandOversRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HandOverRecord droneId={id} />;
}
