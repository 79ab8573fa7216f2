import type { Instant } from '@remote-drone/link-protocol';
import type { Machine, TimePassed } from './machine';

/** All that a machine's host supplies. Tests pass a virtual clock here. */
export interface Host<Effect, Now extends Instant = Instant> {
  now(): Now;
  /** Calls back once after the delay, and returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): () => void;
  perform(effect: Effect): void;
  /** Called after each step, once its effects are done. */
  stepped?(): void;
}

/** Holds a machine's state, feeds it events one at a time and wakes it at its deadlines. */
export class MachineRunner<State, Event, Effect, Now extends Instant = Instant> {
  private readonly machine: Machine<State, Event, Effect, Now>;
  private readonly host: Host<Effect, Now>;
  private readonly queue: (Event | TimePassed)[] = [];
  private current: State;
  private alarm: { atMs: number; cancel: () => void } | null = null;
  private stepping = false;
  private stopped = false;

  constructor(machine: Machine<State, Event, Effect, Now>, state: State, host: Host<Effect, Now>) {
    this.machine = machine;
    this.current = state;
    this.host = host;
  }

  get state(): State {
    return this.current;
  }

  /** An event raised by an effect waits until the step that caused it is complete. */
  dispatch(event: Event | TimePassed): void {
    if (this.stopped) return;
    this.queue.push(event);
    if (this.stepping) return;
    this.stepping = true;
    try {
      for (let next = this.queue.shift(); next; next = this.queue.shift()) this.advance(next);
    } finally {
      this.stepping = false;
    }
  }

  stop(): void {
    this.stopped = true;
    this.queue.length = 0;
    this.alarm?.cancel();
  }

  private advance(event: Event | TimePassed): void {
    const now = this.host.now();
    const { state, effects } = this.machine.step(this.current, event, now);
    this.current = state;
    // Before the effects, so that one that throws cannot disarm a safety timer.
    this.wakeBy(this.machine.nextDeadlineMs(state), now);
    for (const effect of effects) this.host.perform(effect);
    this.host.stepped?.();
  }

  /** Most messages push a deadline back. Waking early is harmless and saves a timer for each. */
  private wakeBy(deadlineMs: number, now: Now): void {
    if (deadlineMs >= (this.alarm?.atMs ?? Infinity)) return;
    this.alarm?.cancel();
    const ring = (): void => {
      this.alarm = null;
      this.dispatch({ type: 'timePassed' });
    };
    const delayMs = Math.max(0, Math.ceil(deadlineMs - now.monotonicMs));
    this.alarm = { atMs: deadlineMs, cancel: this.host.schedule(ring, delayMs) };
  }
}
