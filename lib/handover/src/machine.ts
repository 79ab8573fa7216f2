import type { Instant } from '@remote-drone/link-protocol';

/** The next state, and what must happen in the world, in order. */
export interface Step<State, Effect> {
  state: State;
  effects: Effect[];
}

export interface TimePassed {
  type: 'timePassed';
}

export interface Machine<State, Event, Effect, Now extends Instant = Instant> {
  step(state: State, event: Event | TimePassed, now: Now): Step<State, Effect>;
  /** The monotonic time at which the machine needs a `timePassed`, or Infinity. */
  nextDeadlineMs(state: State): number;
}

export function stay<State>(state: State): Step<State, never> {
  return { state, effects: [] };
}

export function andThen<State, Effect>(
  first: Step<State, Effect>,
  next: (state: State) => Step<State, Effect>,
): Step<State, Effect> {
  const { state, effects } = next(first.state);
  return { state, effects: first.effects.length > 0 ? [...first.effects, ...effects] : effects };
}
