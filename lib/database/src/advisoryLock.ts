import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { DatabaseLogger } from './backend';

const LOCK_KEY = 0x64726f6e;
const LOCK_NOT_AVAILABLE = '55P03';
const CHECK_INTERVAL_MS = 1_000;
const TIMEOUT_MS = 10_000;

class LockedOut extends Error {}

async function acquire(connection: pg.ClientConfig, holder: string): Promise<pg.Client> {
  const client = new pg.Client({
    ...connection,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // A broken connection also fails the next query, which is where it is handled.
  client.on('error', () => undefined);
  try {
    await client.connect();
    // After a network cut, the server may still keep our own earlier session, and its lock.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1',
      [holder],
    );
    // The keep-alives free the lock within half a minute if this machine dies without a word.
    await client.query(`
      set application_name = '${holder}'; set lock_timeout = '2s';
      set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3;
      select pg_advisory_lock(${LOCK_KEY})`);
    return client;
  } catch (error) {
    await client.end();
    const taken = error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
    throw taken ? new LockedOut('another service is using it') : error;
  }
}

/**
 * Makes this the only service on a PostgreSQL database, and takes the lock again after an outage.
 * If another service got there first, `onLost` is called. Returns how to release the lock.
 */
export async function holdAdvisoryLock(
  connection: pg.ClientConfig,
  logger: DatabaseLogger,
  onLost: () => void,
): Promise<() => Promise<void>> {
  const holder = `remote-drone ${randomUUID()}`;
  let client: pg.Client | null = await acquire(connection, holder);
  let released = false;

  async function drop(): Promise<void> {
    const held = client;
    client = null;
    await held?.end();
  }

  async function check(): Promise<void> {
    try {
      if (client) await client.query('select');
      else client = await acquire(connection, holder);
    } catch (err) {
      if (err instanceof LockedOut) return onLost();
      if (client) logger.warn({ err }, 'lost the connection to the database');
      await drop();
    }
    if (released) await drop();
    else timer.refresh();
  }

  const timer = setTimeout(() => void check(), CHECK_INTERVAL_MS);
  return async () => {
    released = true;
    clearTimeout(timer);
    await drop();
  };
}
