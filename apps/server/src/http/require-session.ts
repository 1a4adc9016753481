import { createMiddleware } from 'hono/factory';
import { sessionResumer } from '../features/auth/sessions';
import type { Services } from '../services';
import type { SessionEnv } from './router';

export const requireSession = ({ db }: Services) => {
  const resumeSession = sessionResumer(db);
  return createMiddleware<SessionEnv>(async (context, next) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '') ?? [];
    const { userId, tokenHash } = await resumeSession(token);
    context.set('userId', userId);
    context.set('tokenHash', tokenHash);
    await next();
  });
};
