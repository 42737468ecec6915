import { runForEach } from '../concurrency.js';

// Without the slash, "lesson1" would also match "lesson10".
function requireDirectoryPrefix(prefix) {
  if (!/.\/$/.test(prefix)) throw new Error(`prefix must end with "/", but is "${prefix}".`);
}

/** Removes every file under `prefix`, and resolves to their number. Safe to retry. */
export async function removePrefix(fileStore, prefix) {
  requireDirectoryPrefix(prefix);
  const files = await fileStore.list(prefix);
  await runForEach(files, ({ key }) => fileStore.remove(key));
  return files.length;
}

/** Copies every file under `sourcePrefix` to the same name under `destinationPrefix`. */
export async function copyPrefix(fileStore, sourcePrefix, destinationPrefix) {
  [sourcePrefix, destinationPrefix].forEach(requireDirectoryPrefix);
  await runForEach(await fileStore.list(sourcePrefix), ({ key }) =>
    fileStore.copy({
      sourceKey: key,
      destinationKey: destinationPrefix + key.slice(sourcePrefix.length),
    })
  );
}
