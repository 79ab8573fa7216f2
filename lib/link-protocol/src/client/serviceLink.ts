import { io, type Socket } from 'socket.io-client';
import { secureOrigin } from '../address';
import { UNAUTHORIZED, type ClientToService, type Message, type ServiceToClient } from '../events';
import { ServiceClock, type Instant } from '../serviceClock';
import { schedule } from '../timers';
import { reconnectDelayMs } from './backoff';
import { startClockSync } from './clockSync';

const CONNECT_TIMEOUT_MS = 5_000;

export interface AccessTokens {
  current(): string | null;
  /** Resolves once `current` has a new token; rejects if there is none to be had now. */
  refresh(): Promise<void>;
  /** Calls the listener whenever the token changes. Returns a function that stops this. */
  subscribe(listener: () => void): () => void;
}

export type LinkStatus =
  | { state: 'closed' | 'connecting' | 'connected' }
  /** `retryAtMs` is on the monotonic clock. */
  | { state: 'waiting'; retryAtMs: number; problem: string };

export interface LinkOptions {
  serviceUrl: string;
  namespace: string;
  tokens: AccessTokens;
}

/** A signed-in socket that reconnects, keeps service time and never queues a message. */
export class ServiceLink<Incoming extends ServiceToClient, Outgoing extends ClientToService> {
  private readonly wire: Socket;
  private readonly tokens: AccessTokens;
  private readonly clock = new ServiceClock();
  private readonly listeners = new Set<() => void>();
  private current: LinkStatus = { state: 'closed' };
  private presentedToken: string | null = null;
  private failedAttempts = 0;
  private refusedBefore = false;
  private cancelRetry?: () => void;
  private stopClockSync?: () => void;
  private stopRenewing?: () => void;

  constructor({ serviceUrl, namespace, tokens }: LinkOptions) {
    this.tokens = tokens;
    this.wire = io(secureOrigin(serviceUrl) + namespace, {
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      // Socket.IO's own retries stop after a refusal and do not say when the next one is due.
      reconnection: false,
      timeout: CONNECT_TIMEOUT_MS,
    });
    this.wire.on('connect', () => {
      // Engine.IO also times pings by the wall clock, whose steps would drop a sound link.
      Object.assign(this.wire.io.engine, { _hasPingExpired: () => false });
      this.failedAttempts = 0;
      this.refusedBefore = false;
      this.resyncClock();
      this.renewToken();
      this.setStatus({ state: 'connected' });
    });
    this.wire.on('disconnect', (reason) => {
      this.stopClockSync?.();
      this.retryLater(reason);
    });
    this.wire.on('connect_error', ({ message }) => {
      if (message === UNAUTHORIZED) this.refreshToken();
      this.retryLater(message);
    });
  }

  /** For listening, and for emits that want an answer. Everything else goes through `send`. */
  get socket(): Socket<Incoming, Outgoing> {
    return this.wire;
  }

  get status(): LinkStatus {
    return this.current;
  }

  /** Calls the listener when the status changes and after each clock sample. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  now(): Instant {
    return this.clock.at(performance.now());
  }

  /** Connects now, which also cuts short the wait for a retry. */
  open(): void {
    if (this.current.state === 'connecting' || this.current.state === 'connected') return;
    this.cancelRetry?.();
    this.stopRenewing ??= this.tokens.subscribe(() => {
      this.renewToken();
    });
    this.presentedToken = this.tokens.current();
    // A browser cannot set the header, so the token goes both ways.
    this.wire.io.opts.extraHeaders = { Authorization: `Bearer ${this.presentedToken ?? ''}` };
    this.wire.auth = { token: this.presentedToken };
    // Socket.IO would replay what was emitted while the last connection was dying.
    this.wire.sendBuffer = [];
    this.setStatus({ state: 'connecting' });
    this.wire.connect();
  }

  /** What was already sent still goes out first. */
  close(): void {
    this.cancelRetry?.();
    this.stopRenewing?.();
    this.stopRenewing = undefined;
    this.failedAttempts = 0;
    this.setStatus({ state: 'closed' });
    this.wire.disconnect();
  }

  /** Sends now or never. */
  send({ event, payload }: Message<Outgoing, keyof Outgoing & string>): void {
    if (this.wire.connected) this.wire.emit(event, payload);
  }

  /** Call on waking: the monotonic clock of a sleeping device stands still. */
  resyncClock(): void {
    this.stopClockSync?.();
    this.clock.reset();
    if (!this.wire.connected) return;
    this.stopClockSync = startClockSync(
      this.clock,
      (reply) => this.wire.emit('clock:sync', reply),
      () => {
        this.notify();
      },
    );
  }

  /** During a session, slow clock samples are ignored. */
  setInSession(inSession: boolean): void {
    this.clock.inSession = inSession;
  }

  private renewToken(): void {
    const token = this.tokens.current();
    if (!this.wire.connected || token === null || token === this.presentedToken) return;
    this.presentedToken = token;
    // If refused, the service closes the socket when the old token runs out.
    this.wire.emit('auth:renew', { token }, () => undefined);
  }

  /** A failed refresh needs no handling here: the retry that is already due will try again. */
  private refreshToken(): void {
    // Only the first refusal skips the wait, or a service that refuses every token is hammered.
    const isFirstRefusal = !this.refusedBefore;
    this.refusedBefore = true;
    const alreadyReplaced = this.tokens.current() !== this.presentedToken;
    (alreadyReplaced ? Promise.resolve() : this.tokens.refresh()).then(
      () => {
        if (isFirstRefusal && this.current.state === 'waiting') this.open();
      },
      () => undefined,
    );
  }

  private retryLater(problem: string): void {
    if (this.current.state === 'closed' || this.current.state === 'waiting') return;
    const delayMs = reconnectDelayMs(this.failedAttempts++);
    this.cancelRetry = schedule(() => {
      this.open();
    }, delayMs);
    this.setStatus({ state: 'waiting', retryAtMs: performance.now() + delayMs, problem });
  }

  private setStatus(status: LinkStatus): void {
    this.current = status;
    this.notify();
  }

  private notify(): void {
    for (const listener of this.listeners) listener();
  }
}
