import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { CONTROLLER_NAMESPACE } from '@remote-drone/link-protocol';
import { issueCertificates, type Certificates } from './certificates';
import { seedFromTemplate } from './dataTemplate';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { bodyOf, request } from './http';
import { createDatabase, startPostgres } from './postgres';
import type { Program, Settings } from './program';
import { identityProgram, serviceProgram, simulatorProgram } from './programs';
import { newPerson, signIn, type Api, type Person, type User } from './signIn';
import type { Simulator } from './simulator';
import {
  connect,
  type ConnectOptions,
  type ControllerSocket,
  type OperatorSocket,
} from './sockets';
import { makeScratchFolder, removeFolder } from './workspace';

export interface StackOptions {
  /** Settings for the service, over the stack's own. */
  env?: Settings;
  /** By default the embedded one, or what TEST_DATABASE says. */
  database?: 'embedded' | 'postgres';
  /** Runs mediamtx and ffmpeg from the PATH, which cost a good part of a core. */
  video?: boolean;
  /** Serves HTTPS with a certificate from a test authority, which the stack's clients trust. */
  tls?: boolean;
}

export interface SimulatorOptions {
  serial?: string;
  /** Another way to the service, such as a fault proxy's address. */
  via?: string;
  args?: string[];
  env?: Settings;
}

type SocketOptions = ConnectOptions & { via?: string };
type Credentials = Pick<User, 'accessToken'>;

/** The real provider and service, and all that a test connects to them. `stop` ends it all. */
export class Stack {
  /** Removed when the stack stops. */
  readonly folder = makeScratchFolder();
  readonly identity = identityProgram(this.folder);
  readonly certificates?: Certificates;
  /** The service's environment, but for its port. */
  readonly settings: Settings = {};
  readonly service = serviceProgram(this.settings);
  private readonly cleanups: (() => unknown)[] = [() => removeFolder(this.folder)];

  constructor(private readonly options: StackOptions) {
    if (options.tls) this.certificates = issueCertificates(this.folder);
  }

  get url(): string {
    return this.service.url;
  }

  readonly api: Api = (path, options) =>
    request(`${this.url}/api${path}`, { ca: this.certificates?.ca, ...options });

  async start(): Promise<void> {
    const { env, video, database = process.env.TEST_DATABASE } = this.options;
    await this.run(this.identity);
    const needsDatabase = database === 'postgres' && !(env && 'DATABASE_URL' in env);
    Object.assign(this.settings, {
      VIDEO: video ? undefined : 'off',
      DATA_DIR: join(this.folder, 'service'),
      DATABASE_URL: needsDatabase ? await this.newDatabase() : undefined,
      OIDC_ISSUER: this.identity.url,
      OIDC_CLIENT_ID: 'remote-drone',
      TLS_CERT: this.certificates?.certFile,
      TLS_KEY: this.certificates?.keyFile,
      ...env,
    });
    if (!this.settings.DATABASE_URL) seedFromTemplate(join(this.folder, 'service'));
    await this.run(this.service);
  }

  /** Starts another service with the same settings but for these. Rejects with its output. */
  startService(overrides: Settings = {}): Promise<Program> {
    return this.run(serviceProgram({ ...this.settings, ...overrides }));
  }

  /** Signs in as a phone does. For a colleague, pass `{ organisation: user.organisation }`. */
  signIn(details: Partial<Person> = {}): Promise<User> {
    return signIn(this.api, newPerson(details));
  }

  /** Removes the person at the provider, which then refuses their refresh. */
  async removePerson({ email }: Pick<Person, 'email'>): Promise<void> {
    const url = `${this.identity.url}/people/${encodeURIComponent(email)}`;
    bodyOf(await request(url, { method: 'DELETE' }));
  }

  connectOperator(user: Credentials, options?: SocketOptions): Promise<OperatorSocket> {
    return this.connect('', user, options);
  }

  connectController(user: Credentials, options?: SocketOptions): Promise<ControllerSocket> {
    return this.connect(CONTROLLER_NAMESPACE, user, options);
  }

  /** On the ground with remote operation off. Without a pilot it waits for a console sign-in. */
  async startSimulator(pilot?: Credentials, options: SimulatorOptions = {}): Promise<Simulator> {
    const { serial = `SIM-${randomBytes(3).toString('hex')}`, via = this.url, args = [] } = options;
    const simulator = simulatorProgram(via, ['--serial', serial, ...args], {
      ACCESS_TOKEN: pilot?.accessToken,
      NODE_EXTRA_CA_CERTS: this.certificates?.caFile,
      ...options.env,
    });
    await this.run(simulator);
    if (pilot) await simulator.waitForDrone();
    return simulator;
  }

  async startProxy(targetUrl = this.url): Promise<FaultProxy> {
    const proxy = await startFaultProxy(targetUrl);
    this.cleanups.push(() => proxy.close());
    return proxy;
  }

  async stop(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0).reverse()) await cleanup();
  }

  private async run(program: Program): Promise<Program> {
    this.cleanups.push(() => program.dispose());
    await program.start();
    return program;
  }

  private async newDatabase(): Promise<string> {
    if (process.env.TEST_POSTGRES_URL) return createDatabase(process.env.TEST_POSTGRES_URL);
    const postgres = await startPostgres();
    this.cleanups.push(() => postgres.close());
    return postgres.url;
  }

  private async connect<Socket extends OperatorSocket | ControllerSocket>(
    namespace: string,
    { accessToken }: Credentials,
    { via = this.url, ...options }: SocketOptions = {},
  ): Promise<Socket> {
    const socket = await connect(via + namespace, {
      auth: { token: accessToken },
      ca: this.certificates?.ca,
      ...options,
    });
    this.cleanups.push(() => socket.close());
    return socket as Socket;
  }
}

export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const stack = new Stack(options);
  try {
    await stack.start();
  } catch (error) {
    await stack.stop();
    throw error;
  }
  return stack;
}
