import { findLanAddress } from './lanAddress.js';

const LOOPBACK = [{ family: 'IPv4', internal: true, address: '127.0.0.1' }];

test('returns the IPv4 address of a physical interface', () => {
  const address = findLanAddress({
    lo: LOOPBACK,
    docker0: [{ family: 'IPv4', internal: false, address: '172.17.0.1' }],
    wlan0: [
      { family: 'IPv6', internal: false, address: 'fe80::1' },
      { family: 'IPv4', internal: false, address: '192.168.1.20' },
    ],
  });

  expect(address).toBe('192.168.1.20');
});

test('suggests --localhost when only loopback exists', () => {
  expect(() => findLanAddress({ lo: LOOPBACK })).toThrow('--localhost');
});
