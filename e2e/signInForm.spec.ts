import type { Page } from '@playwright/test';
import { newPerson, type Stack } from '@remote-drone/test-stack';
import { expect, expectAccessible, fillSignInForm, test } from './support';

const MARKUP = `"><img src=x onerror="document.title='run'">`;

async function openForm(page: Page, stack: Stack) {
  const { authorizationEndpoint, clientId } = (await stack.api('/auth/config')).body;
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    scope: 'openid',
    // The provider's own origin, so that no app takes the code.
    redirect_uri: `${stack.identity.url}/signed-in`,
    code_challenge: 'c'.repeat(43),
    code_challenge_method: 'S256',
  });
  await page.goto(`${authorizationEndpoint}?${query}`);
}

test('The local sign-in form keeps markup as text, and is accessible with errors too', async ({
  page,
  stack,
}) => {
  const hosts = new Set();
  page.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await openForm(page, stack);
  await expectAccessible(page);

  await fillSignInForm(page, newPerson({ name: MARKUP, organisation: '   ' }));
  await expect(page.getByLabel('Organisation')).toHaveAccessibleDescription(
    'Enter your organisation.',
  );
  await expect(page.getByLabel('Name')).toHaveValue(MARKUP);
  await expect(page.locator('img')).toHaveCount(0);
  await expectAccessible(page);
  expect([...hosts]).toEqual([stack.identity.url]);
});

test('The local sign-in form lets another person sign in next, in the same browser', async ({
  page,
  stack,
}) => {
  const first = newPerson();
  await openForm(page, stack);
  await fillSignInForm(page, first);
  await page.waitForURL(/signed-in\?code=/);

  await openForm(page, stack);
  await expect(page.getByLabel('Organisation')).toHaveValue(first.organisation);
  await fillSignInForm(page, newPerson({ name: 'Second Operator' }));
  await expect(page).toHaveURL(/signed-in\?code=/);
});
