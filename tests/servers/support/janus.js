import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { createDevSecrets, startJanus } from '../../../dev/janus/startJanus.js';

/** A Janus that a test can inspect, kill and start again. */
export async function startTestJanus({ ports, secrets = createDevSecrets() } = {}) {
  const start = () => startJanus({ host: LOOPBACK_HOST, ports, secrets });
  let server = await start();
  const [host] = server.settings.hosts;

  async function sendAdminRequest(body) {
    const response = await fetch(host.adminUrl, {
      method: 'POST',
      body: JSON.stringify({ ...body, transaction: 'test', admin_secret: secrets.adminSecret }),
    });
    return response.json();
  }

  async function sendRoomRequest(request) {
    const plugin = 'janus.plugin.videoroom';
    return (await sendAdminRequest({ janus: 'message_plugin', plugin, request })).response;
  }

  async function listRoomIds() {
    const { list } = await sendRoomRequest({ request: 'list', admin_key: secrets.adminSecret });
    return list.map(({ room }) => room);
  }

  async function listFeedIds() {
    const responses = await Promise.all(
      (await listRoomIds()).map(room => sendRoomRequest({ request: 'listparticipants', room }))
    );
    return responses.flatMap(({ participants = [] }) => participants.map(({ id }) => id));
  }

  return {
    host,
    secrets,
    listRoomIds,
    listFeedIds,
    getSessionCount: async () =>
      (await sendAdminRequest({ janus: 'list_sessions' })).sessions.length,
    setSessionTimeout: timeoutSec =>
      sendAdminRequest({ janus: 'set_session_timeout', timeout: timeoutSec }),
    kill: () => server.stop('SIGKILL'),
    async restart() {
      server = await start();
    },
  };
}
