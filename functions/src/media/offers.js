import { parse } from 'sdp-transform';

import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';

const KINDS_BY_GRANT = { lead: ['audio', 'video'], video: ['audio', 'video'], voice: ['audio'] };
const SENDING_DIRECTIONS = ['sendonly', 'sendrecv'];

/**
 * Returns the kind of each track in `offerSdp`. Every media section counts as a track, whatever it
 * declares, so that none can start sending later. The simulcast layers of a track share a section.
 */
export function parseOfferedKinds(offerSdp) {
  const { media, direction: sessionDirection = 'sendrecv' } = parse(offerSdp);
  const kinds = media.map(section => section.type);
  if (kinds.length === 0 || new Set(kinds).size < kinds.length) {
    throw new Refusal(ErrorReason.INVALID_OFFER, 'offerSdp needs one media section for each kind.');
  }
  if (!media.every(section => SENDING_DIRECTIONS.includes(section.direction ?? sessionDirection))) {
    throw new Refusal(
      ErrorReason.INVALID_OFFER,
      'offerSdp has a media section that does not send.'
    );
  }
  return kinds;
}

export function requireGrant(participant, kinds) {
  const grant = participant.classRole === 'lead' ? 'lead' : participant.stage;
  const allowedKinds = KINDS_BY_GRANT[grant];
  if (!allowedKinds) throw new Refusal(ErrorReason.NOT_ON_STAGE, 'The caller has no stage grant.');
  if (!kinds.every(kind => allowedKinds.includes(kind))) {
    // The grant can drop from video to voice while a valid offer is on its way.
    const isValidOffer = kinds.every(kind => KINDS_BY_GRANT.lead.includes(kind));
    throw new Refusal(
      isValidOffer ? ErrorReason.NOT_ON_STAGE : ErrorReason.INVALID_OFFER,
      `A ${grant} grant allows only ${allowedKinds.join(' and ')}.`
    );
  }
}
