import { writeFile } from 'node:fs/promises';

const SAMPLE_RATE = 16_000;
const DURATION_SEC = 4;
const HARMONICS = [1, 2, 3, 4, 5, 6, 7, 8];

function createWaveHeader(byteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + byteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(byteCount, 40);
  return header;
}

/**
 * Writes 16-bit mono PCM with a voice's changing pitch and syllable rhythm. Noise suppression would
 * remove a steady tone, and DTX would send almost nothing for Chromium's default beep.
 */
export async function writeSpeechFile(filePath) {
  const samples = new Int16Array(SAMPLE_RATE * DURATION_SEC);
  let phase = 0;
  for (let index = 0; index < samples.length; index++) {
    const timeSec = index / SAMPLE_RATE;
    phase += (2 * Math.PI * (180 + 60 * Math.sin(2 * Math.PI * 1.25 * timeSec))) / SAMPLE_RATE;
    const envelope = Math.abs(Math.sin(2 * Math.PI * 2 * timeSec));
    const voice = HARMONICS.reduce((sum, order) => sum + Math.sin(order * phase) / order, 0);
    samples[index] = 8_000 * envelope * voice;
  }
  const data = Buffer.from(samples.buffer);
  await writeFile(filePath, Buffer.concat([createWaveHeader(data.length), data]));
}
