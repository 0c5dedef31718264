import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../errors';
import type { GameServerIdentity } from '@breachbell/domain';

/** Decides whether the backend may open a connection to an IP literal. */
export type AddressPolicy = (ip: string) => boolean;

export interface Destination {
  ip: string;
  port: number;
}

const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(ip: string): boolean {
  // ipaddr.js alone also accepts octal, hexadecimal and zoned forms.
  if (!isIP(ip) || ip.includes('%')) {
    return false;
  }
  const address = ipaddr.parse(ip);
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(GLOBAL_UNICAST_IPV6))
  );
}

/** Returns the server's address in canonical form, if the policy allows it. */
export function requireDestination(
  { ip, port }: Pick<GameServerIdentity, 'ip' | 'port'>,
  isAddressAllowed: AddressPolicy,
): Destination {
  if (ip === null || port === null || !isAddressAllowed(ip)) {
    throw new ApiError(
      'addressNotAllowed',
      `ip: must be a public unicast address with a port, received ip ${ip} and port ${port}`,
      { field: 'ip' },
    );
  }
  return { ip: ipaddr.parse(ip).toString(), port };
}
