import { spawn, type ChildProcess } from 'node:child_process';
import { nowMs, waitFor } from './wait';
import { REPOSITORY_ROOT } from './workspace';

export type Settings = Record<string, string | undefined>;

const START_TIMEOUT_MS = 80_000;
const GRACE_MS = 1_000;

export interface Launch {
  /** The command line and the whole environment. The port is 0 at first, and the same thereafter. */
  describe: (port: string) => { command: string[]; env: Settings };
  /** Finds the program's address in its output, once it is ready. */
  findUrl: (output: string) => string | undefined;
  cwd?: string;
  user?: { uid: number; gid: number };
}

/**
 * Kills a process group when the returned process's input closes. The system closes it when this
 * process ends, however it ends, so no program outlives its test.
 */
function reaperOf(groupId: number): ChildProcess {
  const script = 'read line; kill -s KILL -- "-$0"';
  return spawn('/bin/sh', ['-c', script, String(groupId)], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
}

/** A real program in a child process, which a test may stop, kill and start again. */
export class Program {
  url = '';
  /** All that it has printed, over all its runs. */
  output = '';
  private child?: ChildProcess;
  private readonly reapers: ChildProcess[] = [];

  constructor(private readonly launch: Launch) {}

  get pid(): number {
    if (!this.child?.pid) throw new Error('The program has not started.');
    return this.child.pid;
  }

  get running(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Resolves when it is ready. If it exits first, rejects with its exit code and output. */
  async start(overrides: Settings = {}): Promise<void> {
    const { describe, findUrl, cwd = REPOSITORY_ROOT, user } = this.launch;
    const { command, env } = describe(this.url ? new URL(this.url).port : '0');
    const [file = '', ...args] = command;
    const from = this.output.length;
    let closed = false;

    const child = spawn(file, args, {
      cwd,
      env: { ...env, ...overrides },
      detached: true,
      ...user,
    });
    this.child = child;
    child.on('error', (error) => (this.output += error.message)).on('close', () => (closed = true));
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    if (child.pid) this.reapers.push(reaperOf(child.pid));

    const readyUrl = (): string | undefined => {
      if (closed) throw new Error(`It exited with code ${child.exitCode}`);
      return findUrl(this.output.slice(from, this.output.lastIndexOf('\n') + 1));
    };
    try {
      this.url = await waitFor(readyUrl, 'its address', START_TIMEOUT_MS);
    } catch (error) {
      await this.dispose();
      const reason = `${command.join(' ')} did not start. ${(error as Error).message}`;
      throw new Error(`${reason}:\n${this.output.slice(from)}`, { cause: error });
    }
  }

  /** SIGSTOP makes it hang with its sockets open, and SIGCONT wakes it. */
  signal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  /** Asks it to stop in order, and gives its exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.signal(signal);
    await waitFor(() => !this.running, `the program to exit on ${signal}`, 40_000);
    return this.child?.exitCode ?? null;
  }

  /** A crash: `kill -9` of the program alone, not of its children. */
  async kill(): Promise<void> {
    await this.stop('SIGKILL');
  }

  /** Stops it if it runs, and starts it on the same port with the same data. */
  async restart(overrides: Settings = {}): Promise<void> {
    await this.stop();
    await this.start(overrides);
  }

  /** Ends it and all that it started, after a moment in which to remove its temporary files. */
  async dispose(): Promise<void> {
    this.signal('SIGTERM');
    const deadlineMs = nowMs() + GRACE_MS;
    await waitFor(() => !this.running || nowMs() > deadlineMs);
    const reapers = this.reapers.splice(0);
    for (const reaper of reapers) reaper.stdin?.end();
    await waitFor(() => !this.running && reapers.every(({ exitCode }) => exitCode !== null));
  }
}
