import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Trusts only the entries of X-Forwarded-For that the operator's own proxies added. */
export const callerAddress = (context: Context, proxyHops: number) => {
  const forwarded = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const chain = [...forwarded, getConnInfo(context).remote.address];
  return chain[Math.max(0, chain.length - 1 - proxyHops)]?.trim();
};
