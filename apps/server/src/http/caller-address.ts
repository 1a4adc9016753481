import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
const networkOf = (address: string) =>
  isIPv6(address) && !address.includes('.') ? expandIPv6(address).split(':', 4).join(':') : address;

/** Trusts only the entries of X-Forwarded-For that the operator's own proxies added. */
export const callerAddress = (context: Context, proxyHops: number) => {
  const forwarded = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const chain = [...forwarded, getConnInfo(context).remote.address];
  return networkOf(chain[Math.max(0, chain.length - 1 - proxyHops)]?.trim() || 'unknown');
};
