import type { Refusal } from '@remote-drone/link-protocol';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { COSTLY_EVENT_WEIGHT, COSTLY_EVENTS, type MessageRate } from './limits';

type Reply<Answer> = (answer: Answer) => void;
type Handler<Payload, Answer> = (payload: Payload, reply: Reply<Answer>) => void | Promise<void>;
type Route = (payload: unknown, reply: Reply<unknown>) => void | Promise<void>;

const MAX_ECHOED_NAME_LENGTH = 64;
const noReplyWanted = (): void => {};

function describe({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'payload'}: ${message}`).join('; ');
}

/** The one door for a socket's messages: it meters them, validates them and hands them on. */
export class Inbox {
  private readonly routes = new Map<string, Route>();
  private allowance: number;
  private meteredAtMs = performance.now();
  private held: [event: string, args: unknown[]][] | null = null;

  constructor(
    private readonly socket: Socket,
    private readonly rate: MessageRate,
    private readonly logger: Logger,
  ) {
    this.allowance = rate.burst;
    // Messages end here. Listeners run a tick later, and so would lose a last hold that a
    // disconnect follows at once.
    socket.use(([event, ...args]) => this.receive(String(event), args));
  }

  /** `answerWhenInvalid` spares a client that waits for an ack from waiting for good. */
  on<Payload, Answer = never>(
    event: string,
    schema: z.ZodType<Payload>,
    handle: Handler<Payload, Answer>,
    answerWhenInvalid?: (message: string) => NoInfer<Answer>,
  ): void {
    this.routes.set(event, (payload, reply) => {
      const parsed = schema.safeParse(payload);
      if (parsed.success) return handle(parsed.data, reply);
      const message = describe(parsed.error);
      this.refuse({ event, error: 'invalid_message', message });
      if (answerWhenInvalid) reply(answerWhenInvalid(message));
    });
  }

  /** Later messages wait for this work, and then follow in order. */
  async holdDuring(work: Promise<void>): Promise<void> {
    const held = (this.held ??= []);
    try {
      await work;
    } finally {
      this.held = null;
      for (const [event, args] of held) this.handle(event, args);
    }
  }

  refuse(refusal: Refusal): void {
    this.socket.emit('refused', refusal);
  }

  refuseAndClose(refusal: Refusal): void {
    if (!this.socket.connected) return;
    this.logger.info({ socketId: this.socket.id, reason: refusal.error }, 'closing a socket');
    this.refuse(refusal);
    this.socket.disconnect(true);
  }

  private receive(name: string, args: unknown[]): void {
    const event = name.slice(0, MAX_ECHOED_NAME_LENGTH);
    if (!this.spend(COSTLY_EVENTS.has(event) ? COSTLY_EVENT_WEIGHT : 1)) {
      const message = `A socket may send ${this.rate.perSecond} messages a second`;
      return this.refuseAndClose({ event, error: 'rate_limited', message });
    }
    this.handle(event, args);
  }

  private handle(event: string, args: unknown[]): void {
    if (!this.socket.connected) return;
    // A clock sample that had to wait would be a poor one.
    if (this.held && event !== 'clock:sync') return void this.held.push([event, args]);
    const route = this.routes.get(event);
    if (!route) return this.refuse({ event, error: 'unknown_event', message: 'No such event' });

    const reply =
      typeof args.at(-1) === 'function' ? (args.pop() as Reply<unknown>) : noReplyWanted;
    // A fault in handling one message must not take down everyone else's flight.
    try {
      route(args[0], reply)?.catch((error: unknown) => this.fail(event, error));
    } catch (error) {
      this.fail(event, error);
    }
  }

  private spend(weight: number): boolean {
    const nowMs = performance.now();
    const earned = ((nowMs - this.meteredAtMs) / 1_000) * this.rate.perSecond;
    this.meteredAtMs = nowMs;
    this.allowance = Math.min(this.rate.burst, this.allowance + earned) - weight;
    return this.allowance >= 0;
  }

  private fail(event: string, err: unknown): void {
    this.logger.error({ err, event }, 'could not handle a message');
    this.refuse({ event, error: 'internal_error', message: 'The service could not handle this' });
  }
}
