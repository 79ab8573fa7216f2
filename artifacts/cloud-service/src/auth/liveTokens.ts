import type { Accounts, Principal } from './principal';
import { hashOf } from './secrets';

export interface LiveToken {
  hash: string;
  /** Of the refresh token that was issued with it. */
  refreshHash: string;
  principal: Principal;
}

const isLive = ({ principal }: LiveToken): boolean => principal.tokenExpiresAtMs > Date.now();

/**
 * Every unexpired access token, in memory. A database has only one service, so this is complete,
 * and requests and sockets are checked without the database.
 */
export class LiveTokens implements Accounts {
  private readonly byHash = new Map<string, LiveToken>();
  private readonly listeners: ((signInId: string) => void)[] = [];

  constructor(stored: LiveToken[]) {
    for (const token of stored) this.byHash.set(token.hash, token);
  }

  authenticate(token: string): Promise<Principal | null> {
    const found = this.byHash.get(hashOf(token));
    return Promise.resolve(found && isLive(found) ? found.principal : null);
  }

  isSignedIn(signInId: string): boolean {
    return this.countOf(signInId) > 0;
  }

  onSignedOut(listener: (signInId: string) => void): void {
    this.listeners.push(listener);
  }

  countOf(signInId: string): number {
    return this.where((token) => token.principal.signInId === signInId && isLive(token)).length;
  }

  /** The sign-in that an access or refresh token belongs to, if it is in use. */
  signInOf(token: string): string | undefined {
    const hash = hashOf(token);
    const [found] = this.where((live) => live.hash === hash || live.refreshHash === hash);
    return found?.principal.signInId;
  }

  signInIds(): string[] {
    return [...new Set(Array.from(this.byHash.values(), (token) => token.principal.signInId))];
  }

  add(token: LiveToken): void {
    const { userId, displayName, canControl } = token.principal;
    // A changed role reaches the user's other tokens, and the sockets that hold their principals.
    for (const { principal } of this.where((other) => other.principal.userId === userId)) {
      Object.assign(principal, { displayName, canControl });
    }
    this.byHash.set(token.hash, token);
  }

  /** The tokens stop working at once. Listeners, which close sockets, hear of it after `graceMs`. */
  signOut(signInId: string, graceMs = 0): void {
    this.forget((token) => token.principal.signInId === signInId);
    const announce = (): void => this.listeners.forEach((listener) => listener(signInId));
    if (graceMs > 0) setTimeout(announce, graceMs).unref();
    else announce();
  }

  forgetExpired(): void {
    this.forget((token) => !isLive(token));
  }

  private where(matches: (token: LiveToken) => boolean): LiveToken[] {
    return [...this.byHash.values()].filter(matches);
  }

  private forget(matches: (token: LiveToken) => boolean): void {
    for (const { hash } of this.where(matches)) this.byHash.delete(hash);
  }
}
