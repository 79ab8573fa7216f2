import type {
  Ack,
  Command,
  ControlStatus,
  DroneState,
  EndReason,
  GateReport,
  Instant,
  Message,
  Release,
  ServiceToApp,
  ServiceToController,
  SessionState,
} from '@remote-drone/link-protocol';
import type { Step } from '../machine';
import type { Applicant } from '../takeControl';

/** The service always knows service time. */
export type ServiceInstant = Instant & { serviceMs: number };

export interface Requester extends Applicant {
  socketId: string;
  orgId: string;
  displayName: string;
}

export interface Request {
  sessionId: string;
  requestId: string | undefined;
  requester: Requester;
  startedAt: string;
  receivedAtMs: number;
}

export interface ServiceSession extends Request {
  state: 'requesting' | 'active';
}

/** What the service knows of one drone. */
export interface ServiceState {
  droneId: string;
  orgId: string;
  /** The user whose controller is connected. */
  controllerUserId: string | null;
  reported: DroneState;
  /** When the newest telemetry was sampled, on the monotonic clock. */
  sampledAtMs: number;
  /** Requests that get their answer once they are on record, oldest first. */
  unrecorded: Request[];
  session: ServiceSession | null;
  /** As last announced to the organisation. */
  status: ControlStatus;
}

export interface SessionRecord {
  id: string;
  droneId: string;
  orgId: string;
  userId: string;
  state: SessionState;
  startedAt: string;
  endedAt: string | null;
  endReason: EndReason | null;
  detail: string | null;
}

export type ServiceEvent =
  | { type: 'controllerConnected'; userId: string }
  | { type: 'controllerDropped' }
  | { type: 'droneStateReported'; reported: DroneState }
  | { type: 'telemetryReceived'; sampledAtServiceMs: number }
  | { type: 'gateReported'; report: GateReport }
  | { type: 'ackReceived'; ack: Ack }
  /** `sessionId` is new and unguessable. */
  | { type: 'requestReceived'; sessionId: string; requestId?: string; requester: Requester }
  | { type: 'commandReceived'; socketId: string; command: Command }
  | { type: 'releaseReceived'; socketId: string; release: Release }
  | { type: 'operatorDropped'; socketId: string }
  | { type: 'recordSaved'; sessionId: string }
  | { type: 'recordFailed'; sessionId: string }
  | { type: 'serviceStopping' };

export type ServiceEffect =
  | {
      type: 'sendToOperator';
      socketId: string;
      message: Message<ServiceToApp, 'control:state' | 'control:ack'>;
    }
  | {
      type: 'sendToController';
      message: Message<ServiceToController, 'control:request' | 'control:cmd' | 'control:release'>;
    }
  | { type: 'announceStatus'; status: ControlStatus }
  /**
   * Insert or update, in order, and retry until saved. Answer with `recordSaved`, and with
   * `recordFailed` if a try fails. A stored record that has ended must stay as it is.
   */
  | { type: 'record'; record: SessionRecord }
  /** Make this drone's stored session `ended` + `reclaimed`, after any earlier write to it. */
  | { type: 'recordReclaim'; sessionId: string; detail: string | null };

export type ServiceStep = Step<ServiceState, ServiceEffect>;
