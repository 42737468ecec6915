import { AxeBuilder } from '@axe-core/playwright';

import { expect, test as appTest } from './fixtures.js';

export { expect };

export const WEBSITE_VIEWPORTS = {
  desktop: { width: 1440, height: 900 },
  phone: { width: 390, height: 844 },
};

export async function submitSignIn(page, { loginId, password }) {
  await page.getByLabel('School account ID').fill(loginId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export function expectPageHeading(page, name) {
  return expect(page.getByRole('heading', { level: 1, name, exact: true })).toBeVisible();
}

/** Checks the page with axe, and for sideways scrolling, at desktop and at phone width. */
export async function expectAccessiblePage(page) {
  const originalViewport = page.viewportSize();
  for (const viewport of Object.values(WEBSITE_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
    ).toEqual([]);
    const pageWidth = await page.locator('html').evaluate(element => element.scrollWidth);
    expect(pageWidth).toBeLessThanOrEqual(viewport.width);
  }
  await page.setViewportSize(originalViewport);
}

export const WEBSITE_FIXTURES = {
  /**
   * `openWebsite({account, path, ...deviceOptions})` opens `path` on a new computer, and signs in
   * first if `account` is given. It resolves to the device, with its `page` and `context`.
   */
  openWebsite: ({ openDevice }, provide) =>
    provide(async ({ account, path = '/', ...deviceOptions } = {}) => {
      const device = await openDevice({
        baseURL: process.env.CHALKBELL_WEBSITE_URL,
        url: path,
        viewport: WEBSITE_VIEWPORTS.desktop,
        isMobile: false,
        permissions: ['clipboard-read', 'clipboard-write'],
        ...deviceOptions,
      });
      if (account) {
        await submitSignIn(device.page, account);
        await expect(device.page).not.toHaveURL('/sign-in');
      }
      return device;
    }),
};

export const test = appTest.extend(WEBSITE_FIXTURES);
