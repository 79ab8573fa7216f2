/** Whom an access token speaks for. */
export interface Principal {
  signInId: string;
  userId: string;
  orgId: string;
  displayName: string;
  /** False for a supervisor, who watches but never controls. */
  canControl: boolean;
  tokenExpiresAtMs: number;
}

export interface Accounts {
  /** Null for an unknown, expired or revoked token. Never waits for the database or rejects. */
  authenticate(token: string): Promise<Principal | null>;
  /** Whether the sign-in still holds an access token that works. */
  isSignedIn(signInId: string): boolean;
  onSignedOut(listener: (signInId: string) => void): void;
}

export function bearerToken(authorization: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
}
