import { useEffect, useState } from 'react';

/** Increases whenever the page `capture` asks for a new load. Use it as the page view's key. */
export function usePageLoadCount(capture) {
  const [loadCount, setLoadCount] = useState(1);
  useEffect(() => capture.onRestart(() => setLoadCount(count => count + 1)), [capture]);
  return loadCount;
}
