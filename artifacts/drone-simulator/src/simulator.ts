import { Controller, type RequestVerdict } from '@remote-drone/controller-kit';
import type { Command, Hello } from '@remote-drone/link-protocol';
import { FlightModel } from './aircraft/flightModel';
import type { FlightLog } from './aircraft/flightLog';
import { Replay } from './aircraft/replay';
import { SimulatedAircraft } from './aircraft/simulatedAircraft';
import { Camera } from './camera/camera';
import { PilotSignIn } from './pilotSignIn';

const TICK_MS = 20;
const MAX_LOGGED_COMMANDS = 10_000;

type Answer = 'allow' | 'deny' | 'ignore';

const VERDICTS: Record<Answer, RequestVerdict> = {
  allow: 'allow',
  deny: { deny: 'The pilot in command declined' },
  ignore: 'ignore',
};

export interface SimulatorOptions {
  serviceOrigin: string;
  identity: Hello;
  accessToken?: string;
  log?: FlightLog;
}

/** One controller app, with its aircraft and camera. */
export class Simulator {
  readonly identity: Hello;
  readonly aircraft: SimulatedAircraft;
  readonly controller: Controller;
  readonly signIn: PilotSignIn;
  readonly commands: (Command & { receivedAt: number; applied: boolean })[] = [];
  answer: Answer = 'allow';
  /** Kept while the link is down. */
  droneId: string | null = null;
  private readonly ticker: NodeJS.Timeout;

  constructor({ serviceOrigin, identity, accessToken, log }: SimulatorOptions) {
    const replay = log && new Replay(log);
    this.identity = identity;
    this.aircraft = new SimulatedAircraft(replay ?? new FlightModel(), performance.now());
    this.signIn = new PilotSignIn(serviceOrigin, accessToken);
    this.controller = new Controller({
      serviceUrl: serviceOrigin,
      tokens: this.signIn,
      identity,
      aircraft: this.aircraft,
      screenRequest: () => VERDICTS[this.answer],
      onCommand: (command, applied) => {
        this.commands.push({ ...command, receivedAt: Date.now(), applied });
        if (this.commands.length > MAX_LOGGED_COMMANDS) this.commands.shift();
      },
    });

    const camera = new Camera(
      () => this.aircraft.readings,
      (publishing) => this.controller.setVideoAvailable(publishing),
    );
    this.controller.subscribe(() => {
      const { connection } = this.controller.status;
      if (connection.state !== 'connected') return camera.publishTo(null);
      this.droneId = connection.droneId;
      replay?.play();
      camera.publishTo(connection.videoPublishUrl);
    });
    this.signIn.subscribe(() => {
      if (this.signIn.current() === null) this.controller.disconnect();
    });

    this.ticker = setInterval(() => this.aircraft.tick(performance.now()), TICK_MS);
    if (accessToken) this.controller.connect();
  }

  stop(): void {
    this.controller.dispose();
    this.signIn.stop();
    clearInterval(this.ticker);
  }
}
