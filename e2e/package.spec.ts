import { spawnSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import {
  makeScratchFolder,
  removeFolder,
  request,
  waitUntilHovering,
  type Program,
} from '@remote-drone/test-stack';
import { button, expectOwner, expectSticks, takeControl } from './cockpit/cockpit';
import { openSignInForm } from './support';
import { consoleUrlOf, installPackage, launcherProgram, processesOf } from './support/launcher';

let folder: string;
let command: string;
let launcher: Program;

test.beforeAll(() => {
  folder = makeScratchFolder();
  command = installPackage(folder);
  launcher = launcherProgram(command, folder);
});
test.afterEach(() => launcher.dispose());
test.afterAll(() => removeFolder(folder));

function run(args: string[], env = {}) {
  return spawnSync(command, args, {
    cwd: folder,
    encoding: 'utf8',
    env: { PATH: process.env.PATH, ...env },
  });
}

test('The packed command takes a newcomer from two addresses to flying', async ({
  page,
  context,
}) => {
  await launcher.start();
  const consoleUrl = consoleUrlOf(launcher);
  const aircraft = { state: async () => (await request(`${consoleUrl}/state`)).body };
  const missing: string[] = [];
  context.on('response', (response) => response.status() === 404 && missing.push(response.url()));

  const pilot = await context.newPage();
  await pilot.goto(consoleUrl);
  await pilot.getByRole('link', { name: 'Sign in' }).click();
  await pilot.getByLabel('Name').fill('First Operator');
  await pilot.getByLabel('Email').fill('operator@example.test');
  await pilot.getByRole('button', { name: 'Sign in' }).click();
  await pilot.getByRole('button', { name: 'Take off' }).click();
  await pilot.getByRole('button', { name: 'Enable', exact: true }).click();

  await page.goto(launcher.url);
  const form = await openSignInForm(page);
  await form.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
  await page.getByTestId('drone-card').click();
  await waitUntilHovering(aircraft);
  await takeControl(page);
  await page.keyboard.down('ArrowUp');
  await expectSticks(aircraft, { pitch: 1 });

  await button(pilot, 'Reclaim').click();
  await expectOwner(aircraft, 'pic');
  await expect(page.getByText('Control reclaimed by pilot in command').first()).toBeVisible();
  expect(missing).toEqual([]);
});

test('The packed command restarts a crashed part, and Ctrl-C leaves nothing running', async () => {
  await launcher.start();
  const service = processesOf(launcher).find(({ command }) => command.endsWith(' service'))!;
  process.kill(service.pid, 'SIGKILL');
  await expect.poll(() => launcher.output).toContain('Starting it again');
  const health = () => request(`${launcher.url}/api/health`).then(({ status }) => status, String);
  await expect.poll(health, { timeout: 60_000 }).toBe(200);

  process.kill(-launcher.pid, 'SIGINT');
  await expect.poll(() => processesOf(launcher)).toEqual([]);
  expect(await launcher.stop()).toBe(0);
  expect(run(['deletion-requests', 'list'])).toMatchObject({ status: 0, stderr: '' });
});

test('The packed command names a busy port, and its parts stop when it is killed', async () => {
  await launcher.start();
  const { port } = new URL(launcher.url);
  expect(run([], { PORT: port })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Port ${port} is in use`),
  });

  await launcher.kill();
  await expect.poll(() => processesOf(launcher)).toEqual([]);
});

test('The packed command passes arguments and exit codes on', () => {
  expect(run(['simulator', '--make', 'Other'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--make:'),
  });
  expect(run(['service'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('OIDC_ISSUER'),
  });
  expect(run(['fly'])).toMatchObject({ status: 2, stdout: expect.stringContaining('Usage') });
});
