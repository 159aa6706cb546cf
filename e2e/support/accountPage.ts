import type {Page} from '@playwright/test';

import {clickDialogButton, fillFields, getButton, openTab} from './locators';
import {generateEmail, PASSWORD} from './shop';

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await fillFields(page, {'E-mail': email, Password: password});
  await getButton(page, 'Sign in').click();
}

export async function signUp(page: Page, email = generateEmail()) {
  await page.goto('/');
  await getButton(page, 'Create a business').click();
  await fillFields(page, {
    'Business name': 'Linen & Co',
    'Your name': 'Olivia Owner',
    'E-mail': email,
    Password: PASSWORD,
  });
  await getButton(page, 'Create business').click();
}

/** Starts on any tab and ends on the sign-in screen. */
export async function signOut(page: Page) {
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await clickDialogButton(page, 'Sign out');
  await getButton(page, 'Sign in').waitFor();
}
