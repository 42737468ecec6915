import { createJanusMediaServer } from '@chalkbell/functions/src/janus/janusMediaServer';

/** Reaches the Janus that startJanus started, whose `environment` the launcher passes on. */
export function createDevJanusMediaServer() {
  const settings = process.env.CHALKBELL_JANUS_SETTINGS;
  if (!settings) throw new Error('CHALKBELL_JANUS_SETTINGS is not set: Janus was not started.');
  return createJanusMediaServer(JSON.parse(settings));
}
