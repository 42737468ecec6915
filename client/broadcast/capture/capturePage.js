export const CAPTURE_PAGE_PATH = '/capture.html';

/** The function on the page's `window` that takes the app's messages. */
export const RECEIVER_NAME = 'receiveChalkbellMessage';

/** `url` may be a bare origin, which is how Android names the sender of a message. */
export function hasOrigin(url, origin) {
  return url === origin || url.startsWith(`${origin}/`);
}

/** The script that hands `text` to the page. It holds tokens, so any other origin gets nothing. */
export function createDeliveryScript(origin, text) {
  const delivery = `window.${RECEIVER_NAME}?.(${JSON.stringify(text)})`;
  return `if (location.origin === ${JSON.stringify(origin)}) ${delivery}; true;`;
}
