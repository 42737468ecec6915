import { defineSecret, defineString } from 'firebase-functions/params';

import { createJanusMediaServer } from './janusMediaServer.js';
import { parseJanusSettings } from './settings.js';

const janusHosts = defineString('JANUS_HOSTS', {
  description: 'DNS names of the Janus hosts, separated by commas',
});

/** Every function that uses the MediaServer must list these in its `secrets` option. */
export const JANUS_SECRETS = ['JANUS_TOKEN_SECRET', 'JANUS_ADMIN_SECRET', 'TURN_SECRET'].map(name =>
  defineSecret(name)
);

function readSettings() {
  // An unset parameter reads as an empty string.
  const entries = [janusHosts, ...JANUS_SECRETS].map(parameter => [
    parameter.name,
    parameter.value() || undefined,
  ]);
  return parseJanusSettings(Object.fromEntries(entries));
}

/** Reads the settings on first use, because secrets have no value while deployment loads the code. */
export function createJanusMediaServerFromSettings() {
  let mediaServer;
  const delegateTo = memberName => async input => {
    mediaServer ??= createJanusMediaServer(readSettings());
    return mediaServer[memberName](input);
  };
  return {
    allocateRoom: delegateTo('allocateRoom'),
    issueToken: delegateTo('issueToken'),
    createSession: delegateTo('createSession'),
    publish: delegateTo('publish'),
    destroySession: delegateTo('destroySession'),
    destroyRoom: delegateTo('destroyRoom'),
  };
}
