/** The only module of the app and the client that writes to the console. */
export function logError(context, error) {
  // eslint-disable-next-line no-console
  console.warn(`${context}:`, error);
}
