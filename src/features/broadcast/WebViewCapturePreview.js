import {
  CAPTURE_PAGE_PATH,
  createDeliveryScript,
  hasOrigin,
} from '@chalkbell/client/broadcast/capture/capturePage';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context';
import { colors } from '../../theme';
import { usePageLoadCount } from './usePageLoadCount';

// The library opens a URL that fails this list in the system's browser, and matches only a prefix
// of the origin. So every URL passes it, and onShouldStartLoadWithRequest decides.
const ALL_ORIGINS = ['*'];

function CapturePage({ capture }) {
  const { WebView, websiteOrigin } = useServices();
  const webViewRef = useRef(null);
  const pageRef = useRef(null);

  useEffect(() => {
    pageRef.current = capture.attachPage(text =>
      webViewRef.current?.injectJavaScript(createDeliveryScript(websiteOrigin, text))
    );
    return pageRef.current.detach;
  }, [capture, websiteOrigin]);

  const isTrusted = url => hasOrigin(url, websiteOrigin);
  const reportFailure = message => pageRef.current.reportFailure(new Error(message));

  function handleMessage({ nativeEvent }) {
    if (isTrusted(nativeEvent.url)) pageRef.current.receive(nativeEvent.data);
  }

  // Android allows a navigation that onShouldStartLoadWithRequest has not answered within 250 ms.
  function handleLoadStart({ nativeEvent }) {
    if (nativeEvent.url === 'about:blank' || isTrusted(nativeEvent.url)) return;
    webViewRef.current.stopLoading();
    reportFailure(`The WebView left ${websiteOrigin}.`);
  }

  function handleError(event) {
    // Keeps the library's own error view from replacing the page.
    event.preventDefault();
    reportFailure(event.nativeEvent.description);
  }

  return (
    <WebView
      ref={webViewRef}
      testID="capture-page"
      source={{ uri: websiteOrigin + CAPTURE_PAGE_PATH }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => isTrusted(url)}
      onLoadStart={handleLoadStart}
      onMessage={handleMessage}
      onError={handleError}
      onHttpError={({ nativeEvent }) => reportFailure(`HTTP ${nativeEvent.statusCode}`)}
      onContentProcessDidTerminate={capture.restart}
      onRenderProcessGone={capture.restart}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      mediaPlaybackRequiresUserAction={false}
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
      scrollEnabled={false}
      style={styles.page}
    />
  );
}

/** Hosts the website's capture page, which is the preview. A WebView whose process died is replaced. */
export default function WebViewCapturePreview({ capture, style }) {
  const loadCount = usePageLoadCount(capture);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <CapturePage key={loadCount} capture={capture} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  page: { backgroundColor: colors.stage },
});
