interface Entry {
  atMs: number;
  action: () => void;
}

/** True time. It starts at a date, so that service time needs no conversion. */
export class Timeline {
  nowMs = Date.UTC(2030, 0, 1);
  /** Latest first, so that the next entry is a cheap pop. */
  private readonly entries: Entry[] = [];

  after(delayMs: number, action: () => void): void {
    const atMs = this.nowMs + delayMs;
    const index = this.entries.findLastIndex((entry) => entry.atMs > atMs) + 1;
    this.entries.splice(index, 0, { atMs, action });
  }

  /** `check` runs on both sides of each action, since waiting too long also breaks promises. */
  advance(durationMs: number, check: () => void): void {
    const untilMs = this.nowMs + durationMs;
    for (let next = this.entries.at(-1); next && next.atMs <= untilMs; next = this.entries.at(-1)) {
      this.entries.pop();
      this.nowMs = next.atMs;
      check();
      next.action();
      check();
    }
    this.nowMs = untilMs;
  }
}
