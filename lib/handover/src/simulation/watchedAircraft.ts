import type { Ack, Command, CommandKind, GateReport } from '@remote-drone/link-protocol';
import { initialGate } from '../gate/machine';
import type { GateEffect, GateEvent, Intent } from '../gate/types';
import { promise, PROMISED } from './promise';
import { ORG_ID } from './serviceNode';
import type { World } from './world';

const MOTION_LIMIT_MS = PROMISED.motionMs + PROMISED.clockErrorMs;
const HAND_BACK_LIMIT_MS = PROMISED.handBackMs + PROMISED.clockErrorMs;

/** An aircraft that obeys every order blindly, and holds each one to P1 to P7. */
export class WatchedAircraft {
  condition = initialGate.aircraft;
  /** The remote order in force, or null while the PIC or a failsafe has the aircraft. */
  obeying: CommandKind | null = null;
  private picConsents = false;
  private picLetGoAtMs = 0;
  private requestAgeMs = 0;
  private cause: { command: Command; fresh: boolean; inOrder: boolean } | null = null;

  constructor(private readonly world: World) {}

  /** Notes the truth about an event, and lets the gate handle it. */
  witness(event: GateEvent, handle: () => void): void {
    const hadSession = this.world.ledger.sessionAtGate !== null;
    if (event.type === 'commandReceived') this.judgeCommand(event.command);
    const { nowMs } = this.world.timeline;
    if (event.type === 'requestReceived') this.requestAgeMs = nowMs - Date.parse(event.request.ts);
    if (this.condition.picSteering) this.picLetGoAtMs = nowMs;
    if (event.type === 'aircraftChanged') this.condition = event.condition;
    if (event.type === 'remoteSwitched') this.picConsents = event.enabled;
    const { inFailsafe, picSteering } = this.condition;
    if (inFailsafe) this.obeying = null;
    if (event.type === 'reclaimPressed' || (hadSession && (inFailsafe || picSteering))) {
      this.picConsents = false;
    }
    handle();
    this.cause = null;
  }

  /** A controller that sleeps can give no order. Aircraft then stop by themselves. */
  loseController(): void {
    this.obeying = null;
  }

  observe(effect: GateEffect): void {
    if (effect.type === 'follow') this.follow(effect.intent);
    if (effect.type === 'handBack') this.handBack();
    if (effect.type === 'tellPic') this.hearNotice(effect.report);
    if (effect.type === 'send' && effect.message.event === 'control:ack') {
      this.compareAck(effect.message.payload);
    }
  }

  check(): void {
    const session = this.world.ledger.sessionAtGate;
    promise('P4', this.picConsents || !session, 'a session outlived a reclaim');
    promise('P6', session !== null || !this.obeying, 'the aircraft was not handed back');
    if (!session || this.world.site.isAsleep) return;
    const silenceMs = this.world.timeline.nowMs - session.aliveAtMs;
    const isMoving = this.obeying !== null && this.obeying !== 'hold';
    promise('P7', !isMoving || this.condition.isFlying, 'an order outlived the touchdown');
    promise('P3', !isMoving || silenceMs <= MOTION_LIMIT_MS, 'motion outlived its commands');
    promise('P6', silenceMs <= HAND_BACK_LIMIT_MS, 'the PIC waited too long for the aircraft');
  }

  private judgeCommand(command: Command): void {
    const { ledger, timeline } = this.world;
    const session = ledger.sessionAtGate;
    const sentAtMs = ledger.commands.get(command)?.sentAtMs ?? -Infinity;
    const inOrder = command.sessionId === session?.id && command.seq > session.highestSeq;
    const fresh = inOrder && timeline.nowMs - sentAtMs <= MOTION_LIMIT_MS;
    if (inOrder) session.highestSeq = command.seq;
    if (fresh) session.aliveAtMs = sentAtMs;
    this.cause = { command, fresh, inOrder };
  }

  private follow(intent: Intent): void {
    const { ledger } = this.world;
    const session = ledger.sessionAtGate;
    promise('P5', session !== null, 'an order came outside a session');
    promise('P4', this.picConsents, 'an order came after a reclaim');
    const { inFailsafe, picSteering, isFlying } = this.condition;
    promise('P7', !inFailsafe && !picSteering, 'an order overrode a failsafe or the PIC');
    this.obeying = intent.kind;
    if (intent.kind === 'hold') {
      promise('P7', session.begun, 'a hold took the aircraft from the PIC');
      return;
    }
    session.begun = true;
    promise('P7', isFlying, 'an order moved an aircraft on the ground');
    promise('P2', this.cause?.fresh === true, 'an old or repeated command caused motion');
    const owner = ledger.requestOf(session.id);
    const sender = ledger.commands.get(this.cause.command)?.socketId;
    promise('P1', sender === owner?.socketId, "a command came from another's socket");
  }

  private handBack(): void {
    promise('P7', !this.condition.inFailsafe, 'a hand-back cancelled a failsafe');
    const begun = this.world.ledger.sessionAtGate?.begun === true;
    promise('P7', begun, 'an unused grant interfered with the PIC');
    this.obeying = null;
  }

  private hearNotice({ sessionId: id, state, endReason }: GateReport): void {
    const { ledger, timeline, tally } = this.world;
    if (state !== 'active') {
      ledger.sessionAtGate = null;
      if (endReason === 'reclaimed') ledger.lastReclaimedId = id;
      tally[endReason === 'reclaimed' || endReason === 'linkLost' ? endReason : 'released'] += 1;
      return;
    }
    promise('P1', ledger.sessionAtGate === null, 'a second session was granted');
    const owner = ledger.requestOf(id);
    promise('P1', !owner || (owner.orgId === ORG_ID && owner.canControl), 'granted to a stranger');
    promise('P7', !this.condition.inFailsafe && !this.condition.picSteering, 'granted while busy');
    const { handsOffMs, requestMs, clockErrorMs } = PROMISED;
    promise(
      'P7',
      timeline.nowMs - this.picLetGoAtMs >= handsOffMs - 1,
      'granted just after the PIC steered',
    );
    promise('P5', this.requestAgeMs <= requestMs + clockErrorMs, 'an old request was granted');
    promise('P2', this.world.site.now().precise, 'granted on a clock too vague to judge commands');
    ledger.granted.add(id);
    ledger.sessionAtGate = { id, highestSeq: -1, aliveAtMs: timeline.nowMs, begun: false };
    tally.granted += 1;
  }

  private compareAck({ applied, doing }: Ack): void {
    promise('P8', doing === (this.obeying ?? 'hold'), 'an ack misreported the aircraft');
    if (!applied) return;
    promise('P8', this.obeying !== null, 'an ack claimed that an unheard command was applied');
    promise('P2', this.cause?.inOrder === true, 'a repeated command counted');
    promise('P2', this.cause.fresh || this.cause.command.kind === 'hold', 'an old command counted');
    this.world.tally.applied += 1;
  }
}
