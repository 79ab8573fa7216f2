import type { Hello } from '@remote-drone/link-protocol';
import type { StoredDrone } from './droneStore';
import { MAX_DRONES_PER_ORGANISATION } from './limits';
import { LiveDrone, type DroneOutlets } from './liveDrone';

/** One organisation's drones. A socket is given its own fleet, and can reach no other. */
export class Fleet {
  private readonly byId = new Map<string, LiveDrone>();
  private readonly bySerial = new Map<string, Promise<LiveDrone>>();

  constructor(
    private readonly orgId: string,
    stored: StoredDrone[],
    private readonly outlets: DroneOutlets,
  ) {
    for (const drone of stored) this.bySerial.set(drone.serial, Promise.resolve(this.keep(drone)));
  }

  get drones(): LiveDrone[] {
    return [...this.byId.values()];
  }

  find(id: string): LiveDrone | undefined {
    return this.byId.get(id);
  }

  /** Only a new serial needs the database. Null if the fleet has no room for it. */
  async register(hello: Hello): Promise<LiveDrone | null> {
    const known = this.bySerial.get(hello.serial);
    if (known) return known;
    if (this.bySerial.size >= MAX_DRONES_PER_ORGANISATION) return null;

    const added = this.outlets.store.add(this.orgId, hello).then((drone) => this.keep(drone));
    this.bySerial.set(hello.serial, added);
    added.catch(() => this.bySerial.delete(hello.serial));
    return added;
  }

  private keep(stored: StoredDrone): LiveDrone {
    const drone = new LiveDrone(stored, this.outlets);
    this.byId.set(stored.id, drone);
    return drone;
  }
}

/** Loads each fleet on first use and keeps it, so that no message waits for the database. */
export class Fleets {
  private readonly loads = new Map<string, Promise<Fleet>>();
  private readonly loaded: Fleet[] = [];

  constructor(private readonly outlets: DroneOutlets) {}

  get drones(): LiveDrone[] {
    return this.loaded.flatMap((fleet) => fleet.drones);
  }

  of(orgId: string): Promise<Fleet> {
    let load = this.loads.get(orgId);
    if (!load) {
      load = this.load(orgId);
      this.loads.set(orgId, load);
      load.catch(() => this.loads.delete(orgId));
    }
    return load;
  }

  private async load(orgId: string): Promise<Fleet> {
    const fleet = new Fleet(orgId, await this.outlets.store.load(orgId), this.outlets);
    this.loaded.push(fleet);
    return fleet;
  }
}
