import { readFile } from 'node:fs/promises';

import { readVideoPixels } from './readVideoPixels.js';

const ILLUSTRATION_URL = new URL(
  '../../../website/src/features/classrooms/classIllustration.svg',
  import.meta.url
);

/** Resolves to the pixels of the website's drawing of a teacher, for `camera.showPicture`. */
export async function readIllustrationPixels(page) {
  const illustrationPage = await page.context().newPage();
  await illustrationPage.setContent(await readFile(ILLUSTRATION_URL, 'utf8'));
  // Centers the teacher, whom a phone in portrait would otherwise crop.
  await illustrationPage.locator('svg').evaluate(svg => {
    svg.setAttribute('viewBox', '-74 0 528 396');
    svg.style.background = svg.querySelector('rect').getAttribute('fill');
  });
  const pixels = await readVideoPixels(illustrationPage);
  await illustrationPage.close();
  return pixels;
}
