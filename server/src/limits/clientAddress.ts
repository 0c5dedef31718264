import ipaddr from 'ipaddr.js';
import type { IncomingMessage } from 'node:http';

const IPV6_PREFIX_LENGTH = 64;

/**
 * Returns the address by which a request is rate-limited. Each trusted proxy
 * appends one X-Forwarded-For entry; earlier entries come from the client.
 */
export function getClientAddress(
  request: IncomingMessage,
  trustedProxyCount: number,
): string {
  const peerAddress = request.socket.remoteAddress ?? '0.0.0.0';
  const forwardedFor = String(request.headers['x-forwarded-for'] ?? '');
  const hops = [...forwardedFor.split(','), peerAddress];
  const clientHop = hops.at(-1 - trustedProxyCount)?.trim() ?? '';
  const address = ipaddr.process(
    ipaddr.isValid(clientHop) ? clientHop : peerAddress,
  );
  // One IPv6 subscriber controls a whole prefix.
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(
        `${address}/${IPV6_PREFIX_LENGTH}`,
      ).toString()
    : address.toString();
}
