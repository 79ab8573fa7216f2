import {
  CONTROLLER_NAMESPACE,
  isLoopbackHost,
  schedule,
  type ControllerToService,
  type Hello,
  type HelloReply,
  type ServiceToController,
} from '@remote-drone/link-protocol';
import { ServiceLink, type AccessTokens } from '@remote-drone/link-protocol/client';

const HELLO_TIMEOUT_MS = 5_000;
const HELLO_RETRY_MS = 5_000;

export type ConnectionStatus =
  /** `replaced`: the same user connected this drone from another controller. */
  | { state: 'closed' | 'connecting' | 'replaced' }
  | { state: 'retrying'; problem: string }
  | { state: 'connected'; droneId: string; videoPublishUrl: string | null };

export interface ConnectionOptions {
  /** Must be `https://`, except on loopback. */
  serviceUrl: string;
  tokens: AccessTokens;
  identity: Hello;
}

/** The address holds a key, so it is not used if it would cross a network in plain text. */
export function secureVideoUrl(url: string | undefined): string | null {
  const [, scheme, host = ''] = /^(rtmps?):\/\/(\[.+?\]|[^:/@]+)(?::\d+)?\//.exec(url ?? '') ?? [];
  return url && (scheme === 'rtmps' || isLoopbackHost(host)) ? url : null;
}

/** The link to the service, which counts as connected once the service has accepted the drone. */
export class Connection {
  readonly link: ServiceLink<ServiceToController, ControllerToService>;
  private current: ConnectionStatus = { state: 'closed' };
  private cancelTimer?: () => void;

  constructor(
    { serviceUrl, tokens, identity }: ConnectionOptions,
    private readonly onChange: (status: ConnectionStatus) => void,
  ) {
    this.link = new ServiceLink({ serviceUrl, tokens, namespace: CONTROLLER_NAMESPACE });
    const { socket } = this.link;
    socket.on('connect', () => this.sayHello(identity));
    socket.on('disconnect', () => this.onLinkDown());
    socket.on('connect_error', () => this.onLinkDown());
    // Reconnecting unasked would have the two controllers throw each other out for ever.
    socket.on('drone:replaced', () => this.close({ state: 'replaced' }));
  }

  get status(): ConnectionStatus {
    return this.current;
  }

  open(): void {
    if (this.link.socket.connected) return;
    this.cancelTimer?.();
    this.setStatus({ state: 'connecting' });
    this.link.open();
  }

  close(status: ConnectionStatus = { state: 'closed' }): void {
    this.cancelTimer?.();
    this.link.close();
    this.setStatus(status);
  }

  private sayHello(identity: Hello): void {
    const answer = (reply: HelloReply): void => {
      this.cancelTimer?.();
      if ('error' in reply) return this.tryAgainLater(reply.error);
      const videoPublishUrl = secureVideoUrl(reply.videoPublishUrl);
      this.setStatus({ state: 'connected', droneId: reply.droneId, videoPublishUrl });
    };
    this.cancelTimer = schedule(() => answer({ error: 'No answer' }), HELLO_TIMEOUT_MS);
    this.link.socket.emit('drone:hello', identity, answer);
  }

  /** The cause may pass, as when another controller's dead socket is noticed. */
  private tryAgainLater(problem: string): void {
    this.close({ state: 'retrying', problem });
    this.cancelTimer = schedule(() => this.link.open(), HELLO_RETRY_MS);
  }

  private onLinkDown(): void {
    const { status } = this.link;
    if (status.state !== 'waiting') return;
    this.cancelTimer?.();
    this.setStatus({ state: 'retrying', problem: status.problem });
  }

  private setStatus(status: ConnectionStatus): void {
    this.current = status;
    this.onChange(status);
  }
}
