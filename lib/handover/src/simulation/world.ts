import { Database } from './database';
import type { DeviceSetup } from './device';
import { Ledger } from './ledger';
import { seededRandom } from './network';
import { OperatorNode, type User } from './operatorNode';
import { ORG_ID, ServiceNode } from './serviceNode';
import { SiteNode } from './siteNode';
import { Timeline } from './timeline';
import { WatchedAircraft } from './watchedAircraft';

const FIRST: User = { userId: 'first', displayName: 'First', orgId: ORG_ID, canControl: true };

const SECOND_USERS = {
  colleague: { ...FIRST, userId: 'second', displayName: 'Second' },
  sameUser: FIRST,
  supervisor: { ...FIRST, userId: 'supervisor', canControl: false },
  outsider: { ...FIRST, userId: 'outsider', orgId: 'elsewhere' },
};

export interface Setup {
  jitterSeed: number;
  databaseWriteMs: number;
  secondUser: keyof typeof SECOND_USERS;
  first: DeviceSetup;
  second: DeviceSetup;
  site: DeviceSetup;
}

/** What happened at the gate, to show that the runs were not idle. */
export type Tally = Record<'granted' | 'applied' | 'released' | 'reclaimed' | 'linkLost', number>;

export function emptyTally(): Tally {
  return { granted: 0, applied: 0, released: 0, reclaimed: 0, linkLost: 0 };
}

export type Tracer = (atMs: number, party: string, what: object) => void;

/** Two operators, the service and a site whose aircraft hovers with remote operation enabled. */
export class World {
  readonly timeline = new Timeline();
  readonly ledger = new Ledger(this);
  readonly aircraft = new WatchedAircraft(this);
  readonly random: () => number;
  readonly database: Database;
  readonly service: ServiceNode;
  readonly site: SiteNode;
  readonly first: OperatorNode;
  readonly second: OperatorNode;

  constructor(
    setup: Setup,
    readonly tally: Tally,
    private readonly tracer?: Tracer,
  ) {
    this.random = seededRandom(setup.jitterSeed);
    this.database = new Database(this.timeline, setup.databaseWriteMs);
    this.service = new ServiceNode(this);
    this.site = new SiteNode(this, setup.site);
    this.first = new OperatorNode('first', this, setup.first, FIRST);
    this.second = new OperatorNode('second', this, setup.second, SECOND_USERS[setup.secondUser]);
    this.site.changeAircraft({ isFlying: true });
    this.site.dispatch({ type: 'remoteSwitched', enabled: true });
    for (const device of [this.site, this.first, this.second]) device.connect();
  }

  /** Throws a BrokenPromise at the first step that breaks one. */
  advance(durationMs: number): void {
    this.timeline.advance(durationMs, () => {
      this.aircraft.check();
      this.service.check();
    });
  }

  trace(party: string, what: object): void {
    this.tracer?.(this.timeline.nowMs, party, what);
  }
}
