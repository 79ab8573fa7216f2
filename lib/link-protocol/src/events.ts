import type {
  Ack,
  Command,
  ControlRequest,
  DroneState,
  DroneStatus,
  GateReport,
  GateRequest,
  Hello,
  HelloReply,
  Refusal,
  Release,
  SessionUpdate,
  Telemetry,
  TelemetrySample,
} from './messages';

export const OPERATOR_NAMESPACE = '/';
export const CONTROLLER_NAMESPACE = '/controller';

/** The `connect_error` message that tells a client to refresh its token and try again. */
export const UNAUTHORIZED = 'unauthorized';

export interface ClientToService {
  'clock:sync': (reply: (answer: { now: number }) => void) => void;
  'auth:renew': (renewal: { token: string }, reply: (answer: { ok: boolean }) => void) => void;
}

export interface ServiceToClient {
  refused: (refusal: Refusal) => void;
}

export interface AppToService extends ClientToService {
  'telemetry:subscribe': (subscription: { droneId: string }) => void;
  'telemetry:unsubscribe': (subscription: { droneId: string }) => void;
  'control:request': (request: ControlRequest) => void;
  'control:cmd': (command: Command) => void;
  'control:release': (release: Release) => void;
}

export interface ServiceToApp extends ServiceToClient {
  telemetry: (telemetry: Telemetry) => void;
  'drone:status': (status: DroneStatus) => void;
  'control:state': (update: SessionUpdate) => void;
  'control:ack': (ack: Ack) => void;
}

export interface ControllerToService extends ClientToService {
  'drone:hello': (hello: Hello, reply: (answer: HelloReply) => void) => void;
  'drone:state': (state: DroneState) => void;
  telemetry: (sample: TelemetrySample) => void;
  'control:state': (report: GateReport) => void;
  'control:ack': (ack: Ack) => void;
}

export interface ServiceToController extends ServiceToClient {
  'control:request': (request: GateRequest) => void;
  'control:cmd': (command: Command) => void;
  'control:release': (release: Release) => void;
  'drone:replaced': () => void;
}

/** One of the named events with its payload, as a value that a state machine can return. */
export type Message<Events, Name extends keyof Events> = {
  [Event in Name]: Events[Event] extends (payload: infer Payload) => void
    ? { event: Event; payload: Payload }
    : never;
}[Name];
