export const FIRESTORE_URL = '**/google.firestore.v1.Firestore/**';

export const getCallableUrl = name => `**/us-central1/${name}`;

/** Leaves requests to `url` unanswered, which keeps the page in its loading state. */
export function stallRequests(page, url) {
  return page.route(url, () => {});
}

export function failRequests(page, url) {
  return page.route(url, route => route.abort());
}

export function restoreRequests(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}
