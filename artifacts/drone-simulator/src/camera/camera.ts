import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readings } from '@remote-drone/controller-kit';
import { drawTestPicture, HEIGHT, WIDTH } from './testPicture';

const FRAMES_PER_S = 25;
/** MediaMTX studies a new stream for 2 s before it lets anyone watch. */
const FRAMES_UNTIL_WATCHABLE = 3 * FRAMES_PER_S;
const RETRY_DELAY_MS = 1_000;
const START_TIMEOUT_MS = 15_000;
const STALL_TIMEOUT_MS = 10_000;

function encoderArguments(url: string): string[] {
  const authority = process.env.NODE_EXTRA_CA_CERTS;
  const tls = ['-tls_verify', '1', ...(authority ? ['-ca_file', authority] : [])];
  return [
    // Its own messages quote the address, which holds the publishing key.
    '-loglevel quiet -progress pipe:1 -stats_period 0.5',
    // Timing frames by arrival keeps the stream in real time when some are skipped.
    `-use_wallclock_as_timestamps 1 -probesize 32 -f rawvideo -pixel_format yuv420p`,
    `-video_size ${WIDTH}x${HEIGHT} -framerate ${FRAMES_PER_S} -i pipe:0 -fps_mode cfr`,
    `-c:v libx264 -preset ultrafast -tune zerolatency -threads 1 -g ${FRAMES_PER_S}`,
    '-f flv -flush_packets 1 -tcp_nodelay 1',
  ]
    .flatMap((group) => group.split(' '))
    .concat(url.startsWith('rtmps:') ? tls : [], url);
}

/** Publishes the test picture with ffmpeg, and says whether it is really going out. */
export class Camera {
  private url: string | null = null;
  private stopEncoder: (() => void) | null = null;
  private retry: NodeJS.Timeout | undefined;
  private hasEncoder = true;

  constructor(
    private readonly readings: () => Readings,
    private readonly onPublishing: (publishing: boolean) => void,
  ) {}

  /** Keeps publishing to this address until given another, or null. */
  publishTo(url: string | null): void {
    if (url === this.url) return;
    this.url = url;
    clearTimeout(this.retry);
    this.stopEncoder?.();
    if (url && this.hasEncoder) this.startEncoder(url);
  }

  private startEncoder(url: string): void {
    const ffmpeg = spawn('ffmpeg', encoderArguments(url), { stdio: ['pipe', 'pipe', 'ignore'] });
    const progress = createInterface(ffmpeg.stdout);
    const frames = setInterval(() => {
      if (!ffmpeg.stdin.writableNeedDrain) {
        ffmpeg.stdin.write(drawTestPicture(this.readings(), Date.now()));
      }
    }, 1000 / FRAMES_PER_S);

    const stop = (): void => {
      this.stopEncoder = null;
      clearInterval(frames);
      clearTimeout(watchdog);
      progress.removeAllListeners('line');
      ffmpeg.kill('SIGKILL');
      this.onPublishing(false);
    };
    const fail = (): void => {
      if (this.stopEncoder !== stop) return;
      stop();
      if (this.hasEncoder) this.retry = setTimeout(() => this.startEncoder(url), RETRY_DELAY_MS);
    };
    let watchdog = setTimeout(fail, START_TIMEOUT_MS);
    this.stopEncoder = stop;

    let framesSent = 0;
    progress.on('line', (line) => {
      const count = Number(/^frame=(\d+)$/.exec(line)?.[1] ?? 0);
      if (count <= framesSent) return;
      framesSent = count;
      clearTimeout(watchdog);
      watchdog = setTimeout(fail, STALL_TIMEOUT_MS);
      if (count > FRAMES_UNTIL_WATCHABLE) this.onPublishing(true);
    });
    ffmpeg.stdin.on('error', fail);
    ffmpeg.on('exit', fail);
    ffmpeg.on('error', ({ message }) => {
      console.warn(`Running without video (${message}). Put ffmpeg on the PATH to add it.`);
      this.hasEncoder = false;
      fail();
    });
  }
}
