import { createHash } from 'node:crypto';

import { FRAME_HEIGHT, FRAME_WIDTH } from '../../e2e/support/camera.js';
import { getStats } from './mediaStatistics.js';

const GRAIN_SIZE = 4;
const GRAIN_AMPLITUDE = 32;
// The standard deviation of a uniform distribution.
export const SOURCE_GRAIN = GRAIN_AMPLITUDE / Math.sqrt(3);
// The length of the speech file, so that every measurement covers the same sound.
const MEASUREMENT_MS = 4_000;

/** RGBA pixels of mid-gray grain, coarse enough to survive the encoder. */
export function createGrainPixels() {
  const columnCount = FRAME_WIDTH / GRAIN_SIZE;
  const outputLength = (columnCount * FRAME_HEIGHT) / GRAIN_SIZE;
  const noise = createHash('shake256', { outputLength }).update('grain').digest();
  const pixels = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT * 4);
  for (let index = 0; index < FRAME_WIDTH * FRAME_HEIGHT; index++) {
    const column = Math.floor((index % FRAME_WIDTH) / GRAIN_SIZE);
    const row = Math.floor(index / FRAME_WIDTH / GRAIN_SIZE);
    const offset = (noise[row * columnCount + column] / 128 - 1) * GRAIN_AMPLITUDE;
    pixels.fill(Math.round(128 + offset), index * 4, index * 4 + 4);
  }
  return pixels;
}

/** The standard deviation of the green channel in the frame that the viewer shows. */
export function measureGrain(page) {
  return page.locator('video').evaluate(video => {
    const { videoWidth: width, videoHeight: height } = video;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(video, 0, 0);
    const values = context
      .getImageData(0, 0, width, height)
      .data.filter((_, index) => index % 4 === 1);
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
  });
}

/** The RMS of the peak levels, from 0 to 1, of the audio that the page decodes next. */
export async function measureAudioLevel(page) {
  const [before] = await getStats(page, 'inbound-rtp', 'audio');
  await page.waitForTimeout(MEASUREMENT_MS);
  const [after] = await getStats(page, 'inbound-rtp', 'audio');
  const energy = after.totalAudioEnergy - before.totalAudioEnergy;
  return Math.sqrt(energy / (after.totalSamplesDuration - before.totalSamplesDuration));
}
