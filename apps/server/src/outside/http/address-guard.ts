import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

type Address = ipaddr.IPv4 | ipaddr.IPv6;
type Range = [Address, number];

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
const NAT64 = ipaddr.parseCIDR('64:ff9b::/96');
/** Looks public, but on Azure it is the host's own service. */
const AZURE_HOST = '168.63.129.16';

const isWithin = (address: Address, [base, bits]: Range) => address.kind() === base.kind() && address.match(base, bits);

/** An IPv6 address that only stands for an IPv4 one, by mapping or through NAT64, is read as that. */
function parse(ip: string) {
  if (!isIP(ip) || !ipaddr.isValid(ip)) return undefined;
  const address = ipaddr.process(ip);
  return isWithin(address, NAT64) ? ipaddr.fromByteArray(address.toByteArray().slice(-4)) : address;
}

export function isInRange(ip: string, cidr: string) {
  const address = parse(ip);
  return address !== undefined && isWithin(address, ipaddr.parseCIDR(cidr));
}

function isPublic(address: Address) {
  if (address.range() !== 'unicast') return false;
  // The library also calls unassigned IPv6 space unicast, and some of it embeds an IPv4 address.
  return address.kind() === 'ipv6' ? isWithin(address, GLOBAL_IPV6) : address.toString() !== AZURE_HOST;
}

/** Only the usual notation: the library alone would take `010.0.0.0/8`, and read it as 8.0.0.0/8. */
export const isCidr = (text: string) => isIP(text.replace(/\/\d+$/, '')) !== 0 && ipaddr.isValidCIDR(text);
export const Cidr = z.string().refine(isCidr, 'must list ranges such as 192.168.1.0/24');

/** Gives a test of whether an IP address may be called: it is public, or inside a range that the operator allows. */
export function addressGuard(allowCidrs: string[]) {
  const allowed = allowCidrs.map((cidr) => ipaddr.parseCIDR(cidr));
  return (ip: string) => {
    const address = parse(ip);
    if (!address) return false;
    return allowed.some((range) => isWithin(address, range)) || isPublic(address);
  };
}
