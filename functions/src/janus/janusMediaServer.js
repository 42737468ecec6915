import { randomInt, randomUUID } from 'node:crypto';

import { createJanusApi, JanusErrorCode } from './janusApi.js';
import {
  createPublisherToken,
  createRoomSecret,
  createRoomToken,
  createSessionToken,
  createTurnCredentials,
  getExpirySec,
} from './tokens.js';

const DEFAULT_TOKEN_LIFETIME_MS = 10 * 60_000;
const INVALID_OFFER_CODES = [JanusErrorCode.INVALID_SDP, JanusErrorCode.INVALID_PLUGIN_SDP];

const ROOM_SETTINGS = {
  is_private: true,
  signed_tokens: true,
  lock_record: true,
  // The lead and four speakers, with room for feeds that are being replaced.
  publishers: 16,
  // The sum of the three simulcast layers and the audio, with headroom for retransmissions.
  bitrate: 2_200_000,
  bitrate_cap: true,
  // A subscriber can start or switch layers only on a keyframe, so request one every 2 s.
  fir_freq: 2,
  audiocodec: 'opus',
  videocodec: 'vp8',
  opus_fec: true,
  opus_dtx: true,
};

async function ignoreJanusError(janusCode, request) {
  try {
    await request;
  } catch (error) {
    if (error.janusCode !== janusCode) throw error;
  }
}

function createInvalidOfferError(message, cause) {
  return Object.assign(new Error(message, { cause }), { isInvalidOffer: true });
}

/** Compares what Janus itself read from the offer, in case its SDP parser differs from ours. */
function assertGrantedKinds(streams, { hasAudio, hasVideo }) {
  const expectedKinds = [hasAudio && 'audio', hasVideo && 'video'].filter(Boolean).join();
  const kinds = streams.map(stream => (stream.disabled ? 'disabled' : stream.type));
  const actualKinds = kinds.sort().join();
  if (actualKinds !== expectedKinds) {
    throw createInvalidOfferError(`The offer has [${actualKinds}], expected [${expectedKinds}].`);
  }
}

/**
 * The MediaServer of docs/media.md. Each of `hosts` is `{name, apiUrl, adminUrl, socketUrl,
 * turnUrls}`, and `secrets` is `{tokenSecret, adminSecret, turnSecret}`.
 */
export function createJanusMediaServer({
  hosts,
  secrets,
  tokenLifetimeMs = DEFAULT_TOKEN_LIFETIME_MS,
}) {
  const { tokenSecret, adminSecret, turnSecret } = secrets;

  function getHost(hostName) {
    const host = hosts.find(({ name }) => name === hostName);
    if (!host) throw new Error(`Janus host "${hostName}" is not configured.`);
    return host;
  }

  const getApi = ({ hostName }) => createJanusApi(getHost(hostName), secrets);

  async function allocateRoom() {
    const untriedHosts = [...hosts];
    const errors = [];
    while (untriedHosts.length > 0) {
      const [host] = untriedHosts.splice(randomInt(untriedHosts.length), 1);
      try {
        await createJanusApi(host, secrets).ping();
        return { hostName: host.name, id: randomUUID() };
      } catch (error) {
        errors.push(error);
      }
    }
    throw new AggregateError(errors, `None of the ${hosts.length} Janus hosts is reachable.`);
  }

  async function issueToken({ room, participantId, lifetimeMs = tokenLifetimeMs }) {
    const creation = getApi(room).sendRoomRequest({
      ...ROOM_SETTINGS,
      request: 'create',
      room: room.id,
      admin_key: adminSecret,
      secret: createRoomSecret(adminSecret, room.id),
      // Janus checks this list for publishers only.
      allowed: [createPublisherToken(tokenSecret, room.id)],
    });
    await ignoreJanusError(JanusErrorCode.ROOM_EXISTS, creation);

    const { socketUrl, turnUrls } = getHost(room.hostName);
    const expirySec = getExpirySec(lifetimeMs);
    const turnCredentials = createTurnCredentials(turnSecret, participantId, expirySec);
    return {
      lifetimeMs,
      socketUrl,
      mediaRoomId: room.id,
      sessionToken: createSessionToken(tokenSecret, expirySec),
      roomToken: createRoomToken(tokenSecret, room.id, expirySec),
      iceServers: turnUrls.length > 0 ? [{ urls: turnUrls, ...turnCredentials }] : [],
    };
  }

  async function createSession(room) {
    return { hostName: room.hostName, ...(await getApi(room).createSession()) };
  }

  async function publish({ room, session, feedId, offerSdp, hasAudio, hasVideo }) {
    const api = getApi(session);
    const request = {
      request: 'joinandconfigure',
      ptype: 'publisher',
      room: room.id,
      id: feedId,
      token: createPublisherToken(tokenSecret, room.id),
    };
    const { data, jsep } = await api
      .sendMessage(session, request, { type: 'offer', sdp: offerSdp, rid_order: 'lmh' })
      .catch(error => {
        const isInvalidOffer = INVALID_OFFER_CODES.includes(error.janusCode);
        throw isInvalidOffer ? createInvalidOfferError(error.message, error) : error;
      });
    assertGrantedKinds(data.streams ?? [], { hasAudio, hasVideo });
    // Nobody sends keepalives for this session, so it lives until destroySession.
    await api.disableSessionTimeout(session.sessionId);
    return jsep.sdp;
  }

  async function destroySession(session) {
    const destruction = getApi(session).destroySession(session.sessionId);
    await ignoreJanusError(JanusErrorCode.NO_SUCH_SESSION, destruction);
  }

  async function destroyRoom(room) {
    const destruction = getApi(room).sendRoomRequest({
      request: 'destroy',
      room: room.id,
      secret: createRoomSecret(adminSecret, room.id),
    });
    await ignoreJanusError(JanusErrorCode.NO_SUCH_ROOM, destruction);
  }

  return { allocateRoom, issueToken, createSession, publish, destroySession, destroyRoom };
}
