import { createMiddleware } from 'hono/factory';
import { resumeSession } from '../features/auth/sessions';
import type { Services } from '../services';
import type { SessionEnv } from './router';

export const requireSession = ({ db }: Services) =>
  createMiddleware<SessionEnv>(async (context, next) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '') ?? [];
    const { userId, tokenHash } = await resumeSession(db, token);
    context.set('userId', userId);
    context.set('tokenHash', tokenHash);
    await next();
  });
