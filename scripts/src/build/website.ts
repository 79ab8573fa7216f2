import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { expo } from '../expo';
import { DIST } from '../workspace';

export const WEBSITE_INPUTS = [
  'package.json',
  'pnpm-lock.yaml',
  'artifacts/operator-app/**',
  'lib/{handover,link-protocol,rest-contract}/**',
  'scripts/src/{expo,build/website}.ts',
];

/** Done here, because the service's event loop relays the sticks and has no time for it. */
async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function buildWebsite(): Promise<void> {
  console.log('Building the website. The first time takes a minute or two.');
  const folder = join(DIST, 'website');
  await expo('export', '--platform', 'web', '--output-dir', folder);
  const files = await glob('**/*.{html,js,css,json,svg,ttf}', {
    cwd: folder,
    absolute: true,
    dot: true,
  });
  await Promise.all(files.map(precompress));
}
