const MIN_WRITES_PER_TURN = 4;
/** A share of the backlog, and not a fixed number, so that the lane cannot fall behind for good. */
const BACKLOG_SHARE_PER_TURN = 1 / 16;

const waiting: (() => void)[] = [];

function takeTurn(): void {
  const count = Math.max(MIN_WRITES_PER_TURN, waiting.length * BACKLOG_SHARE_PER_TURN);
  const writes = waiting.splice(0, count);
  if (waiting.length > 0) setImmediate(takeTurn);
  for (const write of writes) write();
}

/**
 * Does a socket write once the commands that have arrived are relayed. Writes are most of the
 * relay's work, so after any hiccup commands would otherwise queue behind twice as many reports.
 */
export function afterCommands(write: () => void): void {
  if (waiting.push(write) === 1) setImmediate(takeTurn);
}
