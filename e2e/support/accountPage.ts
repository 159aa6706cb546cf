import type {Page} from '@playwright/test';

import {generateEmail, PASSWORD} from './shop';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

/** Fills each visible text field, by its label. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', {name, exact: true}).fill(value);
  }
}

export function clickDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
}

export function getAlert(page: Page, text: string) {
  return page.getByRole('alert').filter({hasText: text});
}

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
