import { writeFile } from 'node:fs/promises';

import QRCode from 'qrcode';

export const FRAME_WIDTH = 640;
export const FRAME_HEIGHT = 480;
const PIXEL_COUNT = FRAME_WIDTH * FRAME_HEIGHT;
const CODE_SIZE = 200;
const QUIET_ZONE_MODULES = 4;
const LUMA = { background: 80, light: 235, dark: 16 };
const NEUTRAL_CHROMA = 128;

function drawQrCode(lumaPlane, text) {
  const { modules } = QRCode.create(text);
  const isInsideCode = index => index >= 0 && index < modules.size;
  const moduleCount = modules.size + 2 * QUIET_ZONE_MODULES;
  const moduleSize = Math.floor(CODE_SIZE / moduleCount);
  const size = moduleCount * moduleSize;
  const left = Math.floor((FRAME_WIDTH - size) / 2);
  const top = Math.floor((FRAME_HEIGHT - size) / 2);

  for (let y = 0; y < size; y++) {
    const row = Math.floor(y / moduleSize) - QUIET_ZONE_MODULES;
    for (let x = 0; x < size; x++) {
      const column = Math.floor(x / moduleSize) - QUIET_ZONE_MODULES;
      const isDark = isInsideCode(row) && isInsideCode(column) && modules.get(row, column);
      lumaPlane[(top + y) * FRAME_WIDTH + left + x] = isDark ? LUMA.dark : LUMA.light;
    }
  }
}

/** A frame is its Y, Cb and Cr planes, the last two at half the width and height (4:2:0). */
function createBlankFrame() {
  return Buffer.alloc(PIXEL_COUNT * 1.5, NEUTRAL_CHROMA).fill(LUMA.background, 0, PIXEL_COUNT);
}

function createQrFrame(text) {
  const frame = createBlankFrame();
  drawQrCode(frame, text);
  return frame;
}

/** Converts with the coefficients of BT.601. */
function createPictureFrame(rgbaPixels) {
  const frame = createBlankFrame();
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const [red, green, blue] = rgbaPixels.subarray(index * 4, index * 4 + 3);
    const row = Math.floor(index / FRAME_WIDTH);
    const chromaIndex =
      Math.floor(row / 2) * (FRAME_WIDTH / 2) + Math.floor((index % FRAME_WIDTH) / 2);
    frame[index] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
    frame[PIXEL_COUNT + chromaIndex] = 128 - 0.148 * red - 0.291 * green + 0.439 * blue;
    frame[PIXEL_COUNT * 1.25 + chromaIndex] = 128 + 0.439 * red - 0.368 * green - 0.071 * blue;
  }
  return frame;
}

/** Creates the Y4M video of one frame that Chromium plays as its camera. */
export async function createCamera(videoPath) {
  const header = Buffer.from(
    `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`
  );
  const writeFrame = (frame, flag) => writeFile(videoPath, [header, frame], { flag });
  await writeFrame(createBlankFrame(), 'w');

  // Chromium reads the open file for each frame, so it is overwritten without truncation.
  const replaceFrame = frame => writeFrame(frame, 'r+');
  return {
    showQrCode: text => replaceFrame(createQrFrame(text)),
    showPicture: rgbaPixels => replaceFrame(createPictureFrame(rgbaPixels)),
    clear: () => replaceFrame(createBlankFrame()),
  };
}
