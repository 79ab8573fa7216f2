import { readFile } from 'node:fs/promises';
import type { Readings } from '@remote-drone/controller-kit';
import { telemetrySampleSchema } from '@remote-drone/link-protocol/schemas';
import { z } from 'zod';

export interface LogEntry {
  /** Milliseconds since the first entry. */
  t: number;
  readings: Readings;
}

export type FlightLog = [LogEntry, ...LogEntry[]];

// Strict, because a misspelt field would otherwise play as a reading that the aircraft lacks.
const lineSchema = z.strictObject({
  ...telemetrySampleSchema.shape,
  // Telemetry saved from the service has these two, which a replay makes anew.
  ts: z.unknown().optional(),
  droneId: z.unknown().optional(),
  t: z.number().nonnegative(),
});

function parseLine(line: string, previous: LogEntry | undefined): LogEntry {
  const parsed = lineSchema.safeParse(JSON.parse(line));
  if (!parsed.success) {
    const causes = parsed.error.issues.map(({ path, message }) => [...path, message].join(': '));
    throw new Error(causes.join('; '));
  }
  const { t, ts, droneId, ...readings } = parsed.data;
  if (previous && t < previous.t) throw new Error(`t goes back from ${previous.t} to ${t}`);
  return { t, readings };
}

/** Reads JSON Lines of telemetry. The error for a bad file names the line and the cause. */
export async function readFlightLog(path: string): Promise<FlightLog> {
  const text = new TextDecoder().decode(await readFile(path));
  if (text.includes('\0')) throw new Error(`${path} is not UTF-8 text. Save it as UTF-8.`);

  const entries: LogEntry[] = [];
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    if (line.trim() === '') continue;
    try {
      entries.push(parseLine(line, entries.at(-1)));
    } catch (error) {
      const kind = error instanceof SyntaxError ? 'each line must be one JSON object: ' : '';
      throw new Error(`${path}, line ${index + 1}: ${kind}${(error as Error).message}`);
    }
  }

  const [first, ...rest] = entries;
  if (!first) throw new Error(`${path} holds no samples.`);
  return [{ ...first, t: 0 }, ...rest.map((entry) => ({ ...entry, t: entry.t - first.t }))];
}
