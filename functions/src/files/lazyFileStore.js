const MEMBER_NAMES = [
  'signUploadUrl',
  'signDownloadUrl',
  'write',
  'read',
  'list',
  'copy',
  'remove',
];

/** Calls `createFileStore` on first use: settings have no value while the CLI loads the functions. */
export function createLazyFileStore(createFileStore) {
  let fileStore;
  const delegateTo = memberName => async input => {
    fileStore ??= createFileStore();
    return fileStore[memberName](input);
  };
  return Object.fromEntries(MEMBER_NAMES.map(name => [name, delegateTo(name)]));
}
