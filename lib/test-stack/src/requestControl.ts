import { randomUUID } from 'node:crypto';
import type { SessionUpdate } from '@remote-drone/link-protocol';
import type { OperatorSocket } from './sockets';
import { waitFor } from './wait';

/** Gives the final answer. Asks again while a busy machine makes the link too slow for a grant. */
export function requestControl(operator: OperatorSocket, droneId: string): Promise<SessionUpdate> {
  return waitFor(async () => {
    const requestId = randomUUID();
    operator.emit('control:request', { droneId, requestId });
    const answer = await waitFor(() =>
      operator
        .received('control:state')
        .find((update) => update.requestId === requestId && update.state !== 'requesting'),
    );
    return !answer.detail?.includes('too slow') && answer;
  });
}
