import { createQrPayload, formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import QRCode from 'qrcode';

import { colors } from '../../appModules.js';
import { downloadFile } from '../../utils/downloadFile.js';

const MODULE_SIZE_PX = 24;
const CAPTION_HEIGHT_PX = 150;
const CAPTION_MARGIN_PX = 48;
// Leaves room for the room code within a file name's 255 bytes, in any script.
const MAX_CAPTION_LENGTH = 48;

function shortenTitle(title) {
  const characters = Array.from(title);
  if (characters.length <= MAX_CAPTION_LENGTH) return title;
  return `${characters.slice(0, MAX_CAPTION_LENGTH).join('')}…`;
}

/** Saves a PNG of the QR code above the title and the room code, which tell forwarded images apart. */
export async function downloadQrImage(classroom) {
  const title = shortenTitle(classroom.title);
  const roomCode = formatRoomCode(classroom.roomId);
  const codeCanvas = await QRCode.toCanvas(createQrPayload(classroom), {
    scale: MODULE_SIZE_PX,
    color: { dark: colors.border, light: colors.surface },
  });

  const { width, height } = codeCanvas;
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width, height: height + CAPTION_HEIGHT_PX });
  const context = canvas.getContext('2d');
  context.fillStyle = colors.surface;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(codeCanvas, 0, 0);

  const { fontFamily } = getComputedStyle(document.body);
  context.fillStyle = colors.textPrimary;
  context.textAlign = 'center';
  context.font = `700 40px ${fontFamily}`;
  context.fillText(title, width / 2, height + 20, width - 2 * CAPTION_MARGIN_PX);
  context.font = `800 72px ${fontFamily}`;
  context.fillText(roomCode, width / 2, height + 100);

  const image = await new Promise(resolve => canvas.toBlob(resolve, 'image/png'));
  downloadFile(`${title} ${roomCode}.png`, image);
}
