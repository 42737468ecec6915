import { applyCodeEdit } from './applyCodeEdit';

test.each([
  ['uppercases a typed letter', 'K7', 'K7m', 'K7M'],
  ['reads O as 0, and I and L as 1', '', 'oil', '011'],
  ['ignores a dash', 'K7M2', 'K7M2-', 'K7M2'],
  ['ignores punctuation', 'K7', 'K7!', 'K7'],
  ['ignores a ninth character', 'K7M29QXD', 'K7M29QXDA', 'K7M29QXD'],
  ['deletes the last character', 'K7M29QXD', 'K7M29QX', 'K7M29QX'],
  ['replaces typed text with a pasted code', 'AB', 'ABk7m2-9qxd', 'K7M29QXD'],
  ['finds the code in an invitation', 'AB', 'ABOur code is K7M2-9QXD. See you!', 'K7M29QXD'],
  ['returns null for a long paste without a code', 'AB', 'ABSee you tomorrow', null],
])('%s', (_title, previousCode, text, expectedCode) => {
  expect(applyCodeEdit(previousCode, text)).toBe(expectedCode);
});
