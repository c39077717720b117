import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

export function bearerOf({ headers }: FastifyRequest): string | null {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? null;
}

/** What limits count by. One IPv6 subscriber has a whole /64 to send from. */
export function addressOf({ ip }: FastifyRequest): string {
  if (!ip?.includes(':') || !ipaddr.isValid(ip)) return ip ?? '';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** A proxy on loopback is believed about the last hop only; those that the operator names, about any. */
export function trustProxies(ranges: readonly string[]): (address: string, hop: number) => boolean {
  const trusted = ranges.map((range) =>
    range.includes('/')
      ? ipaddr.parseCIDR(range)
      : ipaddr.parseCIDR(`${range}/${range.includes(':') ? 128 : 32}`),
  );
  return (address, hop) => {
    if (!ipaddr.isValid(address)) return false;
    const parsed = ipaddr.process(address);
    return (
      (hop === 0 && parsed.range() === 'loopback') ||
      ipaddr.subnetMatch(parsed, { trusted }, 'other') === 'trusted'
    );
  };
}
