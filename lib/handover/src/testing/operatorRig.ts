import { initialOperator, operatorMachine } from '../operator/machine';
import { viewOperator } from '../operator/view';
import { sampleTelemetry } from '../simulation/samples';
import { rig } from './rig';

export const AVAILABLE = {
  id: 'drone',
  online: true,
  remoteEnabled: true,
  reclaimed: false,
  controlOwner: 'pic',
  controllingUserId: null,
  lastTelemetry: null,
};

/** An app with a drone open, whose telemetry flows until `feed.on` is cleared. */
export function watching(user = { userId: 'me', canControl: true }) {
  const app = rig(operatorMachine, initialOperator(user));
  const feed = { on: true, readings: {} };
  const stream = () => {
    const telemetry = sampleTelemetry({ ts: app.ts(), ...feed.readings });
    if (feed.on) app.send('telemetryReceived', { telemetry });
    app.timeline.after(100, stream);
  };
  app.send('linkOpened');
  app.send('droneOpened', { droneId: 'drone' });
  app.send('statusReceived', { status: AVAILABLE });
  stream();
  app.take();
  return {
    ...app,
    feed,
    view: () => viewOperator(app.runner.state, app.now()),
    tap: (requestId = 'tap') => app.send('takeControlTapped', { requestId }),
    hear: (update) =>
      app.send('sessionUpdated', { update: { sessionId: 's', requestId: 'tap', ...update } }),
    ack: (seq, doing = 'sticks', applied = true) =>
      app.send('ackReceived', { ack: { sessionId: 's', seq, doing, applied } }),
    press: (source, axes) => app.send('inputPressed', { source, axes }),
    move: (source, axes) => app.send('inputMoved', { source, axes }),
    sent: () => app.take().map(({ event, payload, atMs }) => ({ event, atMs, ...payload })),
  };
}

/** The same, just after the grant. Its first command, seq 1, has gone out. */
export function flying() {
  const app = watching();
  app.tap();
  app.hear({ state: 'active' });
  app.take();
  return app;
}
