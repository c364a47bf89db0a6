import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** One subscriber holds a whole IPv6 /64, so the rate limit counts by that prefix. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}
