import { UNAUTHORIZED } from '@remote-drone/link-protocol';
import { tokenRenewalSchema } from '@remote-drone/link-protocol/schemas';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import { z } from 'zod';
import type { Accounts, Principal } from '../auth/principal';
import type { Fleet } from './fleet';
import { Inbox } from './inbox';
import type { MessageRate } from './limits';

export const TOKEN_EXPIRED = { error: UNAUTHORIZED, message: 'The access token has expired' };

/** A socket that has passed the handshake, and what it may use. */
export interface Admission {
  socket: Socket;
  principal: Principal;
  fleet: Fleet;
  accounts: Accounts;
  logger: Logger;
}

/** What operators' and controllers' sockets share: the clock, and the life of their token. */
export abstract class Connection {
  principal: Principal;
  protected readonly socket: Socket;
  protected readonly fleet: Fleet;
  protected readonly inbox: Inbox;

  constructor({ socket, principal, fleet, accounts, logger }: Admission, rate: MessageRate) {
    this.socket = socket;
    this.principal = principal;
    this.fleet = fleet;
    this.inbox = new Inbox(socket, rate, logger);

    this.inbox.on<unknown, { now: number }>('clock:sync', z.unknown(), (_, reply) =>
      reply({ now: Date.now() }),
    );
    this.inbox.on<{ token: string }, { ok: boolean }>(
      'auth:renew',
      tokenRenewalSchema,
      async ({ token }, reply) => reply({ ok: this.renew(await accounts.authenticate(token)) }),
      () => ({ ok: false }),
    );
  }

  protected abstract get inSession(): boolean;

  protected get tokenHasExpired(): boolean {
    return Date.now() >= this.principal.tokenExpiresAtMs;
  }

  /** An identity provider's outage must not take an aircraft from its operator. */
  closeIfExpired(): void {
    if (!this.tokenHasExpired || this.inSession) return;
    this.inbox.refuseAndClose({ ...TOKEN_EXPIRED, event: 'auth:renew' });
  }

  closeIfSignedOut(signInId: string): void {
    if (signInId !== this.principal.signInId) return;
    this.inbox.refuseAndClose({ event: 'auth:renew', error: UNAUTHORIZED, message: 'Signed out' });
  }

  protected renew(principal: Principal | null): boolean {
    if (principal?.userId !== this.principal.userId) return false;
    this.principal = principal;
    return true;
  }
}
