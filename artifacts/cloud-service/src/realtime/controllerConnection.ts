import { isDatabaseOutage } from '@remote-drone/database';
import {
  normaliseTelemetry,
  type Hello,
  type HelloReply,
  type TelemetrySample,
} from '@remote-drone/link-protocol';
import {
  ackSchema,
  droneStateSchema,
  gateReportSchema,
  helloSchema,
  telemetrySampleSchema,
} from '@remote-drone/link-protocol/schemas';
import type { z } from 'zod';
import { Connection, type Admission } from './connection';
import { CONTROLLER_RATE, MAX_DRONES_PER_ORGANISATION, MAX_TELEMETRY_LEAD_MS } from './limits';
import type { ControllerMessage, DroneController, DroneIdentity, LiveDrone } from './liveDrone';

export type VideoPublishUrl = (drone: DroneIdentity) => string | undefined;

/** A controller app's socket. After its hello it speaks for one drone. */
export class ControllerConnection extends Connection implements DroneController {
  private drone: LiveDrone | null = null;
  private newestSampleMs = 0;

  constructor(
    admission: Admission,
    private readonly videoPublishUrl: VideoPublishUrl,
  ) {
    super(admission, CONTROLLER_RATE);
    this.inbox.on<Hello, HelloReply>(
      'drone:hello',
      helloSchema,
      (hello, reply) => this.inbox.holdDuring(this.greet(hello, reply)),
      (error) => ({ error }),
    );
    this.onDrone('telemetry', telemetrySampleSchema, (drone, sample) => this.take(drone, sample));
    this.onDrone('drone:state', droneStateSchema, (drone, reported) =>
      drone.dispatch({ type: 'droneStateReported', reported }),
    );
    this.onDrone('control:state', gateReportSchema, (drone, report) =>
      drone.dispatch({ type: 'gateReported', report }),
    );
    this.onDrone('control:ack', ackSchema, (drone, ack) =>
      drone.dispatch({ type: 'ackReceived', ack }),
    );
    this.socket.on('disconnect', () => this.drone?.disconnect(this));
  }

  deliver({ event, payload }: ControllerMessage): void {
    this.socket.emit(event, payload);
  }

  replace(): void {
    this.socket.emit('drone:replaced');
    this.socket.disconnect(true);
  }

  protected get inSession(): boolean {
    return this.drone?.inSession ?? false;
  }

  private onDrone<Payload>(
    event: string,
    schema: z.ZodType<Payload>,
    handle: (drone: LiveDrone, payload: Payload) => void,
  ): void {
    this.inbox.on(event, schema, (payload) => {
      if (this.drone) return handle(this.drone, payload);
      this.inbox.refuse({ event, error: 'hello_required', message: 'Send drone:hello first' });
    });
  }

  private async greet(hello: Hello, reply: (answer: HelloReply) => void): Promise<void> {
    if (this.drone) return reply({ error: 'This connection already speaks for a drone' });
    let drone: LiveDrone | null;
    try {
      drone = await this.fleet.register(hello);
    } catch (error) {
      if (!isDatabaseOutage(error)) throw error;
      return reply({ error: 'A new drone cannot be recorded right now' });
    }
    if (!drone) {
      return reply({ error: `An organisation may have ${MAX_DRONES_PER_ORGANISATION} drones` });
    }
    if (!this.socket.connected) return;
    if (!drone.connect(this, this.principal.userId, hello)) {
      return reply({ error: "Another user's controller is connected to this drone" });
    }
    this.drone = drone;
    reply({ droneId: drone.identity.id, videoPublishUrl: this.videoPublishUrl(drone.identity) });
  }

  private take(drone: LiveDrone, sample: TelemetrySample): void {
    const sampledAtMs = Date.parse(sample.ts);
    const horizonMs = Date.now() + MAX_TELEMETRY_LEAD_MS;
    // If the newest sample lies beyond the horizon, the service's own clock has been set back.
    const earliestMs = this.newestSampleMs > horizonMs ? 0 : this.newestSampleMs;
    if (sampledAtMs < earliestMs || sampledAtMs > horizonMs) {
      const message = 'ts must be in service time, and not before that of the last sample';
      return this.inbox.refuse({ event: 'telemetry', error: 'wrong_time', message });
    }
    this.newestSampleMs = sampledAtMs;
    drone.receiveTelemetry(normaliseTelemetry(drone.identity.id, sample), sampledAtMs);
  }
}
