import { AppError, idSchema } from '@evenhand/api';
import type { Context } from 'hono';
import { z } from 'zod';
import type { Owned } from '../db/ownership';
import { createRouter, type SessionEnv } from './router';

export const idParams = z.object({ id: z.string() });

/** The record that the path names, for the signed-in user. A malformed ID names nothing. */
export const recordOf = (context: Context<SessionEnv>): Owned => {
  const id = idSchema.safeParse(context.req.param('id'));
  if (!id.success) throw new AppError('not_found');
  return { userId: context.var.userId, id: id.data };
};

export const deleteRoute = (
  path: string,
  description: string,
  remove: (record: Owned) => Promise<void>,
) =>
  createRouter().openapi(
    { method: 'delete', path, request: { params: idParams }, responses: { 204: { description } } },
    async (c) => {
      await remove(recordOf(c));
      return c.body(null, 204);
    },
  );
