/**
 * An init script that defines `window.probe`, which observes the page's use of WebRTC. Playwright
 * serializes this function, so it cannot use anything outside itself.
 */
export function installWebRtcProbe() {
  if (!navigator.mediaDevices) return;
  const connections = [];
  const captures = [];
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);

  const getOpenConnections = () => connections.filter(entry => entry.signalingState !== 'closed');
  const findCapture = kind =>
    captures.find(({ track }) => track.kind === kind && track.readyState === 'live');

  async function getStats(type, kind) {
    const reports = await Promise.all(getOpenConnections().map(entry => entry.getStats()));
    return reports
      .flatMap(report => [...report.values()])
      .filter(entry => entry.type === type && (!kind || entry.kind === kind));
  }

  async function getSelectedCandidates() {
    const reports = await Promise.all(getOpenConnections().map(entry => entry.getStats()));
    return reports.flatMap(report => {
      const transport = [...report.values()].find(entry => entry.type === 'transport');
      const pair = report.get(transport?.selectedCandidatePairId);
      return pair ? [report.get(pair.localCandidateId)] : [];
    });
  }

  const probe = {
    iceTransportPolicy: 'all',
    unavailableKinds: [],
    captureGate: null,
    captures,
    getOpenConnections,
    getStats,
    getSelectedCandidates,
    getCapture: () => ({
      audio: Boolean(findCapture('audio')),
      video: findCapture('video')?.facing ?? null,
    }),
  };
  window.probe = probe;

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy: probe.iceTransportPolicy });
      connections.push(this);
    }
  };

  navigator.mediaDevices.getUserMedia = async constraints => {
    if (probe.unavailableKinds.some(kind => constraints[kind])) {
      throw new DOMException('Could not start the device', 'NotReadableError');
    }
    const stream = await getUserMedia(constraints);
    const facing = constraints.video?.facingMode === 'environment' ? 'back' : 'front';
    // The scanner and the permission checks also open devices, but only LiveMedia sets these.
    if (constraints.video?.frameRate || constraints.audio?.echoCancellation) {
      for (const track of stream.getTracks()) captures.push({ track, facing });
    }
    await probe.captureGate;
    return stream;
  };
}
