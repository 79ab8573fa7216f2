export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
export { fillSignInForm, giveSignInCookie, openSignedIn, openSignInForm, signIn } from './signIn';
