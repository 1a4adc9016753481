import { createHmac } from 'node:crypto';
import { AppError } from '@evenhand/api';
import { createMiddleware } from 'hono/factory';
import { timingSafeEqual } from 'hono/utils/buffer';

export const requireSignature = (secret: string) =>
  createMiddleware(async ({ req }, next) => {
    const expected = `sha256=${createHmac('sha256', secret)
      .update(await req.text())
      .digest('hex')}`;
    if (!(await timingSafeEqual(expected, req.header('X-Evenhand-Signature') ?? ''))) {
      throw new AppError('bad_signature');
    }
    await next();
  });
