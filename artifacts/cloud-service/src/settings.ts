import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { isLoopbackHost } from '@remote-drone/link-protocol';

const BUILT_WEBSITE = fileURLToPath(new URL('../website/', import.meta.url));

type Environment = Record<string, string | undefined>;

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function address(error: string, accepts: (url: URL) => boolean): z.ZodString {
  return z
    .string('is required')
    .refine((text) => URL.canParse(text) && accepts(new URL(text)), error);
}

const isPlainTextOffLoopback = (url: URL): boolean =>
  url.protocol === 'http:' && !isLoopbackHost(url.hostname);

const databaseSchema = z.object({
  // Not parsed as a URL: the form for a Unix socket, postgres://user@/name?host=/path, is none.
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATA_DIR: z.string().default('.data'),
});

const serviceSchema = databaseSchema.extend({
  PORT: wholeNumber(0, 65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  BEHIND_TLS_PROXY: z.stringbool('must be true or false').default(false),
  OIDC_ISSUER: address(
    'must be an https:// address (http:// is for loopback only)',
    (url) => /^https?:$/.test(url.protocol) && !isPlainTextOffLoopback(url),
  ),
  OIDC_CLIENT_ID: z.string('is required'),
  OIDC_CLIENT_SECRET: z.string().optional(),
  IDENTITY_APP_URL: address(
    'must be an address such as identity://authorize',
    (url) => !isPlainTextOffLoopback(url),
  ).optional(),
  ACCESS_TOKEN_TTL_S: wholeNumber(1, 86_400).default(900),
  VIDEO: z.stringbool('must be on or off').default(true),
  VIDEO_PORT: wholeNumber(0, 65535).optional(),
  VIDEO_PUBLISH_URL: address(
    'must be rtmps://host or rtmps://host:port',
    (url) => url.protocol === 'rtmps:' && url.hostname !== '' && url.pathname.length <= 1,
  ).optional(),
  WEBSITE_DIR: z.string().default(BUILT_WEBSITE),
  LOG_LEVEL: z
    .enum(
      ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'],
      'must be trace, debug, info, warn, error, fatal or silent',
    )
    .default('info'),
});

type Values = z.output<typeof serviceSchema>;

interface Tls {
  certPath: string;
  keyPath: string;
  cert: Buffer;
  key: Buffer;
}

export interface Settings extends Values {
  tls?: Tls;
  /** Whether clients reach the service over TLS, its own or a proxy's. */
  secure: boolean;
}

/** Messages name the setting and never quote its value, which may hold a password. */
function parse<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  // `NAME=` in a settings file means unset, and a file saved on Windows leaves a carriage return.
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Error([...new Set(faults)].join('\n'));
}

function explain<Result>(fault: string, attempt: () => Result): Result {
  try {
    return attempt();
  } catch (cause) {
    // Only the code: the message would quote a key that was pasted in place of its path.
    throw new Error(`${fault} (${(cause as NodeJS.ErrnoException).code}).`, { cause });
  }
}

function readTls({ TLS_CERT: certPath, TLS_KEY: keyPath }: Values): Tls | undefined {
  if (!certPath && !keyPath) return undefined;
  if (!certPath || !keyPath) throw new Error('TLS_CERT and TLS_KEY must be set together.');
  const cert = explain('TLS_CERT must be the path of a readable file', () =>
    readFileSync(certPath),
  );
  const key = explain('TLS_KEY must be the path of a readable file', () => readFileSync(keyPath));
  explain('TLS_CERT and TLS_KEY must hold a PEM certificate and its unencrypted key', () =>
    createSecureContext({ cert, key }),
  );
  return { certPath, keyPath, cert, key };
}

function conflictsIn({ HOST, DATABASE_URL, secure }: Settings): string[] {
  const offLoopback = !isLoopbackHost(HOST);
  return [
    offLoopback &&
      !secure &&
      'HOST is not a loopback address, so set TLS_CERT and TLS_KEY, or BEHIND_TLS_PROXY=true.',
    offLoopback && !DATABASE_URL && 'HOST is not a loopback address, so set DATABASE_URL.',
  ].filter((conflict) => conflict !== false);
}

export function readDatabaseSettings(env: Environment): z.output<typeof databaseSchema> {
  return parse(databaseSchema, env);
}

export function readSettings(env: Environment): Settings {
  const values = parse(serviceSchema, env);
  const tls = readTls(values);
  const settings = { ...values, tls, secure: tls !== undefined || values.BEHIND_TLS_PROXY };
  const conflicts = conflictsIn(settings);
  if (conflicts.length > 0) throw new Error(conflicts.join('\n'));
  return settings;
}
