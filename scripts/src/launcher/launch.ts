import { resolve } from 'node:path';
import { LOCAL_CLIENT_ID } from '../identity/client';
import { provideVideoPrograms } from '../programs';
import { choosePorts, type Ports } from './ports';
import { Supervisor, type Part } from './supervisor';

/** A deployment's settings, which must not put the passwordless local sign-in on a network. */
const DEPLOYMENT_SETTING = /^(HOST|TLS_.*|BEHIND_TLS_PROXY|OIDC_.*|IDENTITY_APP_URL|ACCESS_TOKEN)$/;

const addressOf = (port: number): string => `http://127.0.0.1:${port}`;

function partsOn(ports: Ports, dataDir: string): Part[] {
  const inherited = Object.entries(process.env).filter(([name]) => !DEPLOYMENT_SETTING.test(name));
  const env = { LOG_LEVEL: 'warn', ...Object.fromEntries(inherited), DATA_DIR: dataDir };
  const issuer = addressOf(ports.identity);
  const website = addressOf(ports.website);
  return [
    {
      args: ['identity'],
      env: { ...env, PORT: String(ports.identity) },
      readyUrl: `${issuer}/.well-known/openid-configuration`,
    },
    {
      args: ['service'],
      env: {
        ...env,
        PORT: String(ports.website),
        OIDC_ISSUER: issuer,
        OIDC_CLIENT_ID: LOCAL_CLIENT_ID,
      },
      readyUrl: `${website}/api/health`,
    },
    {
      args: ['simulator', '--service', website, '--port', String(ports.console)],
      env,
      readyUrl: `${addressOf(ports.console)}/state`,
    },
  ];
}

async function prepareVideo(): Promise<void> {
  if (process.env.VIDEO === 'off') return;
  await provideVideoPrograms().catch((error: Error) => {
    console.log(`Starting without video. ${error.message}`);
    process.env.VIDEO = 'off';
  });
}

/** Runs the whole product on loopback until Ctrl-C. */
export async function launch(command: URL): Promise<void> {
  const ports = await choosePorts(process.env.PORT || undefined).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
  await prepareVideo();

  const supervisor = new Supervisor(command);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void supervisor.stop());

  const dataDir = resolve(process.env.DATA_DIR || '.data');
  for (const part of partsOn(ports, dataDir)) {
    if (!(await supervisor.start(part))) return;
  }

  const database = process.env.DATABASE_URL ? ' and the database at DATABASE_URL' : '';
  console.log(`
Remote Drone Operation is running, with its data in ${dataDir}${database}. Ctrl-C stops it.

  1. As the pilot, sign in at the console, take off and enable remote operation.
  2. As the operator, sign in at the website, open the drone and take control.

  Pilot's console  ${addressOf(ports.console)}
  Website          ${addressOf(ports.website)}
`);
}
