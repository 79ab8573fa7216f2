import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { execa } from 'execa';
import which from 'which';

const CACHE = join(process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'remote-drone');
const CONDA_PACKAGES = { video: ['mediamtx=1.17', 'ffmpeg'], postgres: ['postgresql'] };
// Written last, so that an interrupted install is never used.
const COMPLETE = '.complete';

type CondaSet = keyof typeof CONDA_PACKAGES;

export function isOnPath(program: string): boolean {
  return which.sync(program, { nothrow: true }) !== null;
}

/** Puts an earlier install at the end of the PATH, for this process and its children. */
export function addToPath(set: CondaSet): void {
  if (existsSync(join(CACHE, set, COMPLETE))) {
    process.env.PATH += delimiter + join(CACHE, set, 'bin');
  }
}

export async function installFromConda(set: CondaSet): Promise<void> {
  if (!isOnPath('micromamba')) throw new Error('micromamba is not on the PATH');
  const folder = join(CACHE, set);
  const packages = CONDA_PACKAGES[set];
  console.log(`Installing ${packages.join(' and ')} from conda-forge into ${folder}`);
  await rm(folder, { recursive: true, force: true });
  await execa`micromamba create --yes --quiet --prefix ${folder} --override-channels --channel conda-forge ${packages}`;
  await writeFile(join(folder, COMPLETE), '');
  addToPath(set);
}

/** Makes sure that mediamtx and ffmpeg are on the PATH, or throws an error that says how to. */
export async function provideVideoPrograms(): Promise<void> {
  addToPath('video');
  const missing = ['mediamtx', 'ffmpeg'].filter((program) => !isOnPath(program));
  if (missing.length === 0) return;
  await installFromConda('video').catch((error: Error) => {
    const advice = `Video needs ${missing.join(' and ')} on the PATH, or micromamba to install from conda-forge.`;
    throw new Error(`${advice}\n(${error.message})`, { cause: error });
  });
}
