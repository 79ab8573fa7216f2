export type { AircraftCondition, Intent } from '@remote-drone/handover';
export type { AccessTokens } from '@remote-drone/link-protocol/client';
export type * from './aircraft';
export { Controller } from './controller';
export type * from './types';
