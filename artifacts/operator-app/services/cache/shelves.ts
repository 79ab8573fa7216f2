/** What is kept for offline use, by a query's key, and how many of each. */
const SHELVES = [
  { holds: /^\["\/api\/(me|drones)"\]$/, room: 2 },
  { holds: /^\["\/api\/flights",\{\}\]$/, room: 1 },
  { holds: /^\["\/api\/flights",\{"/, room: 8 },
  { holds: /^\["\/api\/flights\/[^/"]+"/, room: 20 },
  { holds: /^\["\/api\/flights\/[^/"]+\/points"/, room: 10 },
];

export interface SyncState {
  /** The query's hash: its key as JSON. */
  key: string;
  lastSyncedAt: string;
}

export function isKeptOffline(key: string): boolean {
  return SHELVES.some(({ holds }) => holds.test(key));
}

/** Each kind has its own room, so that browsing flights never pushes out the drone list. */
export function newestThatFit(states: SyncState[]): SyncState[] {
  const newestFirst = [...states].sort((a, b) => b.lastSyncedAt.localeCompare(a.lastSyncedAt));
  return SHELVES.flatMap(({ holds, room }) =>
    newestFirst.filter(({ key }) => holds.test(key)).slice(0, room),
  );
}
