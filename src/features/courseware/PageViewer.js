import { getNearbyPages } from '@chalkbell/client/classroom/playback/pages';
import { logError } from '@chalkbell/client/logger';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context';
import { colors } from '../../theme';
import { useSession } from '../classroom/ClassroomContext';
import { PAGE_VIEWER_HTML } from './pageViewerHtml';

const SOURCE = { html: PAGE_VIEWER_HTML };
// react-native-webview opens a URL outside this list in the system's browser. With every origin
// listed, isInlineDocument decides instead.
const ORIGIN_WHITELIST = ['*'];

const isInlineDocument = request => request.url === 'about:blank';

/**
 * Shows the current page of `playback` in a WebView that loads once. It reports
 * `onLoadChange({status, page, aspectRatio})`, and `onCrash()` when the system ends its process.
 */
export default function PageViewer({ playback, onLoadChange, onCrash }) {
  const { fileKey, page, pageCount } = playback;
  const { WebView } = useServices();
  const session = useSession();
  const webViewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  const handleUrlError = useEffectEvent((failedPage, error) => {
    logError(`No URL for page ${failedPage} of ${fileKey}`, error);
    if (failedPage === page) onLoadChange({ status: 'failed', page });
  });

  useEffect(() => {
    if (!isReady) return undefined;
    let isCurrent = true;
    const sendMessage = message => webViewRef.current.postMessage(JSON.stringify(message));
    const nearbyPages = getNearbyPages({ page, pageCount });

    sendMessage({ type: 'show', page, keptPages: nearbyPages });
    for (const nearbyPage of nearbyPages) {
      session.getPageUrl({ fileKey, page: nearbyPage, pageCount }).then(
        url => isCurrent && sendMessage({ type: 'load', page: nearbyPage, url }),
        error => isCurrent && handleUrlError(nearbyPage, error)
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [fileKey, isReady, page, pageCount, session]);

  function handleMessage({ nativeEvent }) {
    const { type, ...fields } = JSON.parse(nativeEvent.data);
    if (type === 'ready') setIsReady(true);
    else onLoadChange({ status: type, ...fields });
  }

  return (
    <WebView
      ref={webViewRef}
      testID="page-viewer"
      source={SOURCE}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isInlineDocument}
      onMessage={handleMessage}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: colors.stage },
});
