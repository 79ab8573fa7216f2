import { controlSessions, drones, users, type Database } from '@remote-drone/database';
import type { SessionRecord } from '@remote-drone/handover';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';
import { isoText } from '../lib/isoText';
import { withinRange } from '../lib/timeRange';
import { WriteQueue } from '../lib/writeQueue';

type Outcome = 'recordSaved' | 'recordFailed';

const READ_PATIENCE_MS = 1_000;

const NEWEST_FIRST = sql`${controlSessions.startedAt} desc, ${controlSessions.id} desc`;
const SESSION_JSON = sql`json_build_object(
  'id', ${controlSessions.id},
  'droneId', ${controlSessions.droneId},
  'userId', ${controlSessions.userId},
  'userName', ${users.displayName},
  'state', ${controlSessions.state},
  'startedAt', ${isoText(controlSessions.startedAt)},
  'endedAt', ${isoText(controlSessions.endedAt)},
  'endReason', ${controlSessions.endReason},
  'detail', ${controlSessions.detail}
)`;

/** The hand-over record. Writes keep their order and outlast a database outage. */
export class SessionRecords {
  private readonly queue: WriteQueue;
  private readonly waiting = new Set<(outcome: Outcome) => void>();

  constructor(
    private readonly db: Database,
    logger: Logger,
  ) {
    this.queue = new WriteQueue(logger);
  }

  /** A crash leaves no end time. When the drone was last seen is the nearest that is known. */
  async closeThoseLeftOpen(): Promise<void> {
    await this.db
      .update(controlSessions)
      .set({
        state: 'lost',
        endReason: 'linkLost',
        endedAt: sql`greatest(${controlSessions.startedAt}, ${drones.lastSeenAt})`,
        detail: 'The service stopped unexpectedly',
      })
      .from(drones)
      .where(and(eq(drones.id, controlSessions.droneId), isNull(controlSessions.endedAt)));
  }

  /** Reports once. A write that is reported as failed is still retried until it is saved. */
  save(record: SessionRecord, report: (outcome: Outcome) => void): void {
    const { id, droneId, userId, state, endReason, detail } = record;
    const progress = {
      state,
      endReason,
      detail,
      endedAt: record.endedAt === null ? null : new Date(record.endedAt),
    };
    this.waiting.add(report);
    this.write(async () => {
      await this.db
        .insert(controlSessions)
        .values({ id, droneId, userId, startedAt: new Date(record.startedAt), ...progress })
        .onConflictDoUpdate({
          target: controlSessions.id,
          set: progress,
          setWhere: isNull(controlSessions.endedAt),
        });
      if (this.waiting.delete(report)) report('recordSaved');
    });
  }

  saveLateReclaim(droneId: string, sessionId: string, detail: string | null): void {
    this.write(() =>
      this.db
        .update(controlSessions)
        .set({ state: 'ended', endReason: 'reclaimed', detail })
        .where(
          and(
            eq(controlSessions.id, sessionId),
            eq(controlSessions.droneId, droneId),
            inArray(controlSessions.state, ['ended', 'lost']),
            ne(controlSessions.endReason, 'reclaimed'),
          ),
        ),
    );
  }

  /**
   * The JSON text of a drone's sessions, newest first. The database writes it: thousands of rows
   * through Drizzle would hold up the event loop, which also relays the sticks.
   */
  async listAsJson(droneId: string, range: { from?: string; to?: string }): Promise<string> {
    const started = withinRange(controlSessions.startedAt, range);
    // Queued writes go first, so that the list shows what an operator has just been told.
    await Promise.race([this.queue.settled(), delay(READ_PATIENCE_MS, undefined, { ref: false })]);
    const [list] = await this.db
      .select({
        json: sql<string | null>`json_agg(${SESSION_JSON} order by ${NEWEST_FIRST})::text`,
      })
      .from(controlSessions)
      .innerJoin(users, eq(users.id, controlSessions.userId))
      .where(and(eq(controlSessions.droneId, droneId), started));
    return list?.json ?? '[]';
  }

  close(): Promise<void> {
    return this.queue.close();
  }

  /** A failed try holds up every write behind it, so all who wait hear of it. */
  private write(attempt: () => PromiseLike<unknown>): void {
    this.queue.push(async () => {
      try {
        await attempt();
      } catch (error) {
        const reports = [...this.waiting];
        this.waiting.clear();
        for (const report of reports) report('recordFailed');
        throw error;
      }
    });
  }
}
