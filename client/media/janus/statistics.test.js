import { getDownlinkSample, getRemoteLevel } from './statistics.js';

const STREAMS = [
  { feedId: 'teacher', mid: '0' },
  { feedId: 'speaker', mid: '1' },
];

/** One inbound-rtp entry for each of `fieldsByMid`. */
function createReport(...fieldsByMid) {
  return new Map(
    fieldsByMid.map((fields, index) => {
      const mid = String(index);
      return [mid, { id: mid, mid, type: 'inbound-rtp', ...fields }];
    })
  );
}

const countPackets = (packetsReceived, packetsLost) => ({ packetsReceived, packetsLost });
const getLossRatio = (report, previousReport) =>
  getDownlinkSample(report, previousReport, STREAMS).lossRatio;

test('counts only the loss since the previous report', () => {
  const previousReport = createReport(countPackets(100, 50));
  expect(getLossRatio(createReport(countPackets(190, 60)), previousReport)).toBe(0.1);
});

test("does not count one speaker's loss against the downlink", () => {
  expect(getLossRatio(createReport(countPackets(100, 0), countPackets(50, 50)))).toBe(0);
});

test('a silent speaker does not hide the loss on the downlink', () => {
  expect(getLossRatio(createReport(countPackets(80, 20), countPackets(5, 0)))).toBe(0.2);
});

test('reports no loss before there is a connection', () => {
  expect(getDownlinkSample(undefined, undefined, [])).toEqual({ lossRatio: 0, roundTripMs: 0 });
});

test('the audio level is the root mean square since the previous report', () => {
  const previousReport = createReport({ totalAudioEnergy: 3, totalSamplesDuration: 10 });
  const report = createReport({ totalAudioEnergy: 3.25, totalSamplesDuration: 11 });
  expect(getRemoteLevel(report, previousReport, '0')).toBe(0.5);
});
