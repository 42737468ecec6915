import { createQrPayload, formatRoomCode, parseQrPayload, parseRoomCode } from './roomCode.js';

describe('parseRoomCode', () => {
  test.each([
    ['a formatted code', 'K7M2-9QXD'],
    ['lower case with spaces', ' k7m2 9qxd '],
    ['an en dash', 'K7M2–9QXD'],
    ['full-width characters', 'Ｋ７Ｍ２９ＱＸＤ'],
    ['an app link', 'chalkbell://join/K7M29QXD'],
    ['a website link with a query', 'https://class.example.org/join/k7m2-9qxd?lang=en'],
    ['an invitation', 'Join the half-term class Science 7B.\nRoom code: K7M2-9QXD.'],
    ['an invitation whose title resembles a code', 'MATH-2027 https://example.org/join/K7M29QXD'],
  ])('reads %s', (_description, text) => {
    expect(parseRoomCode(text)).toBe('K7M29QXD');
  });

  test('reads O as 0, and I and L as 1', () => {
    expect(parseRoomCode('oOiI-lLab')).toBe('001111AB');
  });

  test.each(['', 'K7M2-9QX', 'K7M29QXDD', 'K7M2-9QXU', 'https://example.org/join/K7M29QXDD'])(
    'returns null for %j',
    text => {
      expect(parseRoomCode(text)).toBeNull();
    }
  );
});

test('formatRoomCode splits a roomId into two groups', () => {
  expect(formatRoomCode('K7M29QXD')).toBe('K7M2-9QXD');
});

test('createQrPayload writes version, room and mode', () => {
  expect(createQrPayload({ roomId: 'K7M29QXD', mode: 'broadcast' })).toBe(
    '{"v":1,"room":"K7M29QXD","mode":"broadcast"}'
  );
});

describe('parseQrPayload', () => {
  test('returns the roomId of a classroom payload', () => {
    expect(parseQrPayload('{"v":1,"room":"K7M29QXD","mode":"interactive"}')).toBe('K7M29QXD');
  });

  test.each([
    'https://example.org',
    'null',
    '12345678',
    '{"v":2,"room":"K7M29QXD","mode":"interactive"}',
    '{"v":1,"room":"K7M29QXD","mode":"lecture"}',
    '{"v":1,"room":"../other","mode":"interactive"}',
    '{"v":1,"room":12345678,"mode":"interactive"}',
  ])('returns null for %s', text => {
    expect(parseQrPayload(text)).toBeNull();
  });
});
