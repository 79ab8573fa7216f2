import type { Accounts } from '../auth/principal';
import { newKey } from './keys';

export const WATCH_IDLE_MS = 60_000;

interface Watch {
  signInId: string;
  droneId: string;
  usedAtMs: number;
}

/**
 * The keys in viewers' addresses, which players need because they send no headers. A key shows one
 * drone, and lives while it is in use and its owner stays signed in.
 */
export class Watches {
  private readonly byKey = new Map<string, Watch>();

  constructor(
    private readonly accounts: Pick<Accounts, 'isSignedIn'>,
    private readonly nowMs: () => number = () => performance.now(),
  ) {}

  /** Asking again gives the same key, so a client cannot fill the memory with them. */
  keyFor(signInId: string, droneId: string): string {
    let key = newKey();
    for (const [known, watch] of this.byKey) {
      if (!this.isLive(watch)) this.byKey.delete(known);
      else if (watch.signInId === signInId && watch.droneId === droneId) key = known;
    }
    this.byKey.set(key, { signInId, droneId, usedAtMs: this.nowMs() });
    return key;
  }

  /** The drone that the key shows, if it still does. Use keeps it alive. */
  use(key: string): string | undefined {
    const watch = this.byKey.get(key);
    if (!watch || !this.isLive(watch)) return undefined;
    watch.usedAtMs = this.nowMs();
    return watch.droneId;
  }

  private isLive({ signInId, usedAtMs }: Watch): boolean {
    return this.nowMs() - usedAtMs < WATCH_IDLE_MS && this.accounts.isSignedIn(signInId);
  }
}
