import type { Page } from '@playwright/test';
import { expect, expectAccessible, openSignedIn, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name });

test.beforeEach(async ({ page, person }) => {
  await openSignedIn(page, person);
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('Acceptance 12: Deletion request', async ({ page, operator }) => {
  await expect(page.getByText(operator.email)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Request data deletion').click();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  expect((await operator.api('/me')).body).toMatchObject({ deletionRequestedAt: null });

  await button(page, 'Request data deletion').click();
  await button(page, 'Send request').click();

  await expect(page.getByText('Request sent')).toBeVisible();
  const { body } = await operator.api('/me');
  expect(body).toMatchObject({ deletionRequestedAt: expect.any(String) });
});

test('units are stored on the account, and a failed save is shown', async ({ page, operator }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  const imperial = page.getByRole('radio', { name: 'Imperial' });
  await page.context().route('**/api/me', (route) => route.fulfill({ status: 502 }));
  await imperial.click();
  await expect(page.getByText(/^Not saved\./)).toBeVisible();
  await expect(imperial).not.toBeChecked();
  await expectAccessible(page);

  await page.context().unrouteAll();
  await imperial.click();

  await expect(imperial).toBeChecked();
  await expect
    .poll(async () => (await operator.api('/me')).body)
    .toMatchObject({ units: 'imperial' });
});
