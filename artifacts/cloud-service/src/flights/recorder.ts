import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from '@remote-drone/database';
import type { Telemetry } from '@remote-drone/link-protocol';
import { WriteQueue } from '../lib/writeQueue';
import { Backlog, type FlightUpdate } from './backlog';
import type { Flight } from './flight';
import { nearestPlaceName } from './gazetteer';
import { FlightSegmenter } from './segmenter';
import { loadOpenFlights, saveUpdates, type NamedUpdate } from './storage';

/** About this much of a flight is lost if the service is killed. */
const SAVE_INTERVAL_MS = 2_000;

export interface FlightRecorder {
  /** Touches only memory, so the relay can call it for every sample. */
  record(drone: { id: string }, telemetry: Telemetry): void;
  /** Saves what is left. A flight in the air stays open, for the next start to take up. */
  close(): Promise<void>;
}

interface RecorderOptions {
  db: Database;
  logger: Logger;
}

export async function createFlightRecorder({
  db,
  logger,
}: RecorderOptions): Promise<FlightRecorder> {
  const backlog = new Backlog();
  const writes = new WriteQueue(logger);
  const segmenter = new FlightSegmenter((flight, point) => backlog.add(flight, point), randomUUID);
  for (const flight of await loadOpenFlights(db)) segmenter.resume(flight);

  async function startPlaceNameOf({ finished, firstPoint }: Flight): Promise<string | null> {
    if (!finished || !firstPoint) return null;
    return nearestPlaceName(firstPoint).catch((err: unknown) => {
      logger.error({ err }, 'could not name the place where a flight started');
      return null;
    });
  }

  async function save(batch: FlightUpdate[]): Promise<void> {
    const updates: NamedUpdate[] = [];
    for (const update of batch) {
      updates.push({ ...update, startPlaceName: await startPlaceNameOf(update.flight) });
    }
    await saveUpdates(db, updates);
  }

  function saveBacklog(): void {
    if (backlog.isFull) logger.error('the database was away too long: flights have lost points');
    for (const batch of backlog.takeBatches()) writes.push(() => save(batch));
  }

  const timer = setInterval(() => {
    segmenter.sweep(Date.now());
    // While the database is down, what is new waits in the backlog, which is bounded.
    if (writes.pending === 0) saveBacklog();
  }, SAVE_INTERVAL_MS);

  return {
    record: (_drone, telemetry) => segmenter.observe(telemetry, Date.now()),
    async close() {
      clearInterval(timer);
      saveBacklog();
      await writes.close();
    },
  };
}
