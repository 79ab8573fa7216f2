import { configureRequests, getGetMeQueryOptions } from '@remote-drone/rest-contract/client';
import { TokenKeeper, type CodeGrant } from '@remote-drone/rest-contract/tokens';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { files } from './cache/files';
import { mirrorQueries } from './cache/mirrorQueries';
import { OfflineStore } from './cache/OfflineStore';
import { watchConnection } from './connection';
import { createQueryClient } from './queryClient';
import { serviceOrigin } from './service';
import { tokenStore } from './tokenStore';

/** The last three are all signed out: never signed in, by the user's choice, by the service's. */
export type SessionStatus = 'starting' | 'signedIn' | 'anonymous' | 'signedOut' | 'refused';

/** Who is signed in, and everything that must come and go with them: tokens, queries and files. */
export class Session {
  readonly queryClient: QueryClient = createQueryClient();
  readonly tokens = new TokenKeeper({
    origin: serviceOrigin,
    store: tokenStore,
    onRefused: () => this.end('refused'),
  });

  private readonly offline = new OfflineStore(files);
  private readonly listeners = new Set<() => void>();
  private readonly signOutListeners = new Set<() => void>();
  private currentStatus: SessionStatus = 'starting';
  private storeWasLocked = false;
  private stopMirroring?: () => void;

  readonly status = (): SessionStatus => this.currentStatus;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** The listener runs while the tokens and the socket still work: the moment to release control. */
  readonly onBeforeSignOut = (listener: () => void): (() => void) => {
    this.signOutListeners.add(listener);
    return () => void this.signOutListeners.delete(listener);
  };

  /** Always succeeds on this device. Unreached, the service lets the tokens run out. */
  readonly signOut = async (): Promise<void> => {
    this.end('signedOut');
    await Promise.allSettled([this.tokens.signOut()]);
  };

  /** Returns the function that stops it. */
  start(): () => void {
    configureRequests({ origin: serviceOrigin, tokens: this.tokens });
    const stopWatching = watchConnection();
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active' && this.storeWasLocked) void this.restore();
    });
    void this.restore();

    return () => {
      stopWatching();
      appState.remove();
      this.stopMirroring?.();
      this.tokens.stop();
      this.queryClient.clear();
    };
  }

  async signIn(grant: CodeGrant): Promise<void> {
    // First, so that no crash can leave one user's tokens beside another's files.
    await this.offline.clear();
    await this.tokens.exchangeCode(grant);
    this.storeWasLocked = false;
    this.queryClient.clear();
    this.startMirroring();
    // With the user at hand the screens mount at once; the router forgets the address of late ones.
    await this.queryClient.prefetchQuery({ ...getGetMeQueryOptions(), networkMode: 'always' });
    if (this.tokens.signedIn) this.setStatus('signedIn');
  }

  private async restore(): Promise<void> {
    await this.offline.open();
    const [restoring] = await Promise.allSettled([this.tokens.restore()]);
    // Storage that cannot be read now may still hold a sign-in, so nothing is erased.
    this.storeWasLocked = restoring.status === 'rejected';
    if (this.tokens.signedIn) this.startMirroring();
    this.setStatus(this.tokens.signedIn ? 'signedIn' : 'anonymous');
  }

  private startMirroring(): void {
    this.stopMirroring?.();
    this.stopMirroring = mirrorQueries(this.queryClient, this.offline);
  }

  private end(status: SessionStatus): void {
    for (const listener of [...this.signOutListeners]) listener();
    this.stopMirroring?.();
    this.setStatus(status);
    this.queryClient.clear();
    void this.offline.clear();
  }

  private setStatus(status: SessionStatus): void {
    this.currentStatus = status;
    for (const listener of [...this.listeners]) listener();
  }
}
