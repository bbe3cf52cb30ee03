import ipaddr from 'ipaddr.js';

/** What a cap "per IP" counts: one IPv4 address, or the IPv6 /64 that one customer holds. */
export function networkOf(ip: string) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return String(address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`));
}
