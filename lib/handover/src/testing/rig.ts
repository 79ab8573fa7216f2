import { toTimestamp } from '@remote-drone/link-protocol';
import { MachineRunner } from '../runner';
import { Timeline } from '../simulation/timeline';

/** Runs one machine on a virtual clock and keeps its effects, each with its time since the start. */
export function rig(machine, initialState) {
  const timeline = new Timeline();
  const startMs = timeline.nowMs;
  const clock = { synced: true, precise: true, errorMs: 0, frozenMs: 0 };
  const effects = [];
  const now = () => ({
    monotonicMs: timeline.nowMs - startMs + clock.frozenMs,
    serviceMs: clock.synced ? timeline.nowMs + clock.frozenMs + clock.errorMs : null,
    precise: clock.synced && clock.precise,
  });
  const runner = new MachineRunner(machine, initialState, {
    now,
    schedule(callback, delayMs) {
      let cancelled = false;
      timeline.after(delayMs, () => cancelled || callback());
      return () => (cancelled = true);
    },
    perform: (effect) => effects.push({ ...effect, atMs: now().monotonicMs }),
  });
  return {
    runner,
    clock,
    now,
    timeline,
    ts: (agoMs = 0) => toTimestamp(timeline.nowMs + clock.frozenMs - agoMs),
    send: (type, fields = {}) => runner.dispatch({ type, ...fields }),
    wait: (ms) => timeline.advance(ms, () => undefined),
    /** Time passes, but no timer gets to run. */
    freeze: (ms) => (clock.frozenMs += ms),
    /** The effects since the last call. */
    take: () => effects.splice(0),
  };
}
