import type { Page } from '@playwright/test';
import { button, expectSticks, nextCommands, takeControl, test, thumbs } from './cockpit/cockpit';
import { expect, expectAccessible } from './support';

test.use({ stackOptions: { video: true } });

const STREAM = '**/api/video/**';
const STALL_MS = 5_000;

/** When the simulator drew the frame on screen, read from the time code along its top. */
function drawnAt(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => {
    const context = new OffscreenCanvas(640, 360).getContext('2d')!;
    context.drawImage(video, 0, 0, 640, 360);
    const { data } = context.getImageData(0, 8, 640, 1);
    const bits = Array.from({ length: 32 }, (_, cell) => Number(data[(cell * 20 + 10) * 4] > 127));
    return Date.now() - ((Date.now() - parseInt(bits.join(''), 2)) >>> 0);
  });
}

async function expectLivePicture(page: Page) {
  await expect(page.getByTestId('video-status')).toHaveText(/Delay \d\.\d s/);
  await expect.poll(async () => Date.now() - (await drawnAt(page))).toBeLessThan(STALL_MS / 2);
  const shown = await drawnAt(page);
  await expect.poll(() => drawnAt(page)).toBeGreaterThan(shown);
}

/** Holds back the video alone, until the returned function is called. */
async function stallVideo(page: Page) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(STREAM, (route) => released.then(() => route.continue()));
  return release;
}

test('Acceptance 5: Video toggle', async ({ live: page }) => {
  await button(page, 'Show video').click();
  await expectLivePicture(page);
  await expectAccessible(page);

  await button(page, 'Hide video').click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('A stalled or dead video is marked, recovers, and never holds up the sticks', async ({
  live: page,
  simulator,
}) => {
  await button(page, 'Show video').click();
  await expectLivePicture(page);
  await takeControl(page);
  await button(page, 'Full screen').click();
  await (await thumbs(page)).push('left', 0.5, 0);
  await expectSticks(simulator, { yaw: 0.5 });

  await test.step('a stall shows as frozen, and the picture returns to the live edge', async () => {
    const release = await stallVideo(page);
    const stallIsOver = page.waitForTimeout(STALL_MS).then(release);
    await expect(page.getByTestId('video-status')).toContainText('Video frozen');
    await stallIsOver;
    await expectLivePicture(page);
  });

  await test.step('a playlist that never answers offers a retry', async () => {
    await button(page, 'Exit full screen').click();
    await button(page, 'Hide video').click();
    const release = await stallVideo(page);
    await button(page, 'Show video').click();
    await expect(button(page, 'Video unavailable – retry')).toBeVisible();
    release();
    await button(page, 'Video unavailable – retry').click();
    await expectLivePicture(page);
  });

  await nextCommands(simulator, 10);
  const commands = await simulator.commands();
  const seconds = (commands.at(-1)!.receivedAt - commands[0].receivedAt) / 1000;
  expect(commands.length / seconds).toBeGreaterThan(8);
  await expect(page.getByTestId('pilot')).toHaveText('You are flying');
});
