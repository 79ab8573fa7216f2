import type { z } from 'zod';
import type * as schemas from './schemas';

/** Every `ts` is ISO 8601 UTC in service time. A reading that the aircraft lacks is null. */
export type TelemetrySample = z.output<typeof schemas.telemetrySampleSchema>;
export type Telemetry = TelemetrySample & { droneId: string };

export type Command = z.output<typeof schemas.commandSchema>;
export type CommandKind = Command['kind'];
export type Sticks = Pick<Command, 'throttle' | 'yaw' | 'pitch' | 'roll'>;
export type Ack = z.output<typeof schemas.ackSchema>;

export type ControlRequest = z.output<typeof schemas.controlRequestSchema>;
export type Release = z.output<typeof schemas.releaseSchema>;
export type ReleaseReason = NonNullable<Release['reason']>;

export type GateReport = z.output<typeof schemas.gateReportSchema>;
export type SessionState = 'requesting' | GateReport['state'];
export type EndReason = NonNullable<GateReport['endReason']>;

export type Hello = z.output<typeof schemas.helloSchema>;
export type HelloReply = { droneId: string; videoPublishUrl?: string } | { error: string };
export type DroneState = z.output<typeof schemas.droneStateSchema>;

export interface GateRequest {
  sessionId: string;
  ts: string;
  operator: { id: string; displayName: string };
}

export interface SessionUpdate {
  sessionId: string;
  droneId: string;
  requestId?: string;
  state: SessionState;
  endReason?: EndReason;
  detail?: string;
}

/** The part of a drone's status that the hand-over decides. */
export interface ControlStatus extends DroneState {
  online: boolean;
  controlOwner: 'pic' | 'remote' | 'none';
  controllingUserId: string | null;
  controllingUserName?: string;
}

export interface DroneStatus extends Hello, ControlStatus {
  id: string;
  orgId: string;
  lastSeenAt: string;
  lastTelemetry: Telemetry | null;
}

/** Why the service dropped a message or is about to close the socket. */
export interface Refusal {
  event: string;
  error: string;
  message: string;
}
