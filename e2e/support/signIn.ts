import { expect, type Page } from '@playwright/test';
import { authorize, request, type Person } from '@remote-drone/test-stack';

/** Fills in and sends the local provider's form, which the page is showing. */
export async function fillSignInForm(form: Page, person: Person) {
  await form.getByLabel('Name', { exact: true }).fill(person.name);
  await form.getByLabel('Email').fill(person.email);
  await form.getByLabel('Organisation').fill(person.organisation);
  await form.getByLabel('Supervisor').setChecked(person.supervisor);
  await form.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
}

/** Taps Sign in on the website's sign-in screen, and gives the popup that opens. */
export async function openSignInForm(page: Page) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  return popup;
}

/** Opens the website and signs in as a person does. Ends on Drones. */
export async function signIn(page: Page, person: Person) {
  await page.goto('/');
  await fillSignInForm(await openSignInForm(page), person);
  await expect(page.getByRole('heading', { name: 'Drones', exact: true })).toBeVisible();
}

/** Gives the browser the cookie of a real sign-in, without the three page loads of the form. */
export async function giveSignInCookie(page: Page, person: Person) {
  const origin = new URL((await page.request.get('/api/health')).url()).origin;
  const api = (path, options) => request(`${origin}/api${path}`, options);
  const form = await authorize(api, person, `${origin}/signed-in`);
  await expect(await page.request.post('/api/auth/token', { form, headers: { origin } })).toBeOK();
  await page.addInitScript(() => localStorage.setItem('remote-drone.sign-in', 'open'));
}

/** Opens Drones as someone who signed in earlier. */
export async function openSignedIn(page: Page, person: Person) {
  await giveSignInCookie(page, person);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Drones', exact: true })).toBeVisible();
}
