import { randomUUID } from 'node:crypto';

import {
  joinClassroom,
  leaveClassroom,
  publishFeed,
  requestMediaToken,
  setParticipantStage,
  unpublishFeed,
} from '@chalkbell/client/callables';
import { HEARTBEAT_INTERVAL_MS } from '@chalkbell/functions/shared/limits';
import { mergeTests } from '@playwright/test';

import { test as e2eTest } from '../../e2e/support/fixtures.js';
import { enterClassroom, scanClassroom } from '../../e2e/support/joining.js';
import { closeBackends, firestore, signIn } from '../../support/index.js';
import { serverTest } from '../support/fixtures.js';
import { installWebRtcProbe } from '../support/webRtcProbe.js';

export const { secrets } = JSON.parse(process.env.CHALKBELL_JANUS_SETTINGS);

/** Joins through the callables alone. `call(callable, input)` adds the roomId and the sessionId. */
async function joinWithCallables(account, roomId) {
  const backend = await signIn(account);
  const sessionId = randomUUID();
  const call = (callable, input) => callable(backend, { roomId, sessionId, ...input });
  await call(joinClassroom, { classRole: account.role === 'teacher' ? 'lead' : 'student' });

  const heartbeatRef = firestore.doc(`classrooms/${roomId}/heartbeats/${account.id}`);
  const timer = setInterval(
    () => heartbeatRef.update({ lastSeenAt: new Date() }),
    HEARTBEAT_INTERVAL_MS
  );
  return {
    call,
    setStage: ({ id: participantId }, stage) =>
      setParticipantStage(backend, { roomId, participantId, stage }),
    async leave() {
      clearInterval(timer);
      await call(leaveClassroom);
    },
  };
}

export const test = mergeTests(e2eTest, serverTest).extend({
  janusOptions: [{ secrets }, { option: true }],

  /** The real app on a device of its own, with `window.probe` and a voice on its microphone. */
  joinInBrowser: ({ janus: _janus, openDevice, classroom, speechArgument }, provide) =>
    provide(async account => {
      const device = await openDevice({ url: 'about:blank', chromiumArguments: [speechArgument] });
      await device.page.addInitScript(installWebRtcProbe);
      await device.page.goto('/');
      await scanClassroom(device, classroom);
      await enterClassroom(device.page, account);
      return device.page;
    }),

  /** A modified client: a bare LiveMedia on the real callables, which ignores stage changes. */
  async joinModifiedClient({ janus: _janus, openPeerPage, classroom }, provide) {
    const participants = [];
    await provide(async (account, { roomId } = classroom) => {
      const participant = await joinWithCallables(account, roomId);
      participants.push(participant);
      const server = {
        issueToken: () => participant.call(requestMediaToken),
        // Only the message of an error reaches the page.
        publishFeed: offerSdp =>
          participant.call(publishFeed, { offerSdp }).catch(({ reason }) => {
            throw new Error(reason);
          }),
        unpublishFeed: feedId => participant.call(unpublishFeed, { feedId }),
      };
      const peer = await openPeerPage({ participantId: account.id, server });
      await peer.join();
      return Object.assign(peer, { setStage: participant.setStage });
    });
    await Promise.all(participants.map(participant => participant.leave()));
    await closeBackends();
  },
});
