import { parseArgs } from 'node:util';
import { secureOrigin, type Hello } from '@remote-drone/link-protocol';
import { helloSchema } from '@remote-drone/link-protocol/schemas';
import { z } from 'zod';

export const USAGE =
  'Usage: simulator --service URL --port N [--serial S] [--make DJI|Parrot] [--replay FILE]';

export interface Options {
  serviceOrigin: string;
  port: number;
  identity: Hello;
  replayPath?: string;
}

const MODELS = { DJI: 'Mavic 3 Enterprise', Parrot: 'ANAFI Ai' };
const PORT_RULE = 'must be a number from 0 to 65535';

const argumentsSchema = z.object({
  service: z.url({ protocol: /^https?$/, error: 'must be the address of the service' }),
  port: z
    .string(PORT_RULE)
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT_RULE)),
  // Leaves room in the drone's name, which holds the serial.
  serial: helloSchema.shape.serial.max(80).default('SIM-0001'),
  make: helloSchema.shape.make.default('DJI'),
  replay: z.string().optional(),
});

/** Null when the user asked for help. The error for a bad argument names it. */
export function parseOptions(args: string[]): Options | null {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    args,
    options: {
      service: text,
      port: text,
      serial: text,
      make: text,
      replay: text,
      help: { type: 'boolean' },
    },
  });
  if (values.help) return null;

  const parsed = argumentsSchema.safeParse(values);
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
    throw new Error([...faults, USAGE].join('\n'));
  }
  const { service, port, serial, make, replay } = parsed.data;
  return {
    serviceOrigin: secureOrigin(service),
    port,
    identity: { serial, make, model: MODELS[make], name: `Simulator ${serial}` },
    replayPath: replay,
  };
}
