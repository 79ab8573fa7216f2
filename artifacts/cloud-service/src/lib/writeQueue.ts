import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';
import { isDatabaseOutage } from '@remote-drone/database';

type Write = () => PromiseLike<unknown>;

const RETRY_DELAY_MS = 500;
const CLOSE_TIMEOUT_MS = 5_000;
const MAX_PENDING = 100_000;

/**
 * Runs writes one at a time, in order, and retries through a database outage. A write that timed
 * out may still have happened, so each must be safe to repeat.
 */
export class WriteQueue {
  private tail = Promise.resolve();
  private abandoned = false;
  private unwritten = 0;

  constructor(private readonly logger: Logger) {}

  /** How many writes are waiting or under way. */
  get pending(): number {
    return this.unwritten;
  }

  push(write: Write): void {
    if (this.unwritten >= MAX_PENDING) {
      this.logger.error('too many writes are waiting for the database: dropped one');
      return;
    }
    this.unwritten += 1;
    this.tail = this.tail.then(async () => {
      await this.persist(write);
      this.unwritten -= 1;
    });
  }

  /** Resolves once every write pushed so far is done. During an outage that can take long. */
  settled(): Promise<void> {
    return this.tail;
  }

  /** Waits a few seconds for what is pending, then gives it up. */
  async close(): Promise<void> {
    await Promise.race([this.tail, delay(CLOSE_TIMEOUT_MS, undefined, { ref: false })]);
    this.abandoned = true;
    if (this.unwritten > 0) this.logger.error({ writes: this.unwritten }, 'stopped before saving');
  }

  private async persist(write: Write): Promise<void> {
    for (let attempt = 1; !this.abandoned; attempt += 1) {
      try {
        await write();
        return;
      } catch (err) {
        if (!isDatabaseOutage(err)) {
          this.logger.error({ err }, 'the database refused a write');
          return;
        }
        if (attempt === 1) this.logger.warn({ err }, 'a write waits for the database');
        await delay(RETRY_DELAY_MS);
      }
    }
  }
}
