/** A file that cannot be imported at all. `message` is the user's text: the cause and the fix. */
export class ImportFileError extends Error {
  name = 'ImportFileError';
}

/** The file has no role column, and can be read again with a `defaultRole`. */
export class MissingRoleError extends ImportFileError {
  name = 'MissingRoleError';

  constructor() {
    super('This file has no Role column. Choose whether it lists students or teachers.');
  }
}
