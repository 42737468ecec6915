const PRELOADED_PAGE_OFFSETS = [1, -1, 2];
// One call signs this many pages, so that a class does not call the server on every turn.
const URL_BLOCK_SIZE = 20;

/** The current page, then the pages to preload, most likely first. */
export function getNearbyPages({ page, pageCount }) {
  const neighbors = PRELOADED_PAGE_OFFSETS.map(offset => page + offset);
  return [page, ...neighbors.filter(neighbor => neighbor >= 1 && neighbor <= pageCount)];
}

/** The pages whose URLs are requested together with that of `page`. */
export function getUrlBlock({ page, pageCount }) {
  const firstPage = page - ((page - 1) % URL_BLOCK_SIZE);
  const length = Math.min(URL_BLOCK_SIZE, pageCount - firstPage + 1);
  return Array.from({ length }, (_, index) => firstPage + index);
}
