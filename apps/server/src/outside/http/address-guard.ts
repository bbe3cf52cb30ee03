import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;
type Range = [Address, number];

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
/** Looks public, but on Azure it is the host's own service. */
const AZURE_HOST = '168.63.129.16';

const isWithin = (address: Address, [base, bits]: Range) => address.kind() === base.kind() && address.match(base, bits);

function isPublic(address: Address) {
  if (address.range() !== 'unicast') return false;
  // The library also calls unassigned IPv6 space unicast, and some of it embeds an IPv4 address.
  return address.kind() === 'ipv6' ? isWithin(address, GLOBAL_IPV6) : address.toString() !== AZURE_HOST;
}

/** Only the usual notation: the library alone would take `010.0.0.0/8`, and read it as 8.0.0.0/8. */
export const isCidr = (text: string) => isIP(text.replace(/\/\d+$/, '')) !== 0 && ipaddr.isValidCIDR(text);

/** Gives a test of whether an IP address may be called: it is public, or inside a range that the operator allows. */
export function addressGuard(allowCidrs: string[]) {
  const allowed = allowCidrs.map((cidr) => ipaddr.parseCIDR(cidr));
  return (ip: string) => {
    if (!isIP(ip) || !ipaddr.isValid(ip)) return false;
    const address = ipaddr.process(ip);
    return allowed.some((range) => isWithin(address, range)) || isPublic(address);
  };
}
