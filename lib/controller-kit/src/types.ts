import type { Command, GateReport, GateRequest } from '@remote-drone/link-protocol';
import type { Aircraft } from './aircraft';
import type { ConnectionOptions, ConnectionStatus } from './connection';

export type RequestVerdict = 'allow' | 'ignore' | { deny: string };

export interface ControllerOptions extends ConnectionOptions {
  aircraft: Aircraft;
  /** Can turn a request down for the app's own reasons. What it allows, the gate still judges. */
  screenRequest?: (request: GateRequest) => RequestVerdict;
  /** Hears every command once the gate has dealt with it. */
  onCommand?: (command: Command, applied: boolean) => void;
}

export interface ControllerStatus {
  connection: ConnectionStatus;
  remoteEnabled: boolean;
  videoAvailable: boolean;
  /** Who has remote control. Null means that the pilot in command (PIC) has the aircraft. */
  operatorName: string | null;
  /** How the last session ended, for telling the PIC. Cleared by the next grant or by enabling. */
  handedBack: ({ operatorName: string } & Pick<GateReport, 'endReason' | 'detail'>) | null;
  /** Why the aircraft refused an order in that session, if it did. */
  aircraftFault: string | null;
}
