import { expect, it } from 'vitest';
import {
  isPublicAddress,
  requireDestination,
} from '../../src/connections/addressPolicy';

it.each(['51.68.10.20', '172.32.0.1', '2a01:4f8::1', '2A01:04F8:0:0:0:0:0:1'])(
  'allows the public address %s',
  (ip) => {
    expect(isPublicAddress(ip)).toBe(true);
  },
);

it.each([
  ['unspecified', ['0.0.0.0', '0.1.2.3', '::']],
  ['loopback', ['127.0.0.1', '127.255.0.9', '::1']],
  ['private', ['10.0.0.1', '172.16.0.1', '192.168.1.1', 'fd00::1', 'fec0::1']],
  ['link-local', ['169.254.1.1', 'fe80::1']],
  ['carrier-grade NAT', ['100.64.0.1']],
  ['multicast and broadcast', ['224.0.0.1', '255.255.255.255', 'ff02::1']],
  ['reserved', ['192.0.2.1', '198.18.0.1', '240.0.0.1', '2001:db8::1']],
  ['IPv4-mapped', ['::ffff:127.0.0.1', '::ffff:a00:1', '::ffff:51.68.10.20']],
  ['IPv4-compatible', ['::127.0.0.1', '::7f00:1']],
  ['translated', ['64:ff9b::a00:1', '2002:a00:1::', '2001::a00:1']],
  ['non-decimal', ['0x7f.0.0.1', '0177.0.0.1', '2130706433', '127.1']],
  [
    'non-literal',
    ['', 'localhost', 'example.com', '51.68.10.20:80', '2a01:4f8::1%eth0'],
  ],
])('rejects %s addresses', (_description, addresses) => {
  expect(addresses.filter(isPublicAddress)).toEqual([]);
});

it('gives every spelling of an IPv6 address the same destination', () => {
  const destination = requireDestination(
    { ip: '2A01:04F8:0:0:0:0:0:1', port: 28082 },
    isPublicAddress,
  );

  expect(destination).toEqual({ ip: '2a01:4f8::1', port: 28082 });
});
