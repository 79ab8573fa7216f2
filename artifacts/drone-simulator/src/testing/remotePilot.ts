import type { Command } from '@remote-drone/link-protocol';
import { requestControl, type OperatorSocket } from '@remote-drone/test-stack';

type Input = Partial<Pick<Command, 'kind' | 'throttle' | 'yaw' | 'pitch' | 'roll'>>;

const NEUTRAL = { kind: 'sticks', throttle: 0, yaw: 0, pitch: 0, roll: 0 } as const;

/** Takes control, and sends `input` at 10 Hz for as long as the socket is open. */
export async function takeControl(operator: OperatorSocket, droneId: string, input: Input = {}) {
  const { sessionId, state, detail } = await requestControl(operator, droneId);
  if (state !== 'active') throw new Error(`The request was ${state}: ${detail}`);
  const pilot = { sessionId, input, seq: 0 };
  const beat = setInterval(() => {
    if (!operator.connected) return clearInterval(beat);
    const ts = new Date().toISOString();
    operator.emit('control:cmd', { ...NEUTRAL, ...pilot.input, sessionId, seq: ++pilot.seq, ts });
  }, 100);
  return pilot;
}
