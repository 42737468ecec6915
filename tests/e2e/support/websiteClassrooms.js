import { expect } from '@playwright/test';

import { FRAME_HEIGHT, FRAME_WIDTH } from './camera.js';
import { expectScanScreen } from './joining.js';
import { getButton } from './locators.js';

const IMAGE_WIDTH = 220;

export function getTopDialog(page) {
  return page.locator('dialog:modal').last();
}

/** Chooses `actionName` from the menu of the classroom `title`, in the list or on its page. */
export async function selectClassroomAction(page, title, actionName) {
  await getButton(page, `More for ${title}`).click();
  await getButton(page.locator(':popover-open'), actionName).click();
}

/** Runs in the browser. Resolves to the RGBA pixels of a frame with the image centered. */
async function drawFrame({ imageUrl, imageWidth, width, height }) {
  const image = new Image();
  image.src = imageUrl;
  await image.decode();
  const imageHeight = (imageWidth * image.height) / image.width;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(
    image,
    (width - imageWidth) / 2,
    (height - imageHeight) / 2,
    imageWidth,
    imageHeight
  );
  return context.getImageData(0, 0, width, height).data;
}

/** Holds the PNG `image` in front of the app's camera until the app has left Scan. */
export async function scanImage({ page, camera }, image) {
  await expectScanScreen(page);
  const pixels = await page.evaluate(drawFrame, {
    imageUrl: `data:image/png;base64,${image.toString('base64')}`,
    imageWidth: IMAGE_WIDTH,
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
  });
  await camera.showPicture(pixels);
  await expect(getButton(page, 'Type a room code')).toBeHidden();
  await camera.clear();
}
