import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

const STOP_TIMEOUT_MS = 30_000;

/** The launcher prints the addresses itself, once all is ready. */
const ANNOUNCEMENT = /"msg":"listening"|: http:\/\/127\.0\.0\.1:\d+$/;

export interface Part {
  /** A command of `remote-drone`, and its arguments. */
  args: [string, ...string[]];
  env: NodeJS.ProcessEnv;
  /** Answers 200 once the part is ready. */
  readyUrl: string;
}

const isRunning = (child: ChildProcess): boolean => child.exitCode === null && !child.signalCode;

function answers(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Keeps the parts running until it is told to stop, or one of them cannot start. */
export class Supervisor {
  private readonly children = new Map<Part, ChildProcess>();
  private stopping = false;

  constructor(private readonly command: URL) {}

  /** Says whether the part came up. */
  async start(part: Part): Promise<boolean> {
    if (this.stopping) return false;
    const child = fork(this.command, part.args, {
      env: part.env,
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    createInterface(child.stdout as Readable).on('line', (line) => {
      if (!ANNOUNCEMENT.test(line)) console.log(line);
    });
    this.children.set(part, child);

    while (isRunning(child) && !(await answers(part.readyUrl))) await sleep(100);
    if (this.stopping) return false;
    if (!isRunning(child)) {
      console.error(`The ${part.args[0]} program could not start.`);
      process.exitCode = 1;
      await this.stop();
      return false;
    }

    child.once('exit', () => {
      if (!this.stopping) console.error(`The ${part.args[0]} program stopped. Starting it again.`);
      void this.start(part);
    });
    return true;
  }

  /** Stops the parts in the reverse order of their start. */
  async stop(): Promise<void> {
    if (this.stopping) return;
    this.stopping = true;
    for (const child of [...this.children.values()].reverse()) {
      if (!isRunning(child)) continue;
      child.kill('SIGTERM');
      const overdue = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await once(child, 'exit');
      clearTimeout(overdue);
    }
  }
}
