import { createMiddleware } from 'hono/factory';
import { resumeSession } from '../features/auth/sessions';
import type { Services } from '../services';
import type { SessionEnv } from './router';

export const requireSession = (services: Services) =>
  createMiddleware<SessionEnv>(async (context, next) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '') ?? [];
    const { userId, tokenHash } = await resumeSession(services, token);
    context.set('userId', userId);
    context.set('tokenHash', tokenHash);
    await next();
  });
