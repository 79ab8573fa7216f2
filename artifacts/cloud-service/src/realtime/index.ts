import type { Server as HttpServer } from 'node:http';
import type { Database } from '@remote-drone/database';
import {
  CONTROLLER_NAMESPACE,
  OPERATOR_NAMESPACE,
  type DroneStatus,
} from '@remote-drone/link-protocol';
import type { Logger } from 'pino';
import type { Accounts } from '../auth/principal';
import { Admissions } from './admissions';
import { ControllerConnection, type VideoPublishUrl } from './controllerConnection';
import { DroneStore } from './droneStore';
import { Fleets } from './fleet';
import type { DroneOutlets } from './liveDrone';
import { OperatorConnection } from './operatorConnection';
import { SessionRecords } from './sessionRecords';
import { attachSocketServer } from './socketServer';

interface RealtimeOptions {
  /** Must already have its request listener, which Socket.IO wraps. */
  httpServer: HttpServer;
  db: Database;
  accounts: Accounts;
  logger: Logger;
  onTelemetry: DroneOutlets['onTelemetry'];
  videoPublishUrl: VideoPublishUrl;
}

export interface Realtime {
  /** By name. */
  listDrones(orgId: string): Promise<DroneStatus[]>;
  findDrone(orgId: string, id: string): Promise<DroneStatus | null>;
  records: Pick<SessionRecords, 'listAsJson'>;
  /** Ends every session in order, closes the sockets and saves what is pending. */
  close(): Promise<void>;
}

const roomOf = (orgId: string): string => `organisation:${orgId}`;

/** The service's Socket.IO side: apps on one namespace, controllers on the other. */
export async function createRealtime(options: RealtimeOptions): Promise<Realtime> {
  const { httpServer, db, accounts, logger, onTelemetry, videoPublishUrl } = options;
  const records = new SessionRecords(db, logger);
  await records.closeThoseLeftOpen();

  const server = attachSocketServer(httpServer);
  const apps = server.io.of(OPERATOR_NAMESPACE);
  const operators = new Map<string, OperatorConnection>();
  const store = new DroneStore(db, logger);
  const fleets = new Fleets({
    store,
    records,
    onTelemetry,
    sendToOperator: (socketId, message) => operators.get(socketId)?.deliver(message),
    announce: (status) => apps.to(roomOf(status.orgId)).emit('drone:status', status),
  });

  const admissions = new Admissions(accounts, fleets, logger);
  admissions.guard(apps, (admission) => {
    const { socket, principal } = admission;
    const operator = new OperatorConnection(admission);
    operators.set(socket.id, operator);
    socket.on('disconnect', () => operators.delete(socket.id));
    void socket.join(roomOf(principal.orgId));
    return operator;
  });
  admissions.guard(
    server.io.of(CONTROLLER_NAMESPACE),
    (admission) => new ControllerConnection(admission, videoPublishUrl),
  );

  return {
    records,
    async listDrones(orgId) {
      const statuses = (await fleets.of(orgId)).drones.map((drone) => drone.status);
      return statuses.sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
    },
    async findDrone(orgId, id) {
      return (await fleets.of(orgId)).find(id)?.status ?? null;
    },
    async close() {
      admissions.close();
      for (const drone of fleets.drones) drone.stop();
      await server.close();
      await Promise.all([records.close(), store.close()]);
    },
  };
}
