/** The watchers state the promised times anew, so that a changed limit cannot excuse itself. */
export const PROMISED = {
  motionMs: 500,
  handBackMs: 2_000,
  handsOffMs: 2_000,
  freshMs: 2_000,
  reportMs: 1_000,
  requestMs: 5_000,
  clockErrorMs: 300,
};

class BrokenPromise extends Error {
  override name = 'BrokenPromise';
}

export function promise(name: `P${number}`, holds: boolean, what: string): asserts holds {
  if (!holds) throw new BrokenPromise(`${name} is broken: ${what}`);
}
