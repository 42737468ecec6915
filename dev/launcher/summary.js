import { createQrPayload, formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import QRCode from 'qrcode';

import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { ACCOUNTS, CLASSROOMS, PASSWORD } from '../seed/school.js';

function formatQrCode(text) {
  return QRCode.toString(text, { type: 'terminal', small: true, errorCorrectionLevel: 'L' });
}

async function formatClassroom({ roomId, title, mode, state }) {
  const kind = state === 'ended' ? 'ended' : mode;
  const qrCode = await formatQrCode(createQrPayload({ roomId, mode }));
  return `${title} (${kind}): room code ${formatRoomCode(roomId)}\n${qrCode}`;
}

function formatLogins() {
  const rows = ACCOUNTS.map(
    ({ loginId, displayName, role, disabled }) =>
      `  ${loginId.padEnd(10)}${displayName.padEnd(12)}${disabled ? 'disabled' : role}`
  );
  return [`Logins (the password is "${PASSWORD}"):`, ...rows, ''].join('\n');
}

async function formatPhoneAddress(address) {
  const url = `exp://${address}:${PORTS.expo}`;
  return `Phone: on the same Wi-Fi, scan this to open ${url} in Expo Go\n${await formatQrCode(url)}`;
}

/** The most used items come last, so that they stay on screen. */
export async function formatSummary({ address, media, logPath }) {
  const canServePhone = address !== LOOPBACK_HOST && media === 'fake';
  const sections = await Promise.all([
    ...CLASSROOMS.toReversed().map(formatClassroom),
    ...(canServePhone ? [formatPhoneAddress(address)] : []),
  ]);
  return [
    '',
    ...sections,
    formatLogins(),
    `Browser:       http://${LOOPBACK_HOST}:${PORTS.expo} (each tab has its own account)`,
    `Website:       http://${LOOPBACK_HOST}:${PORTS.website}`,
    `More students: npm run dev:students -- 20`,
    `Emulator log:  ${logPath}`,
    '',
    'Chalkbell is running. Press Ctrl-C to stop.',
  ].join('\n');
}
