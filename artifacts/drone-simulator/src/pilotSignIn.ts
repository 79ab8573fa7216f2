import { createHash, randomBytes } from 'node:crypto';
import type { AccessTokens } from '@remote-drone/controller-kit';
import type { AuthConfig } from '@remote-drone/rest-contract/client';
import { fetchJson, TokenKeeper } from '@remote-drone/rest-contract/tokens';

const MAX_OPEN_ATTEMPTS = 10;

const randomText = (): string => randomBytes(32).toString('base64url');

/** The PIC's tokens: a given one, until a sign-in from the console (with PKCE) takes its place. */
export class PilotSignIn implements AccessTokens {
  private readonly keeper: TokenKeeper;
  private readonly attempts = new Map<string, { codeVerifier: string; redirectUri: string }>();

  constructor(
    private readonly serviceOrigin: string,
    private givenToken: string | undefined,
  ) {
    this.keeper = new TokenKeeper({ origin: serviceOrigin });
  }

  current(): string | null {
    return this.keeper.current() ?? this.givenToken ?? null;
  }

  refresh(): Promise<void> {
    return this.keeper.refresh();
  }

  subscribe(listener: () => void): () => void {
    return this.keeper.subscribe(listener);
  }

  /** The identity provider's page, to which the PIC's browser goes next. */
  async begin(redirectUri: string): Promise<string> {
    const config = await fetchJson<AuthConfig>(`${this.serviceOrigin}/api/auth/config`);
    const state = randomText();
    const codeVerifier = randomText();
    this.attempts.set(state, { codeVerifier, redirectUri });
    for (const old of [...this.attempts.keys()].slice(0, -MAX_OPEN_ATTEMPTS))
      this.attempts.delete(old);

    const url = new URL(config.authorizationEndpoint);
    const query = {
      response_type: 'code',
      client_id: config.clientId,
      scope: config.scopes.join(' '),
      // Without it, a provider may leave out the refresh token.
      prompt: 'consent',
      redirect_uri: redirectUri,
      state,
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
    };
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    return url.href;
  }

  /** Takes the query with which the provider sent the browser back. */
  async finish(answer: URLSearchParams): Promise<void> {
    const state = answer.get('state') ?? '';
    const attempt = this.attempts.get(state);
    if (!attempt) throw new Error('That sign-in was not started here, or is too old.');
    this.attempts.delete(state);

    const code = answer.get('code');
    if (!code) throw new Error(answer.get('error_description') ?? 'Sign-in cancelled');
    await this.keeper.exchangeCode({ code, ...attempt });
    this.givenToken = undefined;
  }

  stop(): void {
    this.keeper.stop();
  }
}
