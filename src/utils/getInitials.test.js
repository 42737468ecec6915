import { getInitials } from './getInitials';

test.each([
  ['Amara K.', 'AK'],
  ['Ms. Nadia', 'N'],
  ['Dr Ada Lovelace', 'AL'],
  ['J. Smith', 'JS'],
  ['  maría de la cruz ', 'MC'],
  ['E\u0301lodie', 'E\u0301'],
  ['Иван Петров', 'ИП'],
  ['𠮷田 花子', '𠮷'],
  ['محمد علي', 'م'],
  ['🙂 (Sam)', 'S'],
  ['🙂', '?'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
