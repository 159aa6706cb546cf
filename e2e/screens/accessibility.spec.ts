import type {Page} from '@playwright/test';
import axe from 'axe-core';

import {test as baseTest, expect, openApp} from '../support/fixtures';
import {createPopulatedShop, findRecordIds} from './screenData';
import {fillPath, SCREEN_TABLE} from './screenTable';

const BLOCKING_IMPACTS = ['serious', 'critical'];

const test = baseTest.extend({
  populatedShop: [
    async ({backend}, provide) => {
      const {owner, branch} = await createPopulatedShop(backend);
      await provide({owner, recordIds: await findRecordIds(owner, branch.id)});
    },
    {scope: 'worker'},
  ],
});

async function expectAccessible(page: Page, stateName: string, expectedText: string) {
  await expect(page.getByText(expectedText).filter({visible: true}).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    // The media query's listeners run before the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const {violations} = await page.evaluate<axe.AxeResults>(
      'axe.run({resultTypes: ["violations"]})',
    );
    const findings = violations
      .filter(({impact}) => BLOCKING_IMPACTS.includes(impact))
      .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
    expect.soft(findings, `${stateName}, ${colorScheme}`).toEqual([]);
  }
}

for (const [routeName, row] of Object.entries(SCREEN_TABLE)) {
  test(`${routeName} has no serious accessibility violation`, async ({page, populatedShop}) => {
    const {owner, recordIds} = populatedShop;
    const path = fillPath(row.path, recordIds);
    await (row.isSignedOut ? page.goto(path) : openApp(page, owner, path, recordIds.branchId));
    await page.evaluate(axe.source);

    await expectAccessible(page, routeName, row.expectedText);
    for (const {name, expectedText, performActions} of row.steps ?? []) {
      await performActions(page);
      await expectAccessible(page, name, expectedText);
    }
  });
}
