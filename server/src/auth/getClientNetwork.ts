import ipaddr from 'ipaddr.js'

/** Returns the rate limit key of `ip`. One IPv6 client controls a whole /64 prefix. */
export function getClientNetwork(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip

  const address = ipaddr.IPv6.parse(ip)
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString()
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString()
}
