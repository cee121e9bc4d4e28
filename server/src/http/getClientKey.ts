import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Identifies the client for rate limits. An IPv6 subscriber controls a whole /64 network. */
export function getClientKey({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
