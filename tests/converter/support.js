import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { convertFile } from '@chalkbell/converter/src/conversion/convertFile';
import { execa } from 'execa';

const COLOR_TOLERANCE = 16;
const INK_THRESHOLD = 128;

/** A directory that is removed when the test of `context` ends. */
export async function createDirectory(context) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-test-'));
  context.after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Converts into a new directory beside the input, whose files `getPath(fileName)` names. */
export async function convertFixture(inputPath, name = path.basename(inputPath)) {
  const outputDirectory = await mkdtemp(path.join(path.dirname(inputPath), 'output-'));
  const result = await convertFile({ inputPath, name, outputDirectory });
  return { ...result, getPath: fileName => path.join(outputDirectory, fileName) };
}

async function readPixels(filePath, filter, pixelFormat) {
  const args = ['-i', filePath, '-vf', filter, '-frames:v', '1', '-pix_fmt', pixelFormat];
  const { stdout } = await execa('ffmpeg', [...args, '-f', 'rawvideo', '-'], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  return stdout;
}

/** `x` and `y` are fractions of the size of the image, or of the first frame of a video. */
export async function assertColor(filePath, expectedColor, { x = 0.5, y = 0.5 } = {}) {
  const pixels = await readPixels(filePath, `crop=2:2:iw*${x}:ih*${y}`, 'rgb24');
  const color = [...pixels.subarray(0, 3)];
  const isClose = color.every(
    (value, index) => Math.abs(value - expectedColor[index]) <= COLOR_TOLERANCE
  );
  assert.ok(isClose, `${path.basename(filePath)} has color ${color}, not ${expectedColor}`);
}

/** Resolves to the number of separate runs of dark rows. 一 has one, 二 two and 三 three. */
export async function countHorizontalStrokes(filePath) {
  const width = 400;
  const pixels = await readPixels(filePath, `scale=${width}:-1`, 'gray');
  const rowHasInk = Array.from({ length: pixels.length / width }, (_, row) =>
    pixels.subarray(row * width, (row + 1) * width).some(value => value < INK_THRESHOLD)
  );
  return rowHasInk.filter((hasInk, row) => hasInk && !rowHasInk[row - 1]).length;
}

export async function probeMedia(filePath) {
  const args = ['-show_format', '-show_streams', '-of', 'json', filePath];
  return JSON.parse((await execa('ffprobe', args)).stdout);
}
