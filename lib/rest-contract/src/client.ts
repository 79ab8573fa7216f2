export * from './generated/hooks';
