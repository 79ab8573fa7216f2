import { UNAUTHORIZED } from '@remote-drone/link-protocol';
import type { Logger } from 'pino';
import type { Namespace, Socket } from 'socket.io';
import { bearerToken, type Accounts } from '../auth/principal';
import type { Admission, Connection } from './connection';
import type { Fleets } from './fleet';
import { MAX_SOCKETS_PER_USER } from './limits';

const EXPIRY_CHECK_INTERVAL_MS = 250;

function tokenOf({ handshake }: Socket): string {
  const fromAuth: unknown = handshake.auth.token;
  return (
    bearerToken(handshake.headers.authorization) ?? (typeof fromAuth === 'string' ? fromAuth : '')
  );
}

/** Lets sockets in, and shows them out when their token expires or their user signs out. */
export class Admissions {
  private readonly connections = new Set<Connection>();
  private readonly socketsByUser = new Map<string, number>();
  private readonly timer = setInterval(() => {
    for (const connection of this.connections) connection.closeIfExpired();
  }, EXPIRY_CHECK_INTERVAL_MS).unref();

  constructor(
    private readonly accounts: Accounts,
    private readonly fleets: Fleets,
    private readonly logger: Logger,
  ) {
    accounts.onSignedOut((signInId) => {
      for (const connection of this.connections) connection.closeIfSignedOut(signInId);
    });
  }

  guard(namespace: Namespace, open: (admission: Admission) => Connection): void {
    namespace.use((socket, next) => {
      this.admit(socket).then((admission) => {
        socket.data = admission;
        next();
      }, next);
    });
    namespace.on('connection', (socket) => this.track(socket, open(socket.data as Admission)));
  }

  close(): void {
    clearInterval(this.timer);
  }

  /** A rejection's message is the client's `connect_error`. */
  private async admit(socket: Socket): Promise<Admission> {
    const { accounts, logger } = this;
    const token = tokenOf(socket);
    const applicant = await accounts.authenticate(token);
    if (!applicant) throw new Error(UNAUTHORIZED);
    const fleet = await this.fleets.of(applicant.orgId).catch((err: unknown) => {
      logger.warn({ err }, 'could not load the drones of an organisation');
      throw new Error('The service cannot reach its database');
    });
    // The user may have signed out while the fleet was loading.
    const principal = await accounts.authenticate(token);
    if (!principal) throw new Error(UNAUTHORIZED);
    if ((this.socketsByUser.get(principal.userId) ?? 0) >= MAX_SOCKETS_PER_USER) {
      throw new Error(`A user may have ${MAX_SOCKETS_PER_USER} sockets open`);
    }
    return { socket, principal, fleet, accounts, logger };
  }

  private track(socket: Socket, connection: Connection): void {
    const { userId } = connection.principal;
    this.connections.add(connection);
    this.count(userId, 1);
    socket.on('disconnect', () => {
      this.connections.delete(connection);
      this.count(userId, -1);
    });
  }

  private count(userId: string, change: number): void {
    const count = (this.socketsByUser.get(userId) ?? 0) + change;
    if (count > 0) this.socketsByUser.set(userId, count);
    else this.socketsByUser.delete(userId);
  }
}
