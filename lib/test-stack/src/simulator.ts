import type { Command, CommandKind, Sticks, TelemetrySample } from '@remote-drone/link-protocol';
import { bodyOf, request } from './http';
import { Program } from './program';
import { waitFor } from './wait';

type Action =
  | 'enable'
  | 'disable'
  | 'reclaim'
  | 'takeoff'
  | 'land'
  | 'deny'
  | 'ignore'
  | 'allow'
  | 'pause-telemetry'
  | 'resume-telemetry'
  | 'low-battery'
  | 'battery';

export interface SimulatorState {
  droneId: string | null;
  owner: 'pic' | 'remote';
  doing: CommandKind | 'failsafe';
  sticks: Sticks;
  telemetry: TelemetrySample;
}

export type ReceivedCommand = Command & { receivedAt: number; applied: boolean };

/** The gate grants nothing for 2 s after the pilot last steered, and a take-off is steering. */
const SETTLED_MS = 2500;

/** The simulator program, driven through its console. */
export class Simulator extends Program {
  /** Empty until the service has greeted the drone. */
  droneId = '';

  async act(action: Action, json: object = {}): Promise<void> {
    bodyOf(await request(`${this.url}/actions/${action}`, { json }));
  }

  async state(): Promise<SimulatorState> {
    return bodyOf(await request<SimulatorState>(`${this.url}/state`));
  }

  async commands(): Promise<ReceivedCommand[]> {
    return bodyOf(await request<ReceivedCommand[]>(`${this.url}/commands`));
  }

  async waitForDrone(): Promise<string> {
    this.droneId = await waitFor(async () => (await this.state()).droneId, 'the drone to connect');
    return this.droneId;
  }

  /** Takes off and enables remote operation. Resolves once a request for control would be granted. */
  async hover(): Promise<void> {
    await this.act('takeoff');
    await waitUntilHovering(this);
    await this.act('enable');
  }
}

export async function waitUntilHovering(aircraft: Pick<Simulator, 'state'>): Promise<void> {
  let stillSinceMs = Infinity;
  const settled = async (): Promise<boolean> => {
    const { isFlying, vSpeed, altAgl, ts } = (await aircraft.state()).telemetry;
    const still = isFlying && Number(altAgl) > 1 && Math.abs(Number(vSpeed)) < 0.1;
    stillSinceMs = still ? Math.min(stillSinceMs, Date.parse(ts)) : Infinity;
    return Date.parse(ts) - stillSinceMs >= SETTLED_MS;
  };
  await waitFor(settled, 'the aircraft to hover', 40_000);
}
