import type {Locator, Page} from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', {name, exact: true});
}

/** A card by its name, or a figure by "label: value". */
export function getGroup(scope: Page | Locator, name: string) {
  return scope.getByRole('group', {name, exact: true});
}

/** A toast or a field's error. */
export function getAlert(page: Page, text: string) {
  return page.getByRole('alert').filter({hasText: text});
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}

export function clickDialogButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true}).click();
}
