import { z } from 'zod';
import type { Simulator } from '../simulator';

/** Becomes the reply `{error, message}`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const batterySchema = z.object({ pct: z.number().min(0).max(100) });

const actions: Record<string, (simulator: Simulator, body: unknown) => unknown> = {
  enable: ({ controller }) => controller.setRemoteEnabled(true),
  disable: ({ controller }) => controller.setRemoteEnabled(false),
  reclaim: ({ controller }) => controller.reclaim(),
  reconnect: ({ controller }) => controller.connect(),
  takeoff: ({ aircraft }) => {
    if (!aircraft.takeOff())
      throw new Refusal(409, 'battery_low', 'The battery is too low to take off.');
  },
  land: ({ aircraft }) => aircraft.land(),

  allow: (simulator) => (simulator.answer = 'allow'),
  deny: (simulator) => (simulator.answer = 'deny'),
  ignore: (simulator) => (simulator.answer = 'ignore'),

  'pause-telemetry': ({ aircraft }) => (aircraft.telemetryPaused = true),
  'resume-telemetry': ({ aircraft }) => (aircraft.telemetryPaused = false),
  'low-battery': ({ aircraft }) => aircraft.startFailsafeReturn(),
  battery: ({ aircraft }, body) => {
    const { data } = batterySchema.safeParse(body);
    if (!data) throw new Refusal(400, 'invalid_request', 'Send {"pct": N}, with N from 0 to 100.');
    aircraft.setBattery(data.pct);
  },
};

export function act(simulator: Simulator, name: string, body: unknown): void {
  if (!Object.hasOwn(actions, name)) {
    throw new Refusal(404, 'not_found', `The actions are: ${Object.keys(actions).join(', ')}.`);
  }
  actions[name]?.(simulator, body);
}
