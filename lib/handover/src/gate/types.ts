import type {
  Command,
  ControllerToService,
  GateReport,
  GateRequest,
  Message,
  Release,
  Sticks,
} from '@remote-drone/link-protocol';
import type { Step } from '../machine';

export type Intent = { kind: 'sticks'; sticks: Sticks } | { kind: 'hold' | 'rth' | 'land' };

export interface AircraftCondition {
  isFlying: boolean;
  /** The aircraft is acting on its own, as in a low-battery return. */
  inFailsafe: boolean;
  /** The pilot in command (PIC) is giving flight input. */
  picSteering: boolean;
}

export interface GateSession {
  id: string;
  operator: GateRequest['operator'];
  highestSeq: number;
  /** Both timers run from here: the last fresh command, or before any, the grant. */
  aliveAtMs: number;
  /** What the operator wants. A stall pauses it; only the operator or a touchdown replaces it. */
  intent: Intent;
  /** What the aircraft was last told. Null until the hand-over begins. */
  following: Intent | null;
}

export interface GateState {
  remoteEnabled: boolean;
  reclaimed: boolean;
  aircraft: AircraftCondition;
  picSteeredAtMs: number;
  session: GateSession | null;
  lastReclaim: GateReport | null;
}

export type GateEvent =
  | { type: 'helloAccepted' }
  | { type: 'linkDropped' }
  /** The controller slept, so its timers stood still. */
  | { type: 'wokeUp' }
  /** `objection` lets a controller app refuse for a reason of its own. */
  | { type: 'requestReceived'; request: GateRequest; objection?: string }
  | { type: 'commandReceived'; command: Command }
  | { type: 'releaseReceived'; release: Release }
  | { type: 'remoteSwitched'; enabled: boolean }
  | { type: 'reclaimPressed' }
  | { type: 'aircraftChanged'; condition: AircraftCondition };

export type GateEffect =
  | { type: 'follow'; intent: Intent }
  /** Drop whatever the remote side ordered, so that the PIC gets a holding aircraft. */
  | { type: 'handBack' }
  /** A session was granted or has ended. */
  | { type: 'tellPic'; operator: GateRequest['operator']; report: GateReport }
  | { type: 'send'; message: Message<ControllerToService, 'control:state' | 'control:ack'> }
  /** Send `drone:state` with these, and with what only the controller knows. */
  | { type: 'sendDroneState'; remoteEnabled: boolean; reclaimed: boolean };

export type GateStep = Step<GateState, GateEffect>;
