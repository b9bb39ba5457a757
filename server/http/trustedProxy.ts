import { BlockList, isIPv6 } from 'node:net';

const privateNetworks = new BlockList();
privateNetworks.addSubnet('127.0.0.0', 8);
privateNetworks.addSubnet('10.0.0.0', 8);
privateNetworks.addSubnet('172.16.0.0', 12);
privateNetworks.addSubnet('192.168.0.0', 16);
privateNetworks.addAddress('::1', 'ipv6');
privateNetworks.addSubnet('fc00::', 7, 'ipv6');

/**
 * Trusts the connection's peer if its address is private, and no hop before it. Only the last
 * entry of X-Forwarded-For is that proxy's own: a client can write the others.
 */
export function isPrivatePeer(address: string | undefined, hopIndex: number): boolean {
  // A socket that has closed has no address.
  if (hopIndex > 0 || address === undefined) return false;
  return privateNetworks.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}
