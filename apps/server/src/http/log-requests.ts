import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Log } from '../adapters/log';

export const logRequests = (log: Log) =>
  createMiddleware(async (context, next) => {
    const startedAt = performance.now();
    await next();
    const ms = Math.round(performance.now() - startedAt);
    const { method } = context.req;
    log.info({ method, route: routePath(context), status: context.res.status, ms }, 'request');
  });
