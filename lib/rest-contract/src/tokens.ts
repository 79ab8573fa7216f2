import type { TokenRequest, Tokens } from './generated/hooks';
import { ApiError, fetchJson } from './http';

export { ApiError, fetchJson };

const FIRST_RETRY_MS = 1_000;
const MAX_RETRY_MS = 30_000;

/** The website stores neither token: one lives in memory, the other in an HttpOnly cookie. */
export interface SignIn {
  accessToken?: string;
  refreshToken?: string;
}

export interface CodeGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface TokenStore {
  load(): Promise<SignIn | null>;
  /** Null erases. */
  save(signIn: SignIn | null): Promise<void>;
}

export interface TokenKeeperOptions {
  /** The service's origin, such as `https://drones.example.com`. */
  origin: string;
  /** Without one, a sign-in lasts as long as the process. */
  store?: TokenStore;
  /** The service has refused a refresh for good. Runs while the tokens are still there. */
  onRefused?: () => void;
}

/** Keeps one sign-in's tokens fresh. An outage never ends it; only `invalid_grant` does. */
export class TokenKeeper {
  private readonly options: TokenKeeperOptions;
  private readonly listeners = new Set<() => void>();
  private signIn: SignIn | null = null;
  private refreshing: Promise<void> | null = null;
  private retryDelayMs = FIRST_RETRY_MS;
  private refreshTimer?: ReturnType<typeof setTimeout>;
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(options: TokenKeeperOptions) {
    this.options = options;
  }

  /** Can be true while `current()` is null: the website starts with its cookie alone. */
  get signedIn(): boolean {
    return this.signIn !== null;
  }

  current(): string | null {
    return this.signIn?.accessToken ?? null;
  }

  /** Tells of every new access token, and of the end of the sign-in. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Takes up the stored sign-in, if any, without waiting for the network. */
  async restore(): Promise<void> {
    const stored = await this.options.store?.load();
    if (!stored || this.signIn) return;
    this.replace(stored);
    this.refreshIn(0);
  }

  async exchangeCode(grant: CodeGrant): Promise<void> {
    const tokens = await this.post<Tokens>('token', {
      grant_type: 'authorization_code',
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUri,
    } satisfies TokenRequest);
    await this.accept(tokens);
  }

  /** Callers that ask together share one call. Rejects with an ApiError if no new token came. */
  refresh(): Promise<void> {
    this.refreshing ??= this.renew().finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  /** Forgets the tokens at once. Rejects if the service could not be told to revoke them. */
  async signOut(): Promise<void> {
    const token = this.signIn?.refreshToken ?? this.signIn?.accessToken;
    await this.forget();
    await this.post('revoke', token ? { token } : {});
  }

  /** Stops the timers, so that a process can exit. */
  stop(): void {
    clearTimeout(this.refreshTimer);
    clearTimeout(this.saveTimer);
  }

  private async renew(): Promise<void> {
    const signIn = this.signIn;
    if (!signIn) throw new ApiError({ error: 'signed_out', message: 'Sign in to continue.' });

    try {
      const tokens = await this.post<Tokens>('token', {
        grant_type: 'refresh_token',
        ...(signIn.refreshToken && { refresh_token: signIn.refreshToken }),
      } satisfies TokenRequest);
      // An answer that comes after a sign-out must not sign the user back in.
      if (this.signIn === signIn) await this.accept(tokens);
    } catch (error) {
      if (this.signIn === signIn) await this.handleFailedRefresh(error);
      throw error;
    }
  }

  private async handleFailedRefresh(error: unknown): Promise<void> {
    if (error instanceof ApiError && error.error === 'invalid_grant') {
      this.options.onRefused?.();
      await this.forget();
    } else {
      this.refreshIn(this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_MS);
    }
  }

  private async accept(tokens: Tokens): Promise<void> {
    this.retryDelayMs = FIRST_RETRY_MS;
    this.refreshIn((tokens.expires_in * 1000) / 2);
    this.replace({ accessToken: tokens.access_token, refreshToken: tokens.refresh_token });
    await this.save();
  }

  private async forget(): Promise<void> {
    clearTimeout(this.refreshTimer);
    this.replace(null);
    await this.save();
  }

  private replace(signIn: SignIn | null): void {
    this.signIn = signIn;
    for (const listener of [...this.listeners]) listener();
  }

  /** A locked phone can refuse the write. Memory serves until the store takes it. */
  private async save(): Promise<void> {
    clearTimeout(this.saveTimer);
    try {
      await this.options.store?.save(this.signIn);
    } catch {
      this.saveTimer = setTimeout(() => void this.save(), FIRST_RETRY_MS);
    }
  }

  private refreshIn(delayMs: number): void {
    clearTimeout(this.refreshTimer);
    // A failed refresh has already scheduled its own retry, and no caller waits for this one.
    this.refreshTimer = setTimeout(() => void Promise.allSettled([this.refresh()]), delayMs);
  }

  private post<Body>(endpoint: 'token' | 'revoke', form: Record<string, string>): Promise<Body> {
    return fetchJson(`${this.options.origin}/api/auth/${endpoint}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(form).toString(),
    });
  }
}
