import { expect } from '@playwright/test';

const FRAME_COUNT = 5;
// Speech adds about 0.05 a second, and comfort noise less than a millionth.
const AUDIBLE_ENERGY = 0.01;
const FLOW_INTERVAL_MS = 1_000;

/** The page's statistics entries of one type, from every open connection. */
export function getStats(page, type, kind) {
  return page.evaluate(args => window.probe.getStats(...args), [type, kind]);
}

async function getInboundTotal(page, kind, field) {
  const entries = await getStats(page, 'inbound-rtp', kind);
  return entries.reduce((total, entry) => total + (entry[field] ?? 0), 0);
}

export async function getFrameHeight(page) {
  const [entry] = await getStats(page, 'inbound-rtp', 'video');
  return entry?.frameHeight;
}

export function getCapture(page) {
  return page.evaluate(() => window.probe.getCapture());
}

export function getOpenConnectionCount(page) {
  return page.evaluate(() => window.probe.getOpenConnections().length);
}

async function expectIncrease(page, kind, field, increase) {
  const initialTotal = await getInboundTotal(page, kind, field);
  await expect
    .poll(() => getInboundTotal(page, kind, field), { message: `${kind} ${field}` })
    .toBeGreaterThan(initialTotal + increase);
}

export function expectDecodedFrames(page) {
  return expectIncrease(page, 'video', 'framesDecoded', FRAME_COUNT);
}

export function expectAudioEnergy(page) {
  return expectIncrease(page, 'audio', 'totalAudioEnergy', AUDIBLE_ENERGY);
}

/** Waits until a whole second passes without a packet of `kind`. */
export async function expectNoPackets(page, kind) {
  let previousTotal = null;
  async function hasStopped() {
    const total = await getInboundTotal(page, kind, 'packetsReceived');
    const isUnchanged = total === previousTotal;
    previousTotal = total;
    return isUnchanged;
  }
  await expect
    .poll(hasStopped, { message: `no ${kind} packets`, intervals: [FLOW_INTERVAL_MS] })
    .toBe(true);
}

/** Frames a second and kbit/s, RTP headers included, over the next `durationMs`. */
export async function measureInboundRates(page, durationMs) {
  const before = await getStats(page, 'inbound-rtp');
  await page.waitForTimeout(durationMs);
  const after = await getStats(page, 'inbound-rtp');

  function getRate(kind, field) {
    const [first, last] = [before, after].map(entries => entries.find(item => item.kind === kind));
    return ((last[field] - first[field]) * 1000) / (last.timestamp - first.timestamp);
  }
  const getKbps = kind =>
    ((getRate(kind, 'bytesReceived') + getRate(kind, 'headerBytesReceived')) * 8) / 1000;
  return {
    framesPerSecond: getRate('video', 'framesDecoded'),
    videoKbps: getKbps('video'),
    audioKbps: getKbps('audio'),
    audioPayloadKbps: (getRate('audio', 'bytesReceived') * 8) / 1000,
  };
}
