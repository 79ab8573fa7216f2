import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

// Long enough for the database of a killed service to notice, and to close its files.
const PATIENCE_MS = 5_000;
const MAX_RETRY_DELAY_MS = 200;

async function isListening(path: string): Promise<boolean> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return code !== 'ECONNREFUSED' && code !== 'ENOENT';
  } finally {
    socket.destroy();
  }
}

async function hasRival(folder: string, ownName: string): Promise<boolean> {
  for (const name of await readdir(folder)) {
    if (name === ownName) continue;
    if (await isListening(join(folder, name))) return true;
    await rm(join(folder, name), { force: true });
  }
  return false;
}

/**
 * Takes a lock until this process ends, however it ends. Each contender listens on a Unix socket
 * in `folder` before it looks for others there, so no two can both find themselves alone.
 */
export async function lockUntilExit(folder: string): Promise<boolean> {
  await mkdir(folder, { recursive: true });
  const deadlineMs = performance.now() + PATIENCE_MS;
  while (performance.now() < deadlineMs) {
    const name = randomUUID();
    const claim = createServer((probe) => probe.destroy()).listen(join(folder, name));
    await once(claim, 'listening');
    if (!(await hasRival(folder, name))) return true;
    claim.close();
    await delay(Math.random() * MAX_RETRY_DELAY_MS);
  }
  return false;
}
