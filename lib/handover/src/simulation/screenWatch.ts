import type { Ack, Command, Instant } from '@remote-drone/link-protocol';
import type { OperatorEvent, OperatorState } from '../operator/types';
import type { OperatorView } from '../operator/view';
import { isNeutral } from '../sticks';
import { promise, PROMISED } from './promise';
import type { World } from './world';

/** Holds one operator's app to P5 and P8, knowing only what went in and what is true. */
export class ScreenWatch {
  /** Until its next sample, such a device cannot know that its clock is behind. */
  sleptUnannounced = false;
  /** The taps that no release or lost link has cancelled, and when they were made. */
  private readonly taps = new Map<string, number>();
  private readonly pressedSinceOrder = new Set<string>();
  private sessionId: string | null = null;
  private lastAck: Ack | null = null;
  private heardAtMs = 0;

  constructor(private readonly world: World) {}

  eventHeard(event: OperatorEvent, { monotonicMs }: Instant): void {
    if (event.type === 'takeControlTapped') this.taps.set(event.requestId, monotonicMs);
    if (event.type === 'controlLeft' || event.type === 'linkDropped') this.taps.clear();
    if (event.type === 'inputPressed') this.pressedSinceOrder.add(event.source);
    if (event.type === 'inputReleased') this.pressedSinceOrder.delete(event.source);
    if (event.type === 'inputsCancelled' || event.type === 'orderGiven') {
      this.pressedSinceOrder.clear();
    }
    if (event.type === 'ackReceived' && event.ack.sessionId === this.sessionId) {
      if (event.ack.seq <= (this.lastAck?.seq ?? 0)) return;
      this.lastAck = event.ack;
      this.heardAtMs = monotonicMs;
    }
  }

  commandSent(command: Command): void {
    const isMeant = command.sessionId === this.sessionId && this.pressedSinceOrder.size > 0;
    promise('P5', isMeant || isNeutral(command), 'a stick counted without a new press');
  }

  check({ control, telemetry, connected }: OperatorState, view: OperatorView, now: Instant): void {
    const { ledger, timeline, aircraft } = this.world;
    const sampledAtMs = telemetry && ledger.sampledAtMs.get(telemetry);
    if (sampledAtMs && now.precise && !this.sleptUnannounced) {
      const mayBeFresh = timeline.nowMs - sampledAtMs <= PROMISED.freshMs + PROMISED.clockErrorMs;
      promise('P8', mayBeFresh || view.freshness !== 'fresh', 'old telemetry was shown as fresh');
      promise('P8', mayBeFresh || !view.session, 'control went on without telemetry');
    }
    if (view.outcome?.hadControl && view.outcome.state === 'lost' && !view.unconfirmed) {
      const stillObeys = aircraft.obeying && ledger.sessionAtGate?.id === view.outcome.sessionId;
      promise('P8', !stillObeys, 'a hand-back was confirmed before it happened');
    }
    promise('P8', connected || !view.session, 'control was shown without a link');
    if (control.phase !== 'active' || !view.session) {
      this.sessionId = null;
      return;
    }
    if (control.sessionId !== this.sessionId) this.begin(control.sessionId, now);

    const silenceMs = now.monotonicMs - this.heardAtMs;
    promise('P8', silenceMs <= PROMISED.handBackMs, 'control was shown long after the last report');
    const isRecent = silenceMs <= PROMISED.reportMs;
    const reported = isRecent ? (this.lastAck?.doing ?? null) : null;
    promise('P8', view.session.doing === reported, 'the screen differs from the last report');
    promise('P8', isRecent || view.session.degraded, 'a silent link was not shown as degraded');
  }

  private begin(sessionId: string, { monotonicMs }: Instant): void {
    const tappedAtMs =
      this.taps.get(this.world.ledger.requestOf(sessionId)?.requestId ?? '') ?? -Infinity;
    promise(
      'P5',
      monotonicMs - tappedAtMs <= PROMISED.requestMs,
      'control began without a new tap',
    );
    promise('P8', this.world.ledger.granted.has(sessionId), 'control was shown before the grant');
    this.taps.clear();
    this.pressedSinceOrder.clear();
    this.sessionId = sessionId;
    this.lastAck = null;
    this.heardAtMs = monotonicMs;
  }
}
