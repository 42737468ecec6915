import { expect } from '@playwright/test';

import { requestPrivateRelay, startCoturn, TURN_URLS } from '../support/coturn.js';
import { expectAudioEnergy } from '../support/mediaStatistics.js';
import { VOICE } from '../support/peer.js';
import { test as mediaTest } from './fixtures.js';

const test = mediaTest.extend({
  coturn: [
    async ({ janus, workerDirectory }, provide) => {
      const { turnSecret } = janus.secrets;
      const stopCoturn = await startCoturn({ turnSecret, directory: workerDirectory });
      await provide();
      await stopCoturn();
    },
    { auto: true },
  ],
});

async function issueIceServer(mediaServer, room) {
  const { iceServers } = await mediaServer.issueToken({ room, participantId: 'student' });
  return iceServers[0];
}

for (const [relayProtocol, turnUrl] of Object.entries(TURN_URLS)) {
  test.describe(`TURN over ${relayProtocol}`, () => {
    test.use({ turnUrl });

    test('relays a publisher and a subscriber with the issued credentials', async ({
      joinPeer,
    }) => {
      const peers = [await joinPeer('speaker'), await joinPeer('student')];
      for (const { page } of peers) {
        await page.evaluate(() => {
          window.probe.iceTransportPolicy = 'relay';
        });
      }
      const [speaker, student] = peers;
      await speaker.call('publish', VOICE);
      await student.call('setFeeds', [speaker.feed]);
      await expectAudioEnergy(student.page);

      for (const { page } of peers) {
        const candidates = await page.evaluate(() => window.probe.getSelectedCandidates());
        expect(candidates).toMatchObject([{ relayProtocol }]);
      }
    });
  });
}

test.describe('coturn', () => {
  test.use({ turnUrl: TURN_URLS.udp });

  test('refuses to relay to another private address', async ({ mediaServer, room }) => {
    const output = await requestPrivateRelay(await issueIceServer(mediaServer, room));
    expect(output).toContain('403 (Forbidden IP)');
  });

  test.describe('with an expired token', () => {
    test.use({ tokenLifetimeMs: -5_000 });

    test('refuses the credentials', async ({ mediaServer, room }) => {
      const output = await requestPrivateRelay(await issueIceServer(mediaServer, room));
      expect(output).toContain('Cannot complete Allocation');
    });
  });
});
