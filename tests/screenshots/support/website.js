import path from 'node:path';

import { VIEWPORTS } from '../../e2e/support/viewports.js';
import { WEBSITE_FIXTURES, WEBSITE_VIEWPORTS } from '../../e2e/support/website.js';
import { expect, test as appTest } from './fixtures.js';

export { expect };

const { tablet, tabletLandscape } = VIEWPORTS;
const CAPTURED_VIEWPORTS = { ...WEBSITE_VIEWPORTS, tablet, tabletLandscape };

export const test = appTest.extend({
  ...WEBSITE_FIXTURES,

  /**
   * `capturePage(page, name)` saves `<name>.<viewport>.png` for each viewport, in a directory named
   * after the spec file. It takes the whole page, or the viewport while a dialog is open.
   */
  // eslint-disable-next-line no-empty-pattern
  capturePage: ({}, provide, testInfo) =>
    provide(async (page, name) => {
      const featureName = path.basename(testInfo.file, '.spec.js');
      const directory = path.join(process.env.CHALKBELL_SCREENSHOT_DIRECTORY, featureName);
      const fullPage = (await page.locator('dialog:modal').count()) === 0;
      const originalViewport = page.viewportSize();
      for (const [viewportName, viewport] of Object.entries(CAPTURED_VIEWPORTS)) {
        await page.setViewportSize(viewport);
        const filePath = path.join(directory, `${name}.${viewportName}.png`);
        await page.screenshot({ path: filePath, fullPage, animations: 'disabled' });
      }
      await page.setViewportSize(originalViewport);
    }),
});
