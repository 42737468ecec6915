import { parseJanusSettings } from './settings.js';

const VALID_VALUES = {
  JANUS_HOSTS: 'media1.school.example, media2.school.example',
  JANUS_TOKEN_SECRET: 'a'.repeat(32),
  JANUS_ADMIN_SECRET: 'b'.repeat(32),
  TURN_SECRET: 'c'.repeat(32),
};

test('derives an encrypted address for each host', () => {
  expect(parseJanusSettings(VALID_VALUES).hosts.map(host => host.socketUrl)).toEqual([
    'wss://media1.school.example/socket',
    'wss://media2.school.example/socket',
  ]);
});

test('names every missing setting', () => {
  const values = { ...VALID_VALUES, JANUS_HOSTS: undefined, TURN_SECRET: undefined };
  expect(() => parseJanusSettings(values)).toThrow(
    'JANUS_HOSTS is missing; TURN_SECRET is missing'
  );
});

test.each(['https://media1.school.example', 'media1.school.example,', 'media1 media2'])(
  'rejects JANUS_HOSTS=%s',
  JANUS_HOSTS => {
    expect(() => parseJanusSettings({ ...VALID_VALUES, JANUS_HOSTS })).toThrow(
      'JANUS_HOSTS must be a comma-separated list of DNS names'
    );
  }
);

test('rejects a short secret without printing it', () => {
  expect(() => parseJanusSettings({ ...VALID_VALUES, TURN_SECRET: 'short' })).toThrow(
    new Error('Invalid media settings: TURN_SECRET must have at least 32 characters.')
  );
});
