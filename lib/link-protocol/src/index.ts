export * from './address';
export * from './events';
export * from './geo';
export * from './limits';
export type * from './messages';
export * from './serviceClock';
export * from './telemetry';
export * from './timers';
