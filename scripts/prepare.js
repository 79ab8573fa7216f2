// npm runs this before it packs the package, also when it installs it from git. Only pnpm can
// install the workspace, which is why this file needs nothing but Node.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const { packageManager } = JSON.parse(readFileSync('package.json', 'utf8'));
const { npm_config_user_agent: agent = '', npm_command: command } = process.env;

// pnpm runs it after every install too, where a build would only be in the way.
if (!agent.startsWith('pnpm/') || command === 'pack') {
  // The outer command's flags (--global, --dry-run, --omit) are not meant for this install.
  const flag = /^npm_config_(global|prefix|dry_run|omit|force|json)$/;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !flag.test(name)));
  // Standard output belongs to `npm pack`, whose callers read the file name from it.
  const pnpm = (...args) =>
    execFileSync('npx', ['--yes', packageManager, ...args], { env, stdio: ['ignore', 2, 2] });
  pnpm('install', '--frozen-lockfile', '--config.confirm-modules-purge=false');
  pnpm('build');
}
