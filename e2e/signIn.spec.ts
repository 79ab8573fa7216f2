import type { Page } from '@playwright/test';
import { newPerson } from '@remote-drone/test-stack';
import { expect, expectAccessible, fillSignInForm, openSignInForm, signIn, test } from './support';

const NO_DRONES =
  'No drones yet. Connect a drone from the controller app and enable remote operation.';

const signInButton = (page: Page) => page.getByRole('button', { name: 'Sign in' });

test('Acceptance 1: Signed-out start', async ({ page, person }) => {
  await page.goto('/');
  await expect(page).toHaveTitle('Sign in · Remote Drone');
  await expect(page.getByRole('button')).toHaveCount(1);
  await expectAccessible(page);

  await fillSignInForm(await openSignInForm(page), person);

  await expect(page.getByText(NO_DRONES)).toBeVisible();
  await expect(page).toHaveTitle('Drones · Remote Drone');
  await expectAccessible(page);
});

test('closing the pop-up cancels the sign-in, and the next try works', async ({ page, person }) => {
  await page.goto('/');
  await (await openSignInForm(page)).close();
  await expect(page.getByRole('alert')).toContainText('Sign-in cancelled');
  await expectAccessible(page);

  await fillSignInForm(await openSignInForm(page), person);
  await expect(page.getByText(NO_DRONES)).toBeVisible();
});

test("a provider's refusal is shown in its own words, as text", async ({ page }) => {
  const message = 'This account is <b>suspended</b> & locked.';
  await page.goto('/');
  const asked = page.context().waitForEvent('request', (sent) => sent.url().includes('state='));
  const popup = await openSignInForm(page);
  const { searchParams } = new URL((await asked).url());
  const refusal = new URLSearchParams({
    state: searchParams.get('state')!,
    error: 'access_denied',
    error_description: message,
  });

  await popup.getByLabel('Email').waitFor();
  await popup.goto(`${searchParams.get('redirect_uri')}?${refusal}`, { waitUntil: 'commit' });

  await expect(page.getByRole('alert')).toContainText(message);
  await expectAccessible(page);
});

test('a provider that cuts the pop-up from its opener still signs in', async ({ page, person }) => {
  await page.goto('/');
  const popup = await openSignInForm(page);
  await popup.getByLabel('Email').waitFor();
  await popup.evaluate(() => (window.opener = null));

  await fillSignInForm(popup, person);

  await expect(page.getByText(NO_DRONES)).toBeVisible();
});

test('a link survives the sign-in and a reload, with no token in reach of scripts', async ({
  page,
  person,
}) => {
  await page.goto('/settings');
  const exchange = page.waitForResponse('**/api/auth/token');
  await fillSignInForm(await openSignInForm(page), person);
  await expect(page.getByText(person.email)).toBeVisible();
  const tokens = await (await exchange).json();

  await page.reload();

  await expect(page.getByText(person.email)).toBeVisible();
  await page.getByRole('tab', { name: 'Flights' }).click();
  await expect(page).toHaveURL('/flights');
  expect(tokens).not.toHaveProperty('refresh_token');
  const readable = await page.evaluate(() =>
    JSON.stringify([document.cookie, localStorage, sessionStorage]),
  );
  expect(readable).not.toContain(tokens.access_token);
});

test('Sign out ends every tab, and the next user finds nothing of the last', async ({
  page,
  context,
  person,
}) => {
  await signIn(page, person);
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');

  await otherTab.getByRole('button', { name: 'Sign out' }).click();

  await expect(signInButton(otherTab)).toBeVisible();
  await expect(signInButton(page)).toBeVisible();
  const next = newPerson({ name: 'Second Operator' });
  await signIn(page, next);
  await expect(page.getByText(next.organisation)).toBeVisible();
  const saved = await page.evaluate(async () => {
    const files = await (await caches.open('offline-data')).matchAll();
    return (await Promise.all(files.map((file) => file.text()))).join();
  });
  expect(saved).not.toContain(person.email);
});

test('a sign-out made offline is finished at the next start', async ({ page, person, network }) => {
  const cookies = async () =>
    (await page.context().cookies(`${network.url}/api/auth/token`)).map(({ path }) => path);
  await signIn(page, person);
  await page.getByRole('tab', { name: 'Settings' }).click();
  network.cut();
  const failed = page.waitForEvent('requestfailed', (sent) => sent.url().endsWith('/revoke'));
  await page.getByRole('button', { name: 'Sign out' }).click();
  await failed;
  expect(await cookies()).toContain('/api/auth');

  network.restore();
  await page.reload();

  await expect(signInButton(page)).toBeVisible();
  await expect.poll(cookies).not.toContain('/api/auth');
});

test('an unknown address leads back to the app', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page.getByText('There is no such page')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Go to Drones' }).click();
  await expect(signInButton(page)).toBeVisible();
});
