import { AppError, codeRequestSchema, offerSchema } from '@evenhand/api';
import { findVersion } from '@evenhand/law';
import { requireSession } from '@evenhand/server/http/require-session';
import type { Services } from '@evenhand/server/services';
import { Hono } from 'hono';
import { z } from 'zod';
import type { Outbox } from './outbox';
import { type ReviewerModes, reviewerModeSchema } from './stand-in-reviewer';
import { buy, signInWithoutCode, TEST_LOGINS } from './test-logins';

export const devRoutes = (services: Services, outbox: Outbox, reviewerModes: ReviewerModes) =>
  new Hono()
    // A "+" typed into a query arrives as a space.
    .get('/mail', (c) => c.json(outbox.mailTo(c.req.query('to')?.trim().replaceAll(' ', '+'))))
    .get('/examples/:templateCode', (c) => {
      const template = findVersion(c.req.param('templateCode'));
      if (!template) throw new AppError('not_found');
      return c.json(template.examples.usual);
    })
    .get('/logins', (c) => c.json(TEST_LOGINS))
    .post('/logins', async (c) => {
      const { email } = codeRequestSchema.parse(await c.req.json());
      return c.json(await signInWithoutCode(services, email));
    })
    .post('/purchases', requireSession(services), async (c) => {
      const { productId } = offerSchema.pick({ productId: true }).parse(await c.req.json());
      return c.json(await buy(services, c.var.userId, productId));
    })
    .post('/reviewer', requireSession(services), async (c) => {
      const { mode } = z.object({ mode: reviewerModeSchema }).parse(await c.req.json());
      reviewerModes.set(c.var.userId, mode);
      return c.json({ mode });
    });
