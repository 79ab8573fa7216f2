export { MachineRunner } from './runner';
export { NEUTRAL_STICKS } from './sticks';

export { gateMachine, initialGate } from './gate/machine';
export type * from './gate/types';

export { initialService, serviceMachine } from './service/machine';
export { CANNOT_RECORD, UNKNOWN_DRONE } from './service/requests';
export { mayConnectController, OFFLINE_STATUS } from './service/status';
export type * from './service/types';

export { PRECISION_SCALE } from './operator/commands';
export { initialOperator, operatorMachine } from './operator/machine';
export { batteryLevel, type BatteryLevel, type ReturnHomeAvailability } from './operator/rules';
export type * from './operator/types';
export {
  viewOperator,
  type OperatorView,
  type SessionView,
  type WhoIsFlying,
} from './operator/view';
