import { expect, it } from 'vitest';
import { getClientAddress } from '../../src/limits/clientAddress';

function buildRequest(remoteAddress, forwardedFor) {
  return {
    socket: { remoteAddress },
    headers: { 'x-forwarded-for': forwardedFor },
  };
}

it.each([
  [0, '192.0.2.9'],
  [1, '192.0.2.3'],
  [2, '192.0.2.2'],
])('with %i trusted proxies, selects %s', (proxyCount, expectedAddress) => {
  const request = buildRequest('192.0.2.9', '192.0.2.1, 192.0.2.2, 192.0.2.3');

  expect(getClientAddress(request, proxyCount)).toBe(expectedAddress);
});

it.each([undefined, 'unknown'])(
  'uses the peer when X-Forwarded-For is %s',
  (header) => {
    expect(getClientAddress(buildRequest('192.0.2.9', header), 1)).toBe(
      '192.0.2.9',
    );
  },
);

it('treats an IPv4-mapped peer as its IPv4 address', () => {
  expect(getClientAddress(buildRequest('::ffff:192.0.2.9'), 0)).toBe(
    '192.0.2.9',
  );
});

it('reduces an IPv6 address to its /64 prefix', () => {
  expect(getClientAddress(buildRequest('2001:db8:1:2:3:4:5:6'), 0)).toBe(
    '2001:db8:1:2::',
  );
});
