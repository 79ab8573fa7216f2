import { expect, type Page } from '@playwright/test';
import type { Person } from '@remote-drone/test-stack';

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
export async function signIn(page: Page, person: Person, website = '/') {
  await page.goto(website);
  await fillSignInForm(await openSignInForm(page), person);
  await expect(page.getByRole('heading', { name: 'Drones', exact: true })).toBeVisible();
}
