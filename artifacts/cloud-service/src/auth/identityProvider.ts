import * as oidc from 'openid-client';
import type { Logger } from 'pino';
import { HttpError, invalidGrant } from '../lib/httpError';
import { profileFrom, type Profile } from './profile';

const TIMEOUT_S = 8;
/** These blame our registration at the provider, not the user's code. */
const CLIENT_ERRORS = ['invalid_client', 'unauthorized_client', 'unsupported_grant_type'];

export interface ProviderSettings {
  issuer: string;
  clientId: string;
  clientSecret?: string;
}

export interface CodeGrant {
  code: string;
  code_verifier: string;
  redirect_uri: string;
}

type Refusal = oidc.ResponseBodyError;

const refusesCode = ({ status, error }: Refusal): boolean =>
  error === 'invalid_grant' || (status === 400 && !CLIENT_ERRORS.includes(error));

// Anything less definite, such as a wrong client secret, must not sign everyone out.
const refusesRefresh = ({ error }: Refusal): boolean => error === 'invalid_grant';

/** The central OpenID provider. Every failure is an HttpError: a definite refusal, or 503. */
export class IdentityProvider {
  private discovered?: Promise<oidc.Configuration>;

  constructor(
    private readonly settings: ProviderSettings,
    private readonly logger: Logger,
  ) {}

  async authorizationEndpoint(): Promise<string> {
    const { authorization_endpoint: endpoint } = (await this.configuration()).serverMetadata();
    if (!endpoint) throw this.unavailable(new Error('It has no authorization_endpoint'));
    return endpoint;
  }

  async exchange(grant: CodeGrant): Promise<{ profile: Profile; providerToken: string }> {
    const tokens = await oidc
      .genericGrantRequest(await this.configuration(), 'authorization_code', { ...grant })
      .catch((error: unknown) => this.fail(error, refusesCode));
    const profile = profileFrom(tokens.claims() ?? {});
    // Accepting this would sign the user out at the first refresh, perhaps in flight.
    if (!tokens.refresh_token) {
      throw invalidGrant(
        'The identity provider issued no refresh token. Ask your administrator to allow offline_access.',
      );
    }
    return { profile, providerToken: tokens.refresh_token };
  }

  /** A provider may leave out the ID token, and may or may not replace its refresh token. */
  async refresh(providerToken: string): Promise<{ profile?: Profile; providerToken: string }> {
    const tokens = await oidc
      .refreshTokenGrant(await this.configuration(), providerToken)
      .catch((error: unknown) => this.fail(error, refusesRefresh));
    const claims = tokens.claims();
    return {
      profile: claims && profileFrom(claims),
      providerToken: tokens.refresh_token ?? providerToken,
    };
  }

  /** Discovered on first use, so that the service also starts while the provider is down. */
  private configuration(): Promise<oidc.Configuration> {
    this.discovered ??= this.discover().catch((error: unknown) => {
      this.discovered = undefined;
      throw this.unavailable(error);
    });
    return this.discovered;
  }

  private discover(): Promise<oidc.Configuration> {
    const { issuer, clientId, clientSecret } = this.settings;
    const url = new URL(issuer);
    const authentication = clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None();
    return oidc.discovery(url, clientId, undefined, authentication, {
      timeout: TIMEOUT_S,
      // The settings allow plain http on loopback only.
      execute: url.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    });
  }

  private fail(error: unknown, isDefinite: (refusal: Refusal) => boolean): never {
    if (!(error instanceof oidc.ResponseBodyError) || !isDefinite(error)) {
      throw this.unavailable(error);
    }
    // Its description is left out, because some providers quote the code or token in it.
    throw invalidGrant(
      `The identity provider refused this sign-in (${error.error}). Sign in again.`,
    );
  }

  private unavailable(err: unknown): HttpError {
    const { error: answer, status } = err as Partial<Refusal>;
    this.logger.warn(
      { err, answer, status },
      'the identity provider failed: check OIDC_ISSUER, OIDC_CLIENT_ID and OIDC_CLIENT_SECRET',
    );
    const message = 'The identity provider is not available. Try again in a moment.';
    return new HttpError(503, 'temporarily_unavailable', message);
  }
}
