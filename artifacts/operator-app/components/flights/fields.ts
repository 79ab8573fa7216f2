import type { Drone } from '@remote-drone/rest-contract/client';
import type { Day } from './days';

export const ALL_DRONES = 'All drones';

export interface DroneFieldProps {
  drones: readonly Pick<Drone, 'id' | 'name'>[];
  value: string | undefined;
  onChange: (droneId: string | undefined) => void;
}

export interface DayFieldProps {
  label: string;
  value: Day | undefined;
  onChange: (day: Day | undefined) => void;
}
