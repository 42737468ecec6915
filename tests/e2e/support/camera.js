import { writeFile } from 'node:fs/promises';

import QRCode from 'qrcode';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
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

/** Returns a Y4M video of one 4:2:0 frame, which shows `qrText` as a QR code unless it is null. */
function createVideo(qrText) {
  const lumaPlane = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, LUMA.background);
  if (qrText !== null) drawQrCode(lumaPlane, qrText);
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  return Buffer.concat([Buffer.from(header), lumaPlane, chromaPlanes]);
}

/** Creates the file that Chromium plays as its camera. */
export async function createCamera(videoPath) {
  await writeFile(videoPath, createVideo(null));
  // Chromium reads the open file for each frame, so it is overwritten without truncation.
  const replaceFrame = qrText => writeFile(videoPath, createVideo(qrText), { flag: 'r+' });
  return { showQrCode: replaceFrame, clear: () => replaceFrame(null) };
}
