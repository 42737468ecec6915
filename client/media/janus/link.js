import { createLinkMonitor } from './linkMonitor.js';
import { createPublication } from './publication.js';
import { createJanusSocket } from './socket.js';
import { createSubscription } from './subscription.js';

/** One connection to a Janus room, from `open` to `close`. It reports a failure once. */
export function createJanusLink({ webrtc, token: initialToken, listeners }) {
  let token = initialToken;
  let feeds = [];
  let publication = null;
  let isActive = true;

  function reportLoss(error) {
    if (!isActive) return;
    isActive = false;
    listeners.onLost(error);
  }

  const socket = createJanusSocket({
    WebSocket: webrtc.WebSocket,
    url: token.socketUrl,
    getSessionToken: () => token.sessionToken,
    onLost: reportLoss,
  });
  const subscription = createSubscription({
    webrtc,
    socket,
    getToken: () => token,
    onSourcesChange: listeners.onSourcesChange,
    onLost: reportLoss,
  });
  const monitor = createLinkMonitor({
    subscription,
    getPublication: () => publication,
    getFeeds: () => feeds,
    listeners,
  });

  return {
    async open() {
      await socket.open();
      if (!isActive) return;
      subscription.start();
      monitor.start();
    },
    renewToken(nextToken) {
      if (nextToken.mediaRoomId === token.mediaRoomId) token = nextToken;
      else reportLoss(new Error('The renewed token has another mediaRoomId.'));
    },
    setFeeds(nextFeeds) {
      feeds = nextFeeds;
      subscription.setFeeds(feeds);
    },
    getSource: subscription.getSource,
    createPublication(kinds) {
      publication = createPublication({
        webrtc,
        iceServers: token.iceServers,
        kinds,
        onLost: reportLoss,
        onClose() {
          publication = null;
        },
      });
      return publication;
    },
    close() {
      isActive = false;
      monitor.stop();
      subscription.close();
      socket.close();
    },
  };
}
