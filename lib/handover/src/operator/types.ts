import type {
  Ack,
  AppToService,
  CommandKind,
  DroneStatus,
  Message,
  SessionUpdate,
  Sticks,
  Telemetry,
} from '@remote-drone/link-protocol';
import type { Ending } from '../ending';
import type { Step } from '../machine';
import type { Applicant } from '../takeControl';

export type Order = Exclude<CommandKind, 'sticks'>;

/** How this app's last request or session ended. */
export interface Outcome extends Ending {
  requestId: string;
  sessionId: string | null;
  /** False if the request never became active. */
  hadControl: boolean;
  /** Until telemetry sampled at this service time is seen, the aircraft may not be the PIC's. */
  unconfirmedUntilMs: number | null;
}

export interface Idle {
  phase: 'idle';
  outcome: Outcome | null;
}

export interface Requesting {
  phase: 'requesting';
  requestId: string;
  sessionId: string | null;
  dueAtMs: number;
}

export interface Active {
  phase: 'active';
  requestId: string;
  sessionId: string;
  /** The sticks and keys pressed since the grant or the last order. No others count. */
  inputs: Record<string, Partial<Sticks>>;
  /** The order that the beat repeats until the gate confirms it. */
  pendingOrder: { kind: Order; firstSeq: number; giveUpAtMs: number } | null;
  unappliedOrder: Order | null;
  nextBeatAtMs: number;
  leftCentreThisBeat: boolean;
  lastSent: { seq: number; serviceMs: number; deflected: boolean };
  unacked: { seq: number; sentAtMs: number }[];
  roundTripsMs: number[];
  /** What the newest ack said. */
  doing: CommandKind | null;
  ackedAtMs: number;
  appliedAtMs: number;
}

export interface Releasing extends Pick<Active, 'requestId' | 'sessionId' | 'lastSent'> {
  phase: 'releasing';
  dueAtMs: number;
}

export interface OperatorState {
  user: Applicant;
  connected: boolean;
  /** The drone whose screen is open. */
  droneId: string | null;
  /** Its status as heard on this connection. */
  drone: DroneStatus | null;
  telemetry: Telemetry | null;
  precision: boolean;
  control: Idle | Requesting | Active | Releasing;
}

/** `source` names a stick or a key. A key's auto-repeat is `inputMoved`, never `inputPressed`. */
export type InputEvent =
  | { type: 'inputPressed' | 'inputMoved'; source: string; axes: Partial<Sticks> }
  | { type: 'inputReleased'; source: string }
  /** The window lost focus, or the app went inactive. */
  | { type: 'inputsCancelled' };

export type OperatorEvent =
  | InputEvent
  | { type: 'linkOpened' }
  | { type: 'linkDropped' }
  | { type: 'statusReceived'; status: DroneStatus }
  | { type: 'telemetryReceived'; telemetry: Telemetry }
  | { type: 'sessionUpdated'; update: SessionUpdate }
  | { type: 'ackReceived'; ack: Ack }
  | { type: 'userChanged'; user: Applicant }
  | { type: 'droneOpened'; droneId: string }
  | { type: 'droneClosed'; droneId: string }
  /** `requestId` is new for each tap. */
  | { type: 'takeControlTapped'; requestId: string }
  /** Release control, backgrounding, closing the tab or signing out. */
  | { type: 'controlLeft' }
  | { type: 'orderGiven'; order: Order }
  | { type: 'precisionSwitched'; on: boolean }
  | { type: 'outcomeDismissed' };

/** A message to send now or never. */
export type OperatorEffect = Message<
  AppToService,
  | 'telemetry:subscribe'
  | 'telemetry:unsubscribe'
  | 'control:request'
  | 'control:cmd'
  | 'control:release'
>;

export type OperatorStep = Step<OperatorState, OperatorEffect>;
export type ActiveStep = Step<Active, OperatorEffect>;
