import {
  expectOwner,
  expectRecord,
  expectSticks,
  takeControl,
  test,
  thumbs,
} from './cockpit/cockpit';
import { expect } from './support';

// The simulator and the test's own calls verify the certificate. Chromium takes no extra authority.
test.use({ stackOptions: { tls: true }, ignoreHTTPSErrors: true });

test('A whole flight runs over TLS', async ({ live: page, stack, operator, simulator }) => {
  expect([stack.url, page.url()]).toEqual(Array(2).fill(expect.stringMatching(/^https:/)));

  await takeControl(page);
  await (await thumbs(page)).push('right', 0, 1);
  await expectSticks(simulator, { pitch: 1 });
  await expectOwner(simulator, 'remote');

  await page.getByRole('button', { name: 'Release control' }).press('Enter');
  await expectOwner(simulator, 'pic');
  await expectRecord({ operator, simulator }, 'ended/released');

  const cookies = await page.context().cookies();
  expect(cookies.filter(({ path }) => path.startsWith('/api'))).toMatchObject([
    { secure: true, httpOnly: true },
  ]);
  await expect(stack.api('/health', { ca: undefined })).rejects.toThrow(/certificate/);
});
