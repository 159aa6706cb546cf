import {test as baseTest, expect, type Page} from '@playwright/test';

import {type Backend, startBackend} from './backend';
import {API_PATH} from './exportWebApp';
import {createShop, type Shop, type User} from './shop';

export {expect};

export const test = baseTest.extend<{shop: Shop}, {backend: Backend}>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    {scope: 'worker'},
  ],
  baseURL: ({backend}, provide) => provide(backend.origin),
  shop: async ({backend}, provide) => provide(await createShop(backend)),
  page: async ({page}, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Opens path with the stored session of user, at branchId or else at the user's first branch. */
export async function openApp(page: Page, user: User, path = '/', branchId?: string) {
  const [profile, {items: branches}] = await Promise.all([
    user.api.getProfile(),
    user.api.listBranches({}),
  ]);
  const state = {profile, branches, activeBranchId: branchId ?? branches[0]?.id ?? null};
  await page.goto(`${API_PATH}/health`);
  await page.evaluate(entries => Object.assign(localStorage, entries), {
    sessionToken: user.token,
    session: JSON.stringify({state, version: 1}),
  });
  await page.goto(path);
}
