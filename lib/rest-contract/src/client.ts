export * from './generated/hooks';
export { ApiError } from './http';
export { configureRequests } from './request';
