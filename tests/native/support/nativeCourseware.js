// Stand-ins for expo-video and react-native-webview, which are native throughout.
import { createNanoEvents } from 'nanoevents';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** A player whose position moves only when it is set. A test calls `setStatus` for the system. */
function createPlayer(source) {
  const events = createNanoEvents();
  const player = {
    source,
    status: 'loading',
    playing: false,
    currentTime: 0,
    duration: 0,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    addListener: (name, listener) => ({ remove: events.on(name, listener) }),
    setStatus(status) {
      player.status = status;
      events.emit('statusChange', { status });
    },
  };
  return player;
}

export const expoVideo = {
  VideoView: props => <View testID="media-view" {...props} />,
  useVideoPlayer(source, configure) {
    const [player] = useState(() => {
      const newPlayer = createPlayer(source);
      configure(newPlayer);
      return newPlayer;
    });
    return player;
  },
};

/** Reports its document as ready, and collects what the app posts to it in the prop `messages`. */
export function WebView({ ref, ...props }) {
  const [messages] = useState([]);
  useImperativeHandle(ref, () => ({ postMessage: data => messages.push(JSON.parse(data)) }));
  const reportReady = useEffectEvent(() =>
    props.onMessage({ nativeEvent: { data: JSON.stringify({ type: 'ready' }) } })
  );
  useEffect(() => {
    reportReady();
  }, []);
  return <View {...props} messages={messages} />;
}
