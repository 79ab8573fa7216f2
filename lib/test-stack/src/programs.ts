import { Program, type Settings } from './program';
import { Simulator } from './simulator';
import { commandFor } from './workspace';

/** Nothing else is inherited, so a developer's own DATABASE_URL never reaches a test. */
function inherited(): Settings {
  const { PATH, HOME, TMPDIR, WEBSITE_DIR } = process.env;
  return { PATH, HOME, TMPDIR, WEBSITE_DIR };
}

export function identityProgram(dataDir: string): Program {
  return new Program({
    describe: (PORT) => ({
      command: commandFor('identity'),
      env: { ...inherited(), PORT, DATA_DIR: dataDir },
    }),
    findUrl: (output) => /Local sign-in: (\S+)/.exec(output)?.[1],
  });
}

export function serviceProgram(env: Settings): Program {
  return new Program({
    describe: (PORT) => ({ command: commandFor('service'), env: { ...inherited(), PORT, ...env } }),
    findUrl: (output) => /"url":"([^"]+)".*"msg":"listening"/.exec(output)?.[1],
  });
}

export function simulatorProgram(serviceUrl: string, args: string[], env: Settings): Simulator {
  return new Simulator({
    describe: (port) => ({
      command: [...commandFor('simulator'), '--service', serviceUrl, '--port', port, ...args],
      env: { ...inherited(), ...env },
    }),
    findUrl: (output) =>
      output.match(/http:\/\/127\.0\.0\.1:\d+/g)?.find((url) => url !== serviceUrl),
  });
}
