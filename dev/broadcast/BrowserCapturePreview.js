import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { usePageLoadCount } from '../../src/features/broadcast/usePageLoadCount.js';
import { startCapture } from '../../website/src/features/broadcast/capture/startCapture.js';

function CaptureHost({ capture, style }) {
  const containerRef = useRef(null);

  useEffect(() => {
    // Messages are asynchronous in a WebView too.
    const deliver = text => queueMicrotask(() => receive(text));
    const page = capture.attachPage(deliver);
    const receive = startCapture({ container: containerRef.current, send: page.receive });
    return () => {
      page.detach();
      // A WebView releases everything when it unmounts. Here, the page's code has to be told.
      deliver(JSON.stringify({ method: 'leave', parameters: [] }));
      deliver(JSON.stringify({ method: 'configure', parameters: [{ volume: 0 }] }));
    };
  }, [capture]);

  return <View ref={containerRef} style={style} />;
}

/** A browser has no WebView, so the capture page's code runs in the app's own document. */
export default function BrowserCapturePreview({ capture, style }) {
  return <CaptureHost key={usePageLoadCount(capture)} capture={capture} style={style} />;
}
