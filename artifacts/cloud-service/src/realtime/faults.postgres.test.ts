import { waitFor, type FaultProxy } from '@remote-drone/test-stack';
import { describe, expect, test, vi, type TestContext } from 'vitest';
import { startApp, startKit } from './testing/realParts';
import { records, stackForThisFile } from './testing/scripted';

const stack = stackForThisFile();
const LOST = { state: 'lost', endReason: 'linkLost' };

/** An operator at full pitch, with a proxy on each party's link to the service. */
async function flight(context: TestContext) {
  const user = await stack().signIn();
  const links = { operator: await stack().startProxy(), controller: await stack().startProxy() };
  const site = await startKit(context, links.controller.url, user);
  const app = startApp(context, links.operator.url, user, site.droneId);
  await app.flyForward();
  await waitFor(site.isMoving);
  const newestRecord = async () => (await records(user, site.droneId))[0];
  const handedBack = () => waitFor(() => site.orders.at(-1)?.kind === 'handBack', 'the hand-back');
  const moreCommands = (count: number) => {
    const target = site.commands.length + count;
    return waitFor(() => site.commands.length >= target, `${count} more commands`);
  };
  return { ...site, links, app, newestRecord, handedBack, moreCommands };
}

const FAULTS: Record<string, (link: FaultProxy) => void> = {
  'a stalled uplink': (link) => link.stall('up'),
  'a stalled downlink': (link) => link.stall('down'),
  'a black hole': (link) => link.blackHole(),
  'a cut': (link) => link.cut(),
};
const CASES = (['operator', 'controller'] as const).flatMap((side) =>
  Object.keys(FAULTS).map((fault) => [fault, side] as const),
);

describe.concurrent('in flight', () => {
  test.for(CASES)(
    "%s at the %s's end gives the aircraft back for good",
    async ([fault, side], context) => {
      const { links, app, kit, orders, handedBack, newestRecord } = await flight(context);
      FAULTS[fault](links[side]);
      await handedBack();
      expect(kit.status.handedBack).toMatchObject({ endReason: 'linkLost' });
      expect(await app.outcome()).toMatchObject(LOST);
      const ordersSoFar = orders.length;

      links[side].restore();
      await app.ready();
      await waitFor(() => app.view().whoIsFlying === 'pic');
      expect(app.view().phase).toBe('idle');
      expect(orders).toHaveLength(ordersSoFar);
      expect(await newestRecord()).toMatchObject(LOST);

      await app.flyForward();
      expect(await newestRecord()).toMatchObject({ state: 'active' });
    },
  );

  test('a slow link carries the sticks in order, and shows its round trip', async (context) => {
    const { links, app, commands, moreCommands, isMoving } = await flight(context);
    links.operator.delay(60);
    links.controller.delay(60);
    await moreCommands(25);
    const sequence = commands.map(({ seq }) => seq);
    expect(sequence).toEqual(sequence.map((_, index) => index + 1));
    expect(app.view().session?.roundTripMs).toBeGreaterThanOrEqual(230);
    await waitFor(isMoving);
  });

  test('a short stall holds the aircraft, and only fresh commands move it on', async (context) => {
    const { links, app, orders, commands, isMoving } = await flight(context);
    links.operator.stall('up');
    await waitFor(() => !isMoving());
    expect(orders.at(-1)).toEqual({ kind: 'hold' });
    await waitFor(() => app.seen.degraded);
    const before = commands.length;

    links.operator.restore();
    await waitFor(isMoving);
    expect(commands[before]).toMatchObject({ pitch: 1, applied: false });
    expect(app.view().phase).toBe('active');
  });

  test('a long uplink stall is shown as degraded, then lost, as telemetry flows', async (context) => {
    const { links, app, orders, commands, handedBack } = await flight(context);
    links.operator.stall('up');
    await app.outcome();
    expect(app.seen.degraded).toBe(true);
    expect(app.view().freshness).toBe('fresh');
    await handedBack();
    const before = commands.length;

    links.operator.restore();
    await app.ready();
    expect(orders.slice(-2)).toEqual([{ kind: 'hold' }, { kind: 'handBack' }]);
    expect(commands.slice(before).filter(({ applied }) => applied)).toEqual([]);
  });

  test('nothing that is tried during a cut arrives after it', async (context) => {
    const { links, app, commands, handedBack, newestRecord } = await flight(context);
    links.operator.cut();
    app.dispatch({ type: 'orderGiven', order: 'land' });
    await app.outcome();
    app.pushForward();
    app.tap();
    await handedBack();
    const [record, count] = [await newestRecord(), commands.length];

    links.operator.restore();
    await app.ready();
    expect(commands).toHaveLength(count);
    expect(commands.map(({ kind }) => kind)).not.toContain('land');
    expect(await newestRecord()).toMatchObject({ id: record.id, ...LOST });
  });

  test('the pilot gets the aircraft with no help from a killed app', async (context) => {
    const { app, handedBack, newestRecord } = await flight(context);
    app.vanish();
    await handedBack();
    expect(await newestRecord()).toMatchObject(LOST);
  });

  test('a reclaim on a dead link acts at once, and is on record once it is back', async (context) => {
    const { links, app, kit, orders, newestRecord } = await flight(context);
    links.controller.blackHole();
    kit.reclaim();
    expect(orders.at(-1)).toEqual({ kind: 'handBack' });
    await context.expect.poll(newestRecord).toMatchObject(LOST);

    links.controller.cut();
    links.controller.restore();
    await context.expect
      .poll(newestRecord)
      .toMatchObject({ state: 'ended', endReason: 'reclaimed' });
    await context.expect
      .poll(() => app.view().takeControlBlocker)
      .toMatch(/enable remote operation again/);
  });
});

// App and kit run in this process, so its clock is theirs, and not the service's.
test('wall clocks that are wrong, and step in flight, change nothing', async (context) => {
  const trueNow = Date.now;
  let errorMs = -30_000;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => trueNow() + errorMs);
  context.onTestFinished(() => clock.mockRestore());
  const { links, app, commands, moreCommands } = await flight(context);

  for (const stepMs of [60_000, -60_000]) {
    errorMs += stepMs;
    await moreCommands(10);
    await waitFor(() => commands.at(-1)?.applied);
    expect(app.view()).toMatchObject({ phase: 'active', freshness: 'fresh' });
  }
  links.controller.stall('up');
  await waitFor(() => app.view().freshness === 'stale');
});
