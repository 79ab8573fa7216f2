import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Program, REPOSITORY_ROOT } from '@remote-drone/test-stack';

/**
 * Packs the built package and unpacks it in the folder, as an install does but with no registry:
 * only its declared dependencies are linked in. Gives the path of its command.
 */
export function installPackage(folder: string) {
  const run = (file: string, ...args: string[]) =>
    execFileSync(file, args, { cwd: folder, encoding: 'utf8', stdio: 'pipe' }).trim();
  run('tar', '-xzf', run('npm', 'pack', '--ignore-scripts', '--silent', REPOSITORY_ROOT));

  const root = join(folder, 'package');
  const { bin, dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = join(root, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(REPOSITORY_ROOT, 'node_modules', name), link);
  }
  return join(root, bin['remote-drone']);
}

/** The command that starts everything. Its `url` is the website's. */
export function launcherProgram(command: string, cwd: string) {
  const { PATH, HOME } = process.env;
  return new Program({
    describe: () => ({ command: [command], env: { PATH, HOME, PORT: '0', VIDEO: 'off' } }),
    findUrl: (output) => /Website +(\S+)/.exec(output)?.[1],
    cwd,
  });
}

export function consoleUrlOf(launcher: Program) {
  return [...launcher.output.matchAll(/console +(http\S+)/g)].at(-1)![1];
}

/** The command lines of the processes in the launcher's group, by process id. */
export function processesOf(launcher: Program) {
  const table = execFileSync('ps', ['-ww', '-Ao', 'pgid=,pid=,stat=,args='], { encoding: 'utf8' });
  return table
    .split('\n')
    .map((row) => row.trim().split(/\s+/))
    .filter(([group, , state]) => Number(group) === launcher.pid && !state.startsWith('Z'))
    .map(([, pid, , ...args]) => ({ pid: Number(pid), command: args.join(' ') }));
}
