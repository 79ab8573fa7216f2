import type { ClientConfig } from 'pg';

export interface DatabaseLogger {
  warn(details: object, message: string): void;
}

/** A PostgreSQL server that this process may use, embedded or not. */
export interface Backend {
  connection: ClientConfig;
  poolSize: number;
  release(): Promise<void>;
}
