export { openDatabase, type Database, type OpenDatabase } from './open';
export { isDatabaseOutage } from './outage';
export * from './schema';
