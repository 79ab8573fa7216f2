#!/usr/bin/env node
// The `remote-drone` command. It runs from dist/bin, where each program is a bundle beside it.
import { launch } from './launcher/launch';
import { addToPath } from './programs';

const USAGE = `Usage: remote-drone [command]

  start              Everything on this computer, with one simulated drone (the default)
  service            The cloud service alone, with settings from the environment
  simulator          One simulated controller: --service URL --port N
                     [--serial S] [--make DJI|Parrot] [--replay FILE]
  deletion-requests  Lists requests for data deletion, or carries one out: list | erase USER_ID
  identity           The local sign-in provider alone, on PORT`;

const PROGRAMS = ['service', 'simulator', 'deletion-requests', 'identity'];

// Taking the command out leaves a program its own arguments.
const [command = 'start'] = process.argv.splice(2, 1);

if (PROGRAMS.includes(command)) {
  addToPath('video');
  // Under the launcher, a program stops when the launcher is gone, even if that was killed.
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  process.channel?.unref();
  await import(new URL(`${command}.mjs`, import.meta.url).href);
} else if (command === 'start' && process.argv.length === 2) {
  await launch(new URL(import.meta.url));
} else {
  console.log(USAGE);
  process.exitCode = [command, ...process.argv].some((word) => /^(--help|-h)$/.test(word)) ? 0 : 2;
}
