import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, '*') };
</script>`;

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/** Stands in for react-native-webview in a browser: `source.html`, `onMessage` and `postMessage`. */
export default function IframeWebView({ ref, source, onMessage, testID }) {
  const frameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: data => frameRef.current.contentWindow.postMessage(data, '*'),
  }));

  const handleMessage = useEffectEvent(event => {
    if (event.source !== frameRef.current?.contentWindow) return;
    onMessage({ nativeEvent: { data: event.data } });
  });
  useEffect(() => {
    const listener = event => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      data-testid={testID}
      title="Web view"
      tabIndex={-1}
      sandbox="allow-scripts"
      srcDoc={source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={FRAME_STYLE}
    />
  );
}
