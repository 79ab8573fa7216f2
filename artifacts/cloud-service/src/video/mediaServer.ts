import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 2_000;

/**
 * Becomes MediaMTX, beside a watcher that stops it when our end of its input closes. The system
 * closes that end however the service dies, so not even `kill -9` leaves MediaMTX behind.
 */
const TETHERED_MEDIAMTX = `
  exec 3<&0
  (read -r _ <&3; kill $$; rm -r "$1") >/dev/null 2>&1 &
  exec mediamtx "$1/mediamtx.yml" 2>&1`;

export async function isMediaServerInstalled(): Promise<boolean> {
  const lookUp = spawn('/bin/sh', ['-c', 'command -v mediamtx']);
  await once(lookUp, 'exit');
  return lookUp.exitCode === 0;
}

/** Keeps one MediaMTX running until it is closed. */
export class MediaServer {
  private child: ChildProcess | null = null;
  private restart: NodeJS.Timeout | undefined;
  private closed = false;

  constructor(
    private readonly config: string,
    private readonly logger: Logger,
  ) {
    this.launch();
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.restart);
    if (this.child?.kill()) await once(this.child, 'exit');
  }

  private launch(): void {
    try {
      this.child = this.spawnTethered();
    } catch (err) {
      this.onStopped({ err });
    }
  }

  private spawnTethered(): ChildProcess {
    const folder = mkdtempSync(join(tmpdir(), 'remote-drone-video-'));
    writeFileSync(join(folder, 'mediamtx.yml'), this.config);
    const child = spawn('/bin/sh', ['-c', TETHERED_MEDIAMTX, 'mediamtx', folder], {
      // The service's own settings hold secrets, and MediaMTX would obey any MTX_ variable.
      env: { PATH: process.env.PATH },
      // Ctrl-C then reaches the service alone, which stops things in order.
      detached: true,
      stdio: ['pipe', 'pipe', 'ignore'],
    });
    this.logger.info({ mediamtxPid: child.pid }, 'MediaMTX started');
    child.on('error', (err) => this.onStopped({ err }));
    child.on('exit', (code, signal) => this.onStopped({ code, signal }));
    createInterface(child.stdout).on('line', (line) => {
      this.logger.warn({ line: line.replace(/pass=[\w-]+/g, 'pass=[redacted]') }, 'MediaMTX');
    });
    return child;
  }

  private onStopped(cause: object): void {
    this.child = null;
    if (this.closed) return;
    this.logger.error(cause, 'MediaMTX stopped; video is down until it has restarted');
    clearTimeout(this.restart);
    this.restart = setTimeout(() => this.launch(), RESTART_DELAY_MS);
  }
}
