import { colors } from '../../theme';

/**
 * The only document that the WebView loads. It is constant: page URLs arrive as messages and are
 * assigned to `src`, and a file's name never enters it.
 *
 * It receives `{type: 'show', page, keptPages}` and `{type: 'load', page, url}`. It sends
 * `{type: 'ready'}`, `{type: 'shown', page, aspectRatio}` and `{type: 'failed', page}`.
 */
export const PAGE_VIEWER_HTML = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src https: http:; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<style>
  html, body { height: 100%; margin: 0; overflow: hidden; background: ${colors.stage}; }
  img { position: absolute; top: 0; right: 0; bottom: 0; left: 0; width: 100vw; margin: auto; border-radius: 12px; }
</style>
</head>
<body>
<main></main>
<script>
  const container = document.querySelector('main');
  const entryByPage = new Map();
  let currentPage = null;

  function sendMessage(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }

  // The previous image stays until this one is decoded, so a turn never shows a blank.
  function showCurrentPage() {
    const entry = entryByPage.get(currentPage);
    if (!entry || !entry.isDecoded) return;
    const { image } = entry;
    const aspectRatio = image.naturalWidth / image.naturalHeight;
    image.style.maxWidth = aspectRatio * 100 + 'vh';
    container.textContent = '';
    container.appendChild(image);
    sendMessage({ type: 'shown', page: currentPage, aspectRatio });
  }

  function showPage({ page, keptPages }) {
    currentPage = page;
    for (const loadedPage of entryByPage.keys()) {
      if (!keptPages.includes(loadedPage)) entryByPage.delete(loadedPage);
    }
    showCurrentPage();
  }

  // A renewed URL of a page that has loaded is ignored, which saves a second download.
  function loadPage({ page, url }) {
    if (entryByPage.has(page)) return;
    const entry = { image: new Image(), isDecoded: false };
    entryByPage.set(page, entry);

    function markDecoded() {
      entry.isDecoded = true;
      if (page === currentPage) showCurrentPage();
    }

    // decode() rejects when memory is short, and the image can be shown all the same.
    entry.image.onload = () => entry.image.decode().then(markDecoded, markDecoded);
    entry.image.onerror = () => {
      entryByPage.delete(page);
      if (page === currentPage) sendMessage({ type: 'failed', page });
    };
    entry.image.alt = 'Page ' + page;
    entry.image.decoding = 'sync';
    entry.image.src = url;
  }

  function handleMessage(event) {
    const message = JSON.parse(event.data);
    if (message.type === 'show') showPage(message);
    if (message.type === 'load') loadPage(message);
  }

  // react-native-webview dispatches on window on iOS, and on document on Android.
  window.addEventListener('message', handleMessage);
  document.addEventListener('message', handleMessage);
  sendMessage({ type: 'ready' });
</script>
</body>
</html>`;
