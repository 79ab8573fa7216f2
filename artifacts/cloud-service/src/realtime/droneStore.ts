import { drones, type Database } from '@remote-drone/database';
import type { Hello } from '@remote-drone/link-protocol';
import { eq, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { WriteQueue } from '../lib/writeQueue';

export type StoredDrone = typeof drones.$inferSelect;

const SAVE_INTERVAL_MS = 5_000;

/** The drones table. What changes with every sample is saved in one statement now and then. */
export class DroneStore {
  private readonly queue: WriteQueue;
  private readonly changed = new Set<StoredDrone>();
  private readonly timer = setInterval(() => {
    // During an outage one write waits, and the changes since then wait in `changed`.
    if (this.queue.pending === 0) this.saveChanges();
  }, SAVE_INTERVAL_MS).unref();

  constructor(
    private readonly db: Database,
    logger: Logger,
  ) {
    this.queue = new WriteQueue(logger);
  }

  async load(orgId: string): Promise<StoredDrone[]> {
    return this.db.select().from(drones).where(eq(drones.orgId, orgId));
  }

  /** Safe to repeat: an earlier try that timed out may have added the drone after all. */
  async add(orgId: string, hello: Hello): Promise<StoredDrone> {
    const [drone] = await this.db
      .insert(drones)
      .values({ orgId, ...hello, lastSeenAt: new Date() })
      .onConflictDoUpdate({ target: [drones.orgId, drones.serial], set: hello })
      .returning();
    if (!drone) throw new Error('The database returned no drone');
    return drone;
  }

  saveSoon(drone: StoredDrone): void {
    this.changed.add(drone);
  }

  close(): Promise<void> {
    clearInterval(this.timer);
    this.saveChanges();
    return this.queue.close();
  }

  private saveChanges(): void {
    if (this.changed.size === 0) return;
    const json = JSON.stringify([...this.changed]);
    this.changed.clear();
    this.queue.push(() =>
      this.db.execute(sql`
        update ${drones}
        set name = seen.name, make = seen.make, model = seen.model,
            last_seen_at = seen."lastSeenAt", last_telemetry = seen."lastTelemetry"
        from json_to_recordset(${json}::json) as seen(
          id text, name text, make text, model text, "lastSeenAt" timestamptz, "lastTelemetry" jsonb
        )
        where ${drones.id} = seen.id`),
    );
  }
}
