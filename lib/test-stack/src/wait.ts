import { setTimeout as sleep } from 'node:timers/promises';

type Falsy = false | null | undefined;

/** A clock that fake timers leave alone. */
export function nowMs(): number {
  return process.uptime() * 1000;
}

/** Asks until the answer is truthy, and gives that answer. */
export async function waitFor<Value>(
  ask: () => Value | Falsy | Promise<Value | Falsy>,
  what = ask.toString(),
  timeoutMs = 20_000,
): Promise<Value> {
  const deadlineMs = nowMs() + timeoutMs;
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    if (nowMs() > deadlineMs) throw new Error(`Waited ${timeoutMs} ms in vain for ${what}`);
    await sleep(20);
  }
}
