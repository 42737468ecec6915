// With fewer packets, as from a silent speaker under DTX, one lost packet would read as heavy loss.
const MIN_PACKET_COUNT = 20;

function findEntries(report, type) {
  return report ? [...report.values()].filter(entry => entry.type === type) : [];
}

/** The growth of a cumulative counter since `previousReport`. */
function getIncrease(entry, previousReport, field) {
  return (entry[field] ?? 0) - (previousReport?.get(entry.id)?.[field] ?? 0);
}

function getAudioLevel(entry, previousReport) {
  const durationSec = getIncrease(entry, previousReport, 'totalSamplesDuration');
  const energy = getIncrease(entry, previousReport, 'totalAudioEnergy');
  return durationSec > 0 && energy > 0 ? Math.min(Math.sqrt(energy / durationSec), 1) : 0;
}

function getRoundTripMs(report) {
  const [transport] = findEntries(report, 'transport');
  return (report?.get(transport?.selectedCandidatePairId)?.currentRoundTripTime ?? 0) * 1000;
}

export function getLocalLevel(report, previousReport) {
  const source = findEntries(report, 'media-source').find(entry => entry.kind === 'audio');
  return source ? getAudioLevel(source, previousReport) : 0;
}

export function getRemoteLevel(report, previousReport, mid) {
  const entries = findEntries(report, 'inbound-rtp').filter(entry => entry.mid === mid);
  return Math.max(0, ...entries.map(entry => getAudioLevel(entry, previousReport)));
}

/**
 * A packet lost on a speaker's uplink is missing for every listener, while loss on this device's
 * downlink affects every feed. So the downlink's loss is the lowest of any feed's.
 */
export function getDownlinkSample(report, previousReport, streams) {
  const countsByFeedId = new Map();
  for (const entry of findEntries(report, 'inbound-rtp')) {
    const feedId = streams.find(stream => stream.mid === entry.mid)?.feedId;
    if (!feedId) continue;
    const lostCount = Math.max(getIncrease(entry, previousReport, 'packetsLost'), 0);
    const counts = countsByFeedId.get(feedId) ?? { lostCount: 0, totalCount: 0 };
    counts.lostCount += lostCount;
    counts.totalCount += lostCount + getIncrease(entry, previousReport, 'packetsReceived');
    countsByFeedId.set(feedId, counts);
  }
  const lossRatios = [...countsByFeedId.values()]
    .filter(({ totalCount }) => totalCount >= MIN_PACKET_COUNT)
    .map(({ lostCount, totalCount }) => lostCount / totalCount);
  return {
    lossRatio: lossRatios.length > 0 ? Math.min(...lossRatios) : 0,
    roundTripMs: getRoundTripMs(report),
  };
}

/** The loss is what Janus reports back for the streams that are being sent. */
export function getUplinkSample(report, previousReport) {
  let lostCount = 0;
  let sentCount = 0;
  for (const entry of findEntries(report, 'remote-inbound-rtp')) {
    const outboundEntry = report.get(entry.localId);
    const packetCount = outboundEntry
      ? getIncrease(outboundEntry, previousReport, 'packetsSent')
      : 0;
    lostCount += packetCount * (entry.fractionLost ?? 0);
    sentCount += packetCount;
  }
  return {
    lossRatio: sentCount >= MIN_PACKET_COUNT ? lostCount / sentCount : 0,
    roundTripMs: getRoundTripMs(report),
  };
}
