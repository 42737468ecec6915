import { createHmac } from 'node:crypto';

function computeSignature(secret, { method, key, contentType, size, expiresAtMs, cacheControl }) {
  const fields = [method, key, contentType, size, expiresAtMs, cacheControl];
  return createHmac('sha256', secret).update(fields.join('\n')).digest('base64url');
}

/** `request` is `{method, key}`, with `contentType` and `size` for a PUT, or `cacheControl`. */
export function signUrl({ baseUrl, secret }, { lifetimeSec, cacheControl = '', ...request }) {
  const parameters = { expiresAtMs: Date.now() + lifetimeSec * 1000, cacheControl };
  const signature = computeSignature(secret, { ...request, ...parameters });
  return `${baseUrl}/${request.key}?${new URLSearchParams({ ...parameters, signature })}`;
}

/** Checks the `query` of a URL from signUrl against the `request` that used it. */
export function isUrlValid(secret, request, { expiresAtMs, cacheControl, signature }) {
  return (
    signature === computeSignature(secret, { ...request, expiresAtMs, cacheControl }) &&
    Date.now() <= Number(expiresAtMs)
  );
}
