import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FlightDetail } from '@/components/flights/FlightDetail';

export default function Flight(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FlightDetail key={id} id={id} />;
}
