import type {
  AppToService,
  ControllerToService,
  ServiceToApp,
  ServiceToController,
} from '@remote-drone/link-protocol';
import { io, type ManagerOptions, type Socket, type SocketOptions } from 'socket.io-client';
import { waitFor } from './wait';

type Handlers<Events> = { [Name in keyof Events]: (...args: never[]) => void };
type Payload<Handler> = Handler extends (payload: infer Value) => void ? Value : never;

interface Inbox<Events> {
  /** Every payload of this event so far, oldest first. */
  received<Name extends keyof Events>(event: Name): Payload<Events[Name]>[];
  /** Waits for the oldest payload that has these fields and that no earlier call has returned. */
  next<Name extends keyof Events>(
    event: Name,
    fields?: Partial<Payload<Events[Name]>>,
  ): Promise<Payload<Events[Name]>>;
}

type RawSocket<In extends Handlers<In>, Out extends Handlers<Out>> = Socket<In, Out> & Inbox<In>;
export type OperatorSocket = RawSocket<ServiceToApp, AppToService>;
export type ControllerSocket = RawSocket<ServiceToController, ControllerToService>;
export type ConnectOptions = Partial<ManagerOptions & SocketOptions>;

interface Letter {
  event: unknown;
  payload: Record<string, unknown>;
  taken?: boolean;
}

/** A bare Socket.IO client that never reconnects. Rejects with the service's `connect_error`. */
export async function connect<In extends Handlers<In>, Out extends Handlers<Out>>(
  url: string,
  options: ConnectOptions,
): Promise<RawSocket<In, Out>> {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const letters: Letter[] = [];
  socket.onAny((event, payload: Letter['payload']) => letters.push({ event, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', (error) => {
      socket.close();
      reject(error);
    });
  });

  const received = (event: unknown): unknown[] =>
    letters.filter((letter) => letter.event === event).map(({ payload }) => payload);

  async function next(event: string, fields: object = {}): Promise<unknown> {
    const matches = ({ event: name, payload, taken }: Letter): boolean =>
      name === event &&
      !taken &&
      Object.entries(fields).every(([key, value]) => payload[key] === value);
    const take = (): Letter | undefined => {
      const letter = letters.find(matches);
      return letter && Object.assign(letter, { taken: true });
    };
    const letter = await waitFor(take, `${event} ${JSON.stringify(fields)}`).catch(
      (error: Error) => {
        throw new Error(
          `${error.message}. The newest: ${JSON.stringify(received(event).slice(-5))}`,
        );
      },
    );
    return letter.payload;
  }

  return Object.assign(socket, { received, next }) as RawSocket<In, Out>;
}
