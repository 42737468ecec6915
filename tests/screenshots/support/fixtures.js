import path from 'node:path';

import { expect, test as e2eTest } from '../../e2e/support/fixtures.js';
import { VIEWPORTS } from '../../e2e/support/viewports.js';

export { expect };

const MAX_FRAME_COUNT = 5;

/**
 * Transitions run in JavaScript, where Playwright cannot see them, so this compares consecutive
 * screenshots. A spinner or a countdown never settles, hence MAX_FRAME_COUNT.
 */
async function saveSettledScreenshot(page, filePath) {
  let previousImage = null;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

export const test = e2eTest.extend({
  /**
   * `capture(page, name, {viewportNames})` saves `<name>.<viewport>.png` for each viewport,
   * in a directory named after the spec file.
   */
  // eslint-disable-next-line no-empty-pattern
  capture: ({}, provide, testInfo) =>
    provide(async (page, name, { viewportNames = Object.keys(VIEWPORTS) } = {}) => {
      const featureName = path.basename(testInfo.file, '.spec.js');
      const directory = path.join(process.env.CHALKBELL_SCREENSHOT_DIRECTORY, featureName);
      const originalViewport = page.viewportSize();
      for (const viewportName of viewportNames) {
        await page.setViewportSize(VIEWPORTS[viewportName]);
        await saveSettledScreenshot(page, path.join(directory, `${name}.${viewportName}.png`));
      }
      await page.setViewportSize(originalViewport);
    }),
});
